import { randomUUID } from 'node:crypto';
import { newCouple, newStaff, newUser, sql } from '../support/backend';
import { addVendor } from '../support/catalogue';
import { addHistory, newDressThread, refusalOf, say, textsIn, trySending } from '../support/chat';

const call = async ({ api }, name, args) => (await api.rpc(name, args).throwOnError()).data;
const read = (account, thread, range) => call(account, 'conversation', { thread, ...range });
const listOf = (account) => call(account, 'my_threads', { skip: 0, take: 30 });
const report = ({ api }, kind, target, id = randomUUID()) =>
  api.rpc('file_report', { id, kind, target, reason: 'scam' });
const toldOf = async ({ id }, thread) => [
  ...(await sql`select kind, title, body from notifications
    where user_id = ${id} and target_id = ${thread} order by position`),
];

test('a couple is heard by staff, and a reply by the couple alone', async () => {
  const [couple, staff, colleague, vendor] = await Promise.all([
    newCouple(),
    newStaff(),
    newStaff(),
    addVendor(),
  ]);
  expect(await read(couple, couple.id)).toMatchObject({ thread: { part: 'couple' }, messages: [] });
  await say(couple, couple.id, 'We need a venue');
  expect((await read(staff, couple.id)).thread).toMatchObject({
    part: 'assistant',
    unread: 1,
    waitingSince: expect.any(String),
    wedding: { date: couple.wedding.date, parish: 'St Ann', budgetJmd: 1_500_000 },
  });
  const { data } = await say(staff, couple.id, '', { vendor: vendor.id });

  expect(data.thread.waitingSince).toBeNull();
  expect(JSON.stringify(data)).not.toContain('@');
  expect(await toldOf(colleague, couple.id)).toEqual([
    { kind: 'chat', title: 'Tanya & Andre', body: 'We need a venue' },
  ]);
  expect(await toldOf(couple, couple.id)).toEqual([
    { kind: 'chat', title: 'Your wedding assistant', body: `Suggested: ${vendor.name}` },
  ]);
  expect(await call(couple, 'staff_threads', { skip: 0, take: 30 })).toEqual([]);
});

test.each([
  ['a reply', (staff, thread) => say(staff, thread, 'Try Lignum Lawn'), [1, 1]],
  [
    '"Mark as answered"',
    (staff, thread) => call(staff, 'settle_thread', { thread, through: 1 }),
    [0, 0],
  ],
])(
  "%s reads a couple's message for the rest of the staff, and no one else",
  async (_way, answer, forCouple) => {
    const [couple, staff, colleague] = await Promise.all([newCouple(), newStaff(), newStaff()]);
    const unreadInThreadAndInbox = async (account) => [
      (await read(account, couple.id)).thread.unread,
      (
        await sql`select from notifications
      where user_id = ${account.id} and target_id = ${couple.id} and read_at is null`
      ).length,
    ];
    await say(couple, couple.id, 'We need a venue');
    await answer(staff, couple.id);

    expect(await unreadInThreadAndInbox(colleague)).toEqual([0, 0]);
    expect(await unreadInThreadAndInbox(await newStaff())).toEqual([0, 0]);
    expect(await unreadInThreadAndInbox(couple)).toEqual(forCouple);
    await say(couple, couple.id, 'And a cake');
    expect(await unreadInThreadAndInbox(colleague)).toEqual([1, 1]);
  },
);

test('a message that crosses with a reply stays unread for the one who replied', async () => {
  const [couple, staff] = await Promise.all([newCouple(), newStaff()]);
  await say(couple, couple.id, 'We need a venue');
  await call(staff, 'read_thread', { thread: couple.id, through: 1 });
  await say(couple, couple.id, 'And a cake');
  const { data } = await say(staff, couple.id, 'Try Lignum Lawn');
  expect(data.thread.unread).toBe(1);
});

