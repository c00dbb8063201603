import { randomUUID } from 'node:crypto';
import { KINDS } from '@/sync/kinds';
import {
  addDevice,
  deliveriesTo,
  newToken,
  pushesTo,
  sendPushes,
  steer,
} from '../../support/pushes';
import { changeSettings, coupleWithPhone, inboxOf, tell } from './support';

test('settings sync with the plan, and tokens never do', async () => {
  const { couple } = await coupleWithPhone();
  const sync = async (changes) =>
    (await couple.api.rpc('sync_plan', { owner: couple.id, since: 0, changes })).data.rows.users[0];
  const before = await sync([]);
  const fields = Object.fromEntries(
    KINDS.notificationSettings.columns.map((column) => [
      column,
      typeof before[column] === 'boolean' ? !before[column] : '13:30',
    ]),
  );
  const after = await sync([
    {
      id: randomUUID(),
      kind: 'notificationSettings',
      recordId: couple.id,
      editedMs: Date.now(),
      fields,
    },
  ]);
  expect(after).toMatchObject(fields);
  expect(after).not.toHaveProperty('push_tokens');
});

test.each([
  [{ push_enabled: false }, []],
  [{ notify_chat: false }, ['rsvp', 'dress']],
  [{ notify_rsvp: false }, ['chat', 'dress']],
  [{ notify_dress: false }, ['chat', 'rsvp']],
])('with %j, pushes go for %j, and the inbox has everything', async (settings, pushed) => {
  const { couple, token } = await coupleWithPhone();
  await changeSettings(couple, settings);
  for (const kind of ['chat', 'rsvp', 'dress']) await tell(couple, { kind });
  expect((await pushesTo(token)).map(({ data }) => data.kind).sort()).toEqual([...pushed].sort());
  expect(await inboxOf(couple)).toHaveLength(3);
});

test('hidden text stays out of the push, and in the inbox', async () => {
  const { couple, token } = await coupleWithPhone();
  await changeSettings(couple, { show_message_text: false });
  await tell(couple, { kind: 'dress', body: 'It is ivory lace' });
  expect(await pushesTo(token)).toMatchObject([{ title: 'Irie Do', body: 'New message' }]);
  expect(await inboxOf(couple)).toMatchObject([{ body: 'It is ivory lace' }]);
});

test("quiet hours silence a push by each phone's own clock, and do not delay it", async () => {
  const { couple, token } = await coupleWithPhone({ time_zone: 'America/Jamaica' });
  const inLondon = await addDevice(couple, { time_zone: 'Europe/London' });
  const unplaced = await addDevice(couple, { time_zone: 'Atlantic/Atlantis' });
  const inJamaica = (hours) =>
    new Date(Date.now() + (hours - 5) * 3_600_000).toISOString().slice(11, 16);
  await changeSettings(couple, {
    quiet_hours: true,
    quiet_from: inJamaica(-1),
    quiet_until: inJamaica(1),
  });
  await tell(couple);

  const silent = [{ sound: null, channelId: 'quiet', interruptionLevel: 'passive' }];
  expect(await pushesTo(token)).toMatchObject(silent);
  expect(await pushesTo(unplaced.token)).toMatchObject(silent);
  expect(await pushesTo(inLondon.token)).toMatchObject([{ sound: 'default', channelId: 'chat' }]);
});

describe('"Send a test"', () => {
  async function sendTest(account, token) {
    const { data: event } = await account.api.rpc('queue_test_push', { token }).throwOnError();
    await sendPushes(account);
    await deliveriesTo(token);
    return (await account.api.rpc('test_push_outcome', { event }).single()).data;
  }

  test('goes to that phone alone, and tells what Expo said', async () => {
    const { couple, token } = await coupleWithPhone();
    const other = await addDevice(couple);
    expect(await sendTest(couple, token)).toEqual({ state: 'sent', reason: null });
    await steer(token, { answers: ['InvalidCredentials'] });
    expect(await sendTest(couple, token)).toEqual({
      state: 'dropped',
      reason: 'InvalidCredentials',
    });
    expect(await pushesTo(other.token)).toEqual([]);
  });

  test('needs a registered token, and stops at five a minute', async () => {
    const { couple, token } = await coupleWithPhone();
    await expect(sendTest(couple, newToken())).rejects.toThrow('push_token_unknown');
    for (let sent = 0; sent < 5; sent += 1) await sendTest(couple, token);
    await expect(sendTest(couple, token)).rejects.toThrow('too_many_test_pushes');
  });
});
