import { connectLocalDatabase } from '../stack/clients';
import type { Emulator } from '../stack/emulator';
import { seedAccounts } from './accounts';
import { DEMO_EMAILS } from './logins';
import { seedPlan } from './plan';

const PARTS = [seedPlan];

/** Loads the demo, unless it is already there. */
export async function seedDemo(emulator: Emulator): Promise<void> {
  const sql = connectLocalDatabase(emulator.dbUrl);
  const [seeded] = await sql`select 1 from users where email = ${DEMO_EMAILS.staff}`;
  if (seeded) return;
  const demo = await seedAccounts(emulator, sql);
  for (const seedPart of PARTS) await seedPart(demo);
}
