import { jamaicaDayOf, shiftDay } from '@/domain/dates';
import type { Demo } from '../accounts';

/** Who wrote it, how many minutes ago, its text, and the name of the vendor on its card. */
type Said = [senderId: string, minutesAgo: number, text: string, vendor?: string];

const DAY = 24 * 60;

/** Couples waiting for staff: names, parish, days to go, budget, minutes waited and question. */
const WAITING = [
  [
    ['Simone', 'Troy'],
    'Portland',
    240,
    900_000,
    190,
    'We live in London. How early must we arrive to get the licence?',
  ],
  [
    ['Alicia', 'Dwayne'],
    'St James',
    62,
    2_400_000,
    35,
    'Our DJ just cancelled! Do you know anyone in Mobay?',
  ],
] as const;

async function addMessages({ sql }: Demo, threadId: string, messages: Said[]): Promise<void> {
  for (const [senderId, minutesAgo, text, vendor = ''] of messages) {
    await sql`insert into messages (thread_id, sender_id, text, vendor_card_id, sent_at)
      values (${threadId}, ${senderId}, ${text}, (select id from vendors where name = ${vendor}),
        now() - ${minutesAgo} * interval '1 minute')`;
    await sql`update notifications set created_at = now() - ${minutesAgo} * interval '1 minute'
      where target_id = ${threadId} and created_at > now() - interval '1 minute'`;
  }
}

async function addAssistantThread(demo: Demo, coupleId: string, messages: Said[]): Promise<void> {
  await demo.sql`insert into threads (id, kind, starter_id) values (${coupleId}, 'assistant', ${coupleId})`;
  await addMessages(demo, coupleId, messages);
}

async function addWaitingCouples(demo: Demo): Promise<void> {
  const { sql } = demo;
  const today = jamaicaDayOf(Date.now());
  for (const [names, parish, daysToGo, budget, minutesAgo, question] of WAITING) {
    const id = crypto.randomUUID();
    await sql`insert into auth.users (id, email) values (${id}, ${`${names.join('.').toLowerCase()}@example.com`})`;
    await sql`update users set display_name = ${names.join(' & ')} where id = ${id}`;
    await sql`insert into weddings (owner_id, partner_names, parish, date, est_budget_jmd, started_on)
      values (${id}, ${[...names]}, ${parish}, ${shiftDay(today, daysToGo)}, ${budget}, ${today})`;
    await addAssistantThread(demo, id, [[id, minutesAgo, question]]);
  }
}

export async function seed(demo: Demo): Promise<void> {
  const { couple, seller, staff } = demo;
  await addAssistantThread(demo, couple.id, [
    [couple.id, DAY + 50, 'Hi! Where do we even start?'],
    [
      staff.id,
      DAY + 30,
      "Congratulations! I'm Marlene. Start with the venue, since the good ones go first.",
    ],
    [couple.id, 75, 'We need a garden venue near Ochi for about 120 people.'],
    [staff.id, 61, 'This one has a covered verandah, in case of rain.'],
    [staff.id, 60, '', 'Pimento Hill'],
  ]);
  await couple.api.rpc('read_thread', { thread: couple.id, through: 3 }).throwOnError();

  const { data: dress } = await couple.api
    .from('dress_listings')
    .select('id')
    .eq('title', 'Ivory A-line with gold belt')
    .single()
    .throwOnError();
  const { data: thread } = await couple.api
    .rpc('open_dress_thread', { listing: dress.id })
    .throwOnError();
  await addMessages(demo, thread, [
    [couple.id, DAY + 200, 'Is it still available?'],
    [seller.id, DAY + 180, "It is! Worn once and cleaned. You're welcome to try it on."],
    [couple.id, DAY + 170, 'Lovely. Would Saturday morning work?'],
  ]);
  await couple.api.rpc('read_thread', { thread, through: 3 }).throwOnError();
  await addWaitingCouples(demo);
}
