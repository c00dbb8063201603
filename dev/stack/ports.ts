import { once } from 'node:events';
import type { Server } from 'node:net';

export type Ports = Record<
  'api' | 'db' | 'authMail' | 'outside' | 'smtp' | 'web' | 'network',
  number
>;

/** A stack takes the ten ports from its API's upward. */
function portsFrom(api: number): Ports {
  return {
    api,
    db: api + 1,
    authMail: api + 3,
    outside: api + 5,
    smtp: api + 6,
    web: api + 7,
    network: api + 9,
  };
}

export const DEV_PORTS = {
  ...portsFrom(Number(process.env.DEV_PORT ?? 24321)),
  web: Number(process.env.RCT_METRO_PORT ?? 8081),
};
export const TEST_PORTS = portsFrom(Number(process.env.TEST_PORT ?? 25321));

export async function listen(server: Server, port: number, host = '127.0.0.1'): Promise<void> {
  await once(server.listen(port, host), 'listening').catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the other run, or choose other ports with DEV_PORT or TEST_PORT.`,
    );
  });
}
