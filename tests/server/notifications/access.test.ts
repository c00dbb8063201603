import { randomUUID } from 'node:crypto';
import { invoke, newStaff, newUser, visitor } from '../../support/backend';
import { newDressThread, refusalOf, say, trySending } from '../../support/chat';
import { deliveriesTo, pushesTo, runSchedule, sendPushes, steer } from '../../support/pushes';
import { changeSettings, coupleWithPhone, inboxOf, queue, tell } from './support';

const NO_PRIVILEGE = '42501';

test('push-send answers a signed-in user or the schedule, and takes no recipient or text', async () => {
  const { couple, token } = await coupleWithPhone();
  expect(await sendPushes()).toEqual({ status: 401, body: { error: 'signed_out' } });
  const { response } = await visitor().functions.invoke('push-send', {
    body: {},
    headers: { 'X-Schedule-Secret': 'not-the-secret' },
  });
  expect(response.status).toBe(401);
  expect((await invoke('push-send', { to: token, body: 'Hello' }, couple)).status).toBe(400);
  expect(await sendPushes(couple)).toEqual({ status: 200, body: {} });

  await queue(couple, { body: 'Left for the schedule' });
  await runSchedule();
  expect(await pushesTo(token)).toMatchObject([{ body: 'Left for the schedule' }]);
});

test.each([
  ['another user', newUser],
  ['staff', newStaff],
])("%s can't read or use someone's token or inbox", async (_who, signUp) => {
  const { couple, token } = await coupleWithPhone();
  const { data: event } = await couple.api.rpc('queue_test_push', { token });
  const other = await signUp();

  expect((await other.api.from('users').select('push_tokens')).data).toEqual([{ push_tokens: {} }]);
  expect(await inboxOf(other)).not.toContainEqual(expect.objectContaining({ id: event }));
  expect((await other.api.rpc('test_push_outcome', { event })).data).toEqual([]);
  expect((await other.api.rpc('queue_test_push', { token })).error.message).toBe(
    'push_token_unknown',
  );
  await other.api.rpc('mark_notifications_read', { event }).throwOnError();
  expect(await inboxOf(couple)).toMatchObject([{ read_at: null }]);
});

test('tokens, notifications and the queue are written only by the server', async () => {
  const { api, id } = await newUser();
  const answers = await Promise.all([
    api.from('users').update({ push_tokens: {} }).eq('id', id),
    api
      .from('notifications')
      .insert({ user_id: id, position: 1, kind: 'chat', title: 'A', body: 'B' }),
    api.from('notifications').update({ body: 'B' }).eq('user_id', id),
    api.rpc('claim_pushes'),
    api.rpc('claim_push_receipts'),
    api.rpc('record_pushes', { stage: 'sent', results: [] }),
    api.rpc('prune_notifications'),
  ]);
  expect(answers.map(({ error }) => error?.code)).toEqual(answers.map(() => NO_PRIVILEGE));
});

test('staff alone see how deliveries went, without the token or the words', async () => {
  const { couple, token } = await coupleWithPhone();
  await changeSettings(couple, { display_name: couple.id });
  await steer(token, { answers: ['MismatchSenderId'] });
  await tell(couple, { body: 'A private word' });
  await deliveriesTo(token);

  const dropped = { states: ['dropped'], page_size: 100 };
  const { data } = await (await newStaff()).api.rpc('list_push_deliveries', dropped);
  expect(data).toContainEqual(
    expect.objectContaining({ recipient: couple.id, reason: 'MismatchSenderId' }),
  );
  expect(JSON.stringify(data)).not.toMatch(/PushToken|private word|@example/);
  expect((await couple.api.rpc('list_push_deliveries', dropped)).error.message).toBe('not_allowed');
  expect((await couple.api.rpc('count_push_deliveries')).error.message).toBe('not_allowed');
});

test('nobody sends as someone else or reads their thread, not even staff', async () => {
  const [{ buyer, seller, thread }, stranger, staff] = await Promise.all([
    newDressThread(),
    newUser(),
    newStaff(),
  ]);
  await say(buyer, thread, 'A secret');
  await say(buyer, buyer.id, 'Another');
  for (const [account, target] of [
    [stranger, thread],
    [staff, thread],
    [seller, buyer.id],
  ]) {
    expect(await account.api.rpc('conversation', { thread: target })).toMatchObject({
      data: null,
      error: null,
    });
    expect((await account.api.from('messages').select().eq('thread_id', target)).data).toEqual([]);
    expect(await refusalOf(trySending(account, target, 'Hi'))).toBe('thread_ended');
    const report = { id: randomUUID(), kind: 'thread', target, reason: 'scam' };
    expect(await refusalOf(account.api.rpc('file_report', report))).toBe('record_missing');
  }
  expect((await visitor().rpc('conversation', { thread })).error.code).toBe(NO_PRIVILEGE);
  expect(await refusalOf(trySending(seller, thread, 'Hi', { sender: buyer.id }))).toBe(
    'signed_out',
  );
  const forged = await seller.api
    .from('messages')
    .insert({ thread_id: thread, sender_id: buyer.id, text: 'Hi' });
  expect(forged.error.code).toBe(NO_PRIVILEGE);
});
