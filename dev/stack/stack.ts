import { setTimeout as sleep } from 'node:timers/promises';
import { GATEWAY_KEY, showCardPagesAt } from '../outside/gateway';
import { startOutside } from '../outside/server';
import { watchSignInCodes } from '../outside/signInCodes';
import { startEmulator, type Emulator } from './emulator';
import { TEST_PORTS, type Ports } from './ports';
import { SCHEDULE_SECRET } from './schedule';
import type { Settings } from './script';

export interface Stack extends Emulator {
  ports: Ports;
  siteUrl: string;
  outsideUrl: string;
  /** What the app is built with. */
  appSettings: Settings;
}

/**
 * Functions fetch their packages when they first load, which can take a while. The call reaches the
 * database too, as the light emulator sets itself up on its first query, and fails if two race.
 */
async function waitForFunctions({ url }: Emulator): Promise<void> {
  for (let tries = 0; tries < 600; tries += 1) {
    const response = await fetch(`${url}/functions/v1/rsvp-get`, {
      method: 'POST',
      body: JSON.stringify({ token: '', key: '' }),
    }).catch(() => null);
    if (response && response.status < 500) return;
    await sleep(300);
  }
  throw new Error('The Edge Functions did not start.');
}

/** A local Supabase, wired to stand-ins for all that lies outside it. `host` is how phones reach them. */
export async function startStack(
  ports: Ports,
  data: 'keep' | 'reset',
  host = '127.0.0.1',
): Promise<Stack> {
  const siteUrl = `http://${host}:${ports.web}`;
  await startOutside(ports);
  showCardPagesAt(`http://${host}:${ports.outside}`);
  const emulator = await startEmulator(ports, data, (computer) => ({
    SITE_URL: siteUrl,
    SMTP_URL: `smtp://${computer}:${ports.smtp}`,
    MAIL_FROM: 'invitations@example.com',
    EXPO_PUSH_URL: `http://${computer}:${ports.outside}/push`,
    PAYMENT_API_URL: `http://${computer}:${ports.outside}/gateway/api`,
    PAYMENT_API_KEY: GATEWAY_KEY,
    // This computer's browser, and Expo Go.
    PAYMENT_RETURN_ORIGINS: ['http://localhost', 'http://127.0.0.1', `exp://${host}`]
      .map((origin) => `${origin}:${ports.web}`)
      .join(),
    SCHEDULE_SECRET,
  }));
  watchSignInCodes(emulator.logFile, ports.authMail);
  await waitForFunctions(emulator);
  return {
    ...emulator,
    ports,
    siteUrl,
    outsideUrl: `http://127.0.0.1:${ports.outside}`,
    appSettings: {
      EXPO_PUBLIC_SUPABASE_URL: emulator.url,
      EXPO_PUBLIC_SUPABASE_ANON_KEY: emulator.anonKey,
      EXPO_PUBLIC_SITE_URL: siteUrl,
    },
  };
}

/** An empty stack apart from the development one. Tests find it through the environment. */
export async function startTestStack(): Promise<Stack> {
  const stack = await startStack(TEST_PORTS, 'reset');
  Object.assign(process.env, stack.appSettings, {
    TEST_DB_URL: stack.dbUrl,
    TEST_SERVICE_KEY: stack.serviceKey,
    TEST_OUTSIDE_URL: stack.outsideUrl,
  });
  return stack;
}

export async function emptyStack(stack: Stack): Promise<void> {
  await stack.resetDatabase();
  await waitForFunctions(stack);
}
