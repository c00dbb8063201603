import type { VendorSummary } from '@/types/catalogue';
import { createRecords, planRows, updateRecord } from './plan';

/** Books a vendor in the budget. Hiring one again only changes the amount. */
export async function hireVendor(
  { id, name, category }: Pick<VendorSummary, 'id' | 'name' | 'category'>,
  planned_jmd: number,
): Promise<void> {
  const items = planRows('budget_items');
  const booked = items.find(({ vendor_id }) => vendor_id === id);
  if (booked) await updateRecord('budgetItem', booked.id, { planned_jmd });
  else await createRecords('budgetItem', [{ category, label: name, planned_jmd, vendor_id: id }]);
}
