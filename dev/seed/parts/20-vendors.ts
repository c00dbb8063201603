import type { Demo } from '../accounts';
import { chanceFrom } from '../vendors/chance';
import { inventVendors } from '../vendors/invent';
import { storeVendors } from '../vendors/store';

export async function seed(demo: Demo): Promise<void> {
  const chance = chanceFrom('vendors');
  await storeVendors(demo, inventVendors(1200, chance), chance);
}
