import { jamaicaDayOf, shiftDay } from '@/domain/dates';
import type { Demo } from '../accounts';

/** Label, category, planned J$ thousands, and payments: note, J$ thousands and days ago. */
// prettier-ignore
const ITEMS = [
  ['Seagrape Lawn', 'venue', 400, [['Deposit', 100, 95], ['Second instalment', 150, 30]]],
  ['Dinner for 100', 'catering', 600, [['Deposit', 180, 41]]],
  ['DJ and sound', 'music', 100, [['Deposit', 60, 26], ['Balance', 50, 2]]],
  ['Arch and table settings', 'decor', 160, [['Half up front', 80, 12]]],
  ['Dress and suit', 'attire', 150, []],
  ['Wedding bands', 'rings', 90, []],
] as const;

const HIRED = 'Seagrape Lawn';
const SAVED = ['Pimento Hill', "Miss Dawn's Oven", 'Petal & Palm', 'Golden Hour Studio'];

export async function seed({ couple, sql }: Demo): Promise<void> {
  const today = jamaicaDayOf(Date.now());
  const [hired] = await sql<
    { id: string }[]
  >`select id from vendors where name = ${HIRED} order by created_at desc`;

  for (const [label, category, planned, payments] of ITEMS) {
    const { data: item } = await couple.api
      .from('budget_items')
      .insert({
        label,
        category,
        planned_jmd: planned * 1000,
        vendor_id: label === HIRED ? hired?.id : null,
      })
      .select('id')
      .single()
      .throwOnError();
    for (const [note, paid, daysAgo] of payments) {
      await couple.api
        .from('payments')
        .insert({
          budget_item_id: item.id,
          note,
          amount_jmd: paid * 1000,
          paid_on: shiftDay(today, -daysAgo),
        })
        .throwOnError();
    }
  }

  await sql`
    insert into wishlist_items (user_id, vendor_id)
    select distinct on (name) ${couple.id}::uuid, id from vendors
    where published and name in ${sql(SAVED)} order by name, created_at desc`;
}
