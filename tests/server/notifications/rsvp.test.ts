import { addGuest, invoke } from '../../support/backend';
import { deliveriesTo, pushesTo, requestsWith } from '../../support/pushes';
import { coupleWithPhone, inboxOf } from './support';

const reply = ({ link }, answer = { attending: true, partyCount: 2 }) =>
  invoke('rsvp-submit', { ...link, ...answer });

test('an RSVP makes exactly one request, and the same answer again makes none', async () => {
  const { couple, token } = await coupleWithPhone({ platform: 'ios' });
  const guest = await addGuest(couple);
  await Promise.all([reply(guest), reply(guest)]);
  await reply(guest);

  const inbox = await inboxOf(couple);
  expect(inbox).toHaveLength(1);
  expect(await requestsWith(token)).toEqual([[token]]);
  expect(await pushesTo(token)).toEqual([
    {
      to: token,
      title: 'Aunt Pearl is attending, party of 2',
      body: '2 attending so far',
      data: { eventId: inbox[0].id, userId: couple.id, kind: 'rsvp', targetId: guest.id },
      priority: 'high',
      ttl: 86_400,
      sound: 'default',
      interruptionLevel: 'active',
      channelId: 'rsvp',
      collapseId: 'rsvp',
      tag: 'rsvp',
      threadId: 'rsvp',
      badge: 1,
    },
  ]);
});

test('a guest who changes their reply is still one guest, and the push still opens them', async () => {
  const { couple, token } = await coupleWithPhone();
  const guest = await addGuest(couple);
  await reply(guest, { attending: false });
  await deliveriesTo(token);
  await reply(guest, { attending: true, partyCount: 1, dietary: 'Ital' });

  expect(await pushesTo(token)).toMatchObject([
    { title: "Aunt Pearl can't make it", data: { targetId: guest.id } },
    {
      title: 'Aunt Pearl changed their reply',
      body: 'Now attending, party of 1 · Ital · 1 attending so far',
      data: { targetId: guest.id },
    },
  ]);
});

test("opening a changed reply reads that guest's earlier one, and nothing else", async () => {
  const { couple } = await coupleWithPhone();
  const [pearl, omar] = await Promise.all([addGuest(couple), addGuest(couple, { name: 'Omar' })]);
  await reply(omar);
  await reply(pearl, { attending: false });
  await reply(pearl);
  await reply(pearl, { attending: false });
  const event = (await inboxOf(couple))[2].id;
  await couple.api.rpc('mark_notifications_read', { event }).throwOnError();

  expect(await inboxOf(couple)).toMatchObject([
    { declined: false, read_at: null },
    { declined: true, read_at: expect.any(String) },
    { declined: false, read_at: expect.any(String) },
    { declined: true, read_at: null },
  ]);
});

test('a couple who record an answer themselves are not told of it', async () => {
  const { couple } = await coupleWithPhone();
  const guest = await addGuest(couple);
  const { data } = await couple.api
    .from('guests')
    .update({ attending: true, party_count: 2, answer_edited_ms: Date.now() })
    .eq('id', guest.id)
    .select('status');
  expect(data).toEqual([{ status: 'attending' }]);
  expect(await inboxOf(couple)).toEqual([]);
});

test('a burst updates one entry and sounds once, and counts afresh after it is read', async () => {
  const { couple, token } = await coupleWithPhone();
  const [late, ...guests] = await Promise.all(
    Array.from({ length: 6 }, (_, index) => addGuest(couple, { name: `Cousin ${index}` })),
  );
  await Promise.all(guests.map((guest) => reply(guest)));

  const burst = await pushesTo(token);
  expect(burst.at(-1)).toMatchObject({ title: '5 new RSVPs', data: { targetId: null } });
  expect(burst.map(({ tag, sound, channelId }) => [tag, sound, channelId])).toEqual([
    ['rsvp', 'default', 'rsvp'],
    ...burst.slice(1).map(() => ['rsvp', null, 'quiet']),
  ]);
  expect(await inboxOf(couple)).toHaveLength(5);

  await couple.api.rpc('mark_notifications_read').throwOnError();
  await reply(late);
  expect((await pushesTo(token)).at(-1)).toMatchObject({
    title: 'Cousin 0 is attending, party of 2',
    sound: 'default',
  });
});
