import { readdirSync } from 'node:fs';
import { connectLocalDatabase } from '../stack/clients';
import type { Emulator } from '../stack/emulator';
import { seedAccounts, type Demo } from './accounts';
import { DEMO_EMAILS } from './logins';

export async function hasDemo({ dbUrl }: Emulator): Promise<boolean> {
  const sql = connectLocalDatabase(dbUrl);
  return (
    (await sql`select from users where email in ${sql(Object.values(DEMO_EMAILS))}`).length > 0
  );
}

/** Loads the demo, part by part in the order of their names. */
export async function seedDemo(emulator: Emulator): Promise<void> {
  const sql = connectLocalDatabase(emulator.dbUrl);
  const demo = await seedAccounts(emulator, sql);
  for (const file of readdirSync('dev/seed/parts').sort()) {
    const { seed } = (await import(`./parts/${file}`)) as { seed: (demo: Demo) => Promise<void> };
    await seed(demo);
  }
}
