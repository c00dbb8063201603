import { settle } from '../_shared/paying/settle.ts';
import { dataOf, service } from '../_shared/supabase.ts';

const AT_ONCE = 20;
// What is still due by then is left to the next run.
const TIME_BUDGET_MS = 20_000;

/** Settles what nobody came back to ask about, and makes the refunds that are due. Runs may overlap. */
export async function sweep(): Promise<void> {
  const deadline = Date.now() + TIME_BUDGET_MS;
  while (Date.now() < deadline) {
    const due = await dataOf(service.rpc('claim_payment_attempts', { batch: AT_ONCE }));
    await Promise.all(due.map((attempt) => settle(attempt).catch(console.error)));
    if (due.length < AT_ONCE) break;
  }
  await dataOf(service.rpc('close_lapsed_orders'));
}
