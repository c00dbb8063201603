import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { GATEWAY_KEY } from '../outside/gateway';
import { CARDS } from '../outside/gateway/cards';
import { DEMO_EMAILS, DEMO_PASSWORD } from '../seed/logins';
import { SCHEDULE_SECRET } from './schedule';

/** Throws if an export holds what must never ship. Hermes bytecode keeps such text as it is. */
export function refuseSecretsIn(folder: string, serviceKey: string): void {
  const secrets = Object.entries({
    'a test login': [DEMO_PASSWORD, ...Object.values(DEMO_EMAILS)],
    'a test card': Object.values(CARDS).flatMap((card) => [card, card.replaceAll(' ', '')]),
    'a server key': [serviceKey, GATEWAY_KEY, SCHEDULE_SECRET],
  });
  const leaks = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .flatMap(({ parentPath, name }) => {
      const file = join(parentPath, name);
      const bytes = readFileSync(file);
      return secrets
        .filter(([, texts]) => texts.some((text) => bytes.includes(text)))
        .map(([kind]) => `${file} holds ${kind}.`);
    });
  if (leaks.length > 0) throw new Error(leaks.join('\n'));
}
