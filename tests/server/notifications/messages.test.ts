import { randomUUID } from 'node:crypto';
import { newStaff, sql } from '../../support/backend';
import { addListing, addVendor } from '../../support/catalogue';
import { addDevice, pushesTo, sendPushes } from '../../support/pushes';
import { changeSettings, coupleWithPhone, inboxOf } from './support';

async function say(sender, thread, text, vendor) {
  const { error } = await sender.api.rpc('send_message', {
    id: randomUUID(),
    thread,
    text,
    vendor,
  });
  await sendPushes(sender);
  return error?.message;
}

async function dressThread() {
  const [buyer, seller] = await Promise.all([coupleWithPhone(), coupleWithPhone()]);
  const listing = await addListing(seller.couple);
  const { data: thread } = await buyer.couple.api
    .rpc('open_dress_thread', { listing: listing.id })
    .throwOnError();
  return { buyer, seller, listing, thread };
}

test("a couple's message goes to staff, and the reply to that couple alone", async () => {
  const { couple, token } = await coupleWithPhone();
  const staff = await newStaff();
  const desk = await addDevice(staff);
  const vendor = await addVendor();
  await say(couple, couple.id, 'A garden venue?');
  await say(staff, couple.id, '', vendor.id);

  const toStaff = await pushesTo(desk.token);
  // Staff hear from every couple, other tests' too.
  await staff.api.rpc('revoke_push_token', { token: desk.token, secret: desk.secret });
  expect(toStaff.filter(({ data }) => data.targetId === couple.id)).toMatchObject([
    { title: 'Tanya & Andre', body: 'A garden venue?' },
  ]);
  expect(await pushesTo(token)).toMatchObject([
    { title: 'Your wedding assistant', body: `Suggested: ${vendor.name}`, channelId: 'chat' },
  ]);
});

test('a dress message goes to the other side, and hidden text hides the dress too', async () => {
  const { buyer, seller, listing, thread } = await dressThread();
  await changeSettings(buyer.couple, { show_message_text: false });
  await say(buyer.couple, thread, 'Is it still available?');
  await say(seller.couple, thread, 'Yes, and the veil');

  expect(await pushesTo(seller.token)).toMatchObject([
    {
      title: `Tanya & Andre · ${listing.title}`,
      body: 'Is it still available?',
      channelId: 'dress',
      tag: `dress:${thread}`,
    },
  ]);
  const hidden = await pushesTo(buyer.token);
  expect(hidden).toHaveLength(1);
  expect(JSON.stringify(hidden)).not.toMatch(/veil|gown/);
});

test('a muted thread reaches only the inbox, and a blocked sender not even that', async () => {
  const { buyer, seller, thread } = await dressThread();
  const { api } = seller.couple;
  await api.rpc('mute_thread', { thread, muted: true }).throwOnError();
  await say(buyer.couple, thread, 'Hello');
  await api.rpc('mute_thread', { thread, muted: false }).throwOnError();
  await api.from('blocks').insert({ blocked_id: buyer.couple.id }).throwOnError();
  expect(await say(buyer.couple, thread, 'Hello again')).toBe('thread_blocked');

  expect(await pushesTo(seller.token)).toEqual([]);
  expect(await inboxOf(seller.couple)).toMatchObject([{ body: 'Hello', muted: true }]);
});

test("reading clears a thread's entries even if the reader's own reply got in first", async () => {
  const { buyer, seller, thread } = await dressThread();
  const read = (through) =>
    seller.couple.api.rpc('read_thread', { thread, through }).throwOnError();
  await say(buyer.couple, thread, 'Saturday?');
  await say(seller.couple, thread, 'Yes');
  await read(1);
  expect(await inboxOf(seller.couple)).toMatchObject([{ read_at: expect.any(String) }]);

  await say(buyer.couple, thread, 'At ten?');
  await read(2);
  expect((await inboxOf(seller.couple)).at(-1)).toMatchObject({ body: 'At ten?', read_at: null });
});

test('an entry carries the photo of a dress only while it is on sale', async () => {
  const { buyer, seller, listing, thread } = await dressThread();
  await say(seller.couple, thread, 'Still here');
  await sql`update dress_listings set status = 'pendingReview' where id = ${listing.id}`;
  await say(seller.couple, thread, 'New photos soon');
  expect(await inboxOf(buyer.couple)).toMatchObject([
    { dress_photo: listing.photo_urls[0] },
    { dress_photo: null },
  ]);
});
