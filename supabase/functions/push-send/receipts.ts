import { fetchReceipts } from '../_shared/pushes/expo.ts';
import { dataOf, service } from '../_shared/supabase.ts';

/** Learns whether Apple or Google took what Expo accepted a quarter of an hour ago. */
export async function checkReceipts(): Promise<void> {
  const waiting = await dataOf(service.rpc('claim_push_receipts'));
  if (!waiting.length) return;
  const receipts = await fetchReceipts([...new Set(waiting.map(({ ticket }) => ticket))]);
  const results = waiting
    .filter(({ ticket }) => receipts.has(ticket))
    .map(({ id, attempt, ticket }) => ({ id, attempt, ...receipts.get(ticket) }));
  await dataOf(service.rpc('record_pushes', { stage: 'sent', results }));
}
