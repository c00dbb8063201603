import { readdirSync } from 'node:fs';
import { connectLocalDatabase } from '../stack/clients';
import type { Emulator } from '../stack/emulator';
import { seedAccounts, type Demo } from './accounts';
import { DEMO_EMAILS } from './logins';

/** Loads the demo, part by part in the order of their names, unless it is already there. */
export async function seedDemo(emulator: Emulator): Promise<void> {
  const sql = connectLocalDatabase(emulator.dbUrl);
  const [seeded] = await sql`select 1 from users where email = ${DEMO_EMAILS.staff}`;
  if (seeded) return;
  const demo = await seedAccounts(emulator, sql);
  for (const file of readdirSync('dev/seed/parts').sort()) {
    const { seed } = (await import(`./parts/${file}`)) as { seed: (demo: Demo) => Promise<void> };
    await seed(demo);
  }
}
