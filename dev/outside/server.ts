import { createAdaptorServer } from '@hono/node-server';
import { Hono } from 'hono';
import { listen, type Ports } from '../stack/ports';
import { expoPush } from './expoPush';
import { gateway } from './gateway';
import { mailbox, startSmtp } from './mailbox';
import { page } from './page';
import { signInCodes } from './signInCodes';

const STAND_INS = [mailbox, signInCodes, expoPush, gateway];
// Functions in Docker, and phones, come from beyond the loopback address.
const EVERY_INTERFACE = '0.0.0.0';

/** The far side of each wire, and one page that shows what reached it. */
export async function startOutside(ports: Ports): Promise<void> {
  const app = new Hono().get('/', async (context) => context.html(await page(STAND_INS)));
  for (const { routes } of STAND_INS) app.route('/', routes);
  await listen(
    createAdaptorServer({ fetch: app.fetch, overrideGlobalObjects: false }),
    ports.outside,
    EVERY_INTERFACE,
  );
  await startSmtp(ports.smtp, EVERY_INTERFACE);
}