test('racing senders, readers and resends give gapless numbers and no deadlock', async () => {
  const [{ buyer, seller, thread }, staff] = await Promise.all([newDressThread(), newStaff()]);
  await say(buyer, buyer.id, 'Hello');
  const writers = [
    [buyer, thread],
    [seller, thread],
    [buyer, buyer.id],
    [staff, buyer.id],
    [seller, seller.id],
  ];
  await Promise.all(
    writers.flatMap(([account, target]) =>
      Array.from({ length: 5 }, () => ({ id: randomUUID() })).flatMap((same) => [
        say(account, target, 'Hi', same),
        say(account, target, 'Hi', same),
        call(account, 'read_thread', { thread: target, through: 99 }),
      ]),
    ),
  );
  const { messages } = await read(seller, thread);
  expect(messages.map(({ number }) => number)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  expect(await toldOf(seller, thread)).toHaveLength(5);
});

test('only staff settle a thread, and never past a message that they have not seen', async () => {
  const [couple, staff] = await Promise.all([newCouple(), newStaff()]);
  const settle = ({ api }, through) => api.rpc('settle_thread', { thread: couple.id, through });
  const isWaiting = async () => (await read(staff, couple.id)).thread.waitingSince !== null;
  await say(couple, couple.id, 'Thanks!');
  await say(couple, couple.id, 'One more thing');
  expect(await refusalOf(settle(couple, 2))).toBe('not_allowed');
  await settle(staff, 1);
  expect(await isWaiting()).toBe(true);
  await settle(staff, 2);
  expect(await isWaiting()).toBe(false);
});

test('an account deleted while messages arrive leaves none behind', async () => {
  const { buyer, seller, thread } = await newDressThread();
  const sends = Array.from({ length: 20 }, (_, n) =>
    refusalOf(trySending(n % 2 ? buyer : seller, thread, 'Hi')),
  );
  await Promise.race(sends);
  await sql`delete from auth.users where id = ${buyer.id}`;
  for (const refusal of await Promise.all(sends))
    expect([undefined, 'thread_ended']).toContain(refusal);
  expect([await textsIn(thread), await toldOf(seller, thread)]).toEqual([[], []]);
});

test('a message has limits, and a resend is not held to the rate', async () => {
  const { buyer, thread } = await newDressThread();
  const first = { id: randomUUID() };
  await say(buyer, thread, '💍'.repeat(4000), first);
  expect((await trySending(buyer, thread, 'a'.repeat(4001))).error.code).toBe('23514');
  expect(await refusalOf(trySending(buyer, thread, ' \n'))).toBe('message_empty');
  const hidden = await addVendor({ published: false });
  expect(await refusalOf(trySending(buyer, thread, '', { vendor: hidden.id }))).toBe('vendor_gone');

  const refusals = await Promise.all(
    Array.from({ length: 31 }, () => refusalOf(trySending(buyer, thread, 'Hi'))),
  );
  expect(refusals.filter(Boolean)).toEqual(['sending_too_fast', 'sending_too_fast']);
  await say(buyer, thread, 'Changed', first);
  expect(await textsIn(thread)).toEqual(['💍'.repeat(4000), ...Array(29).fill('Hi')]);
});

test('history comes in pages, and reading never goes backwards', async () => {
  const { buyer, seller, thread } = await newDressThread();
  await addHistory(thread, buyer, 45);
  const numbers = async (range) =>
    (await read(seller, thread, range)).messages.map(({ number }) => number);
  expect(await numbers({})).toHaveLength(40);
  expect(await numbers({ before: 6 })).toEqual([1, 2, 3, 4, 5]);
  expect(await numbers({ after: 43 })).toEqual([44, 45]);

  for (const through of [43, 10]) await call(seller, 'read_thread', { thread, through });
  expect(await call(seller, 'thread_counts')).toEqual([{ unread: 2, waiting: 0 }]);
  await call(seller, 'read_thread', { thread, through: 45 });
  expect((await seller.api.from('notifications').select().is('read_at', null)).data).toEqual([]);
});

test('a report opens a thread to staff, and keeps its copy when the account goes', async () => {
  const [{ buyer, seller, listing, thread }, staff] = await Promise.all([
    newDressThread(),
    newStaff(),
  ]);
  await say(seller, thread, 'Wire the money first');
  const id = randomUUID();
  await report(buyer, 'thread', thread, id).throwOnError();
  await report(buyer, 'thread', thread, id).throwOnError();
  await report(buyer, 'listing', listing.id).throwOnError();
  expect((await read(staff, thread)).thread.part).toBe('moderator');
  expect(await refusalOf(trySending(staff, thread, 'Hi'))).toBe('thread_ended');
  expect((await seller.api.from('reports').select()).data).toEqual([]);

  await sql`delete from auth.users where id = ${seller.id}`;
  expect(await read(buyer, thread)).toBeNull();
  expect(await toldOf(buyer, thread)).toEqual([]);
  expect(await listOf(buyer)).toEqual([
    { id: thread, dressTitle: listing.title, endedAt: expect.any(String) },
  ]);
  const { data } = await staff.api
    .from('reports')
    .select('evidence')
    .eq('reporter_id', buyer.id)
    .order('kind');
  expect(data).toMatchObject([
    { evidence: { authorName: 'Keisha', messages: [{ text: 'Wire the money first' }] } },
    { evidence: { title: listing.title } },
  ]);
});

test('a sold dress keeps its title in its threads, and starts no new one', async () => {
  const [{ buyer, seller, listing, thread }, late] = await Promise.all([
    newDressThread(),
    newUser(),
  ]);
  const open = ({ api }) => api.rpc('open_dress_thread', { listing: listing.id });
  expect(await listOf(seller)).toEqual([]);
  expect(await refusalOf(open(seller))).toBe('own_listing');
  await sql`update dress_listings set status = 'pendingReview' where id = ${listing.id}`;
  expect((await read(buyer, thread)).thread.dress).toMatchObject({
    standing: 'listed',
    onSale: null,
  });
  await sql`update dress_listings set status = 'sold' where id = ${listing.id}`;

  expect((await open(buyer)).data).toBe(thread);
  expect((await read(buyer, thread)).thread.dress).toEqual({
    id: listing.id,
    title: listing.title,
    standing: 'sold',
    onSale: null,
  });
  expect(await refusalOf(open(late))).toBe('listing_gone');
});

test('a suspended user cannot message, nor lift the suspension', async () => {
  const { buyer, thread } = await newDressThread();
  await sql`update users set suspended = true where id = ${buyer.id}`;
  await buyer.api.from('users').update({ suspended: false }).eq('id', buyer.id);
  expect(await refusalOf(trySending(buyer, thread, 'Hi'))).toBe('account_suspended');
});
