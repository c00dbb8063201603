import { addGuest, invoke, sql } from '../../support/backend';
import {
  addDevice,
  deliveriesTo,
  pushesTo,
  requestsWith,
  runSchedule,
  sendPushes,
  steer,
} from '../../support/pushes';
import { coupleWithPhone, inboxOf, queue, tell, tokensOf } from './support';

async function toldWith(steering) {
  const { couple, phone, token } = await coupleWithPhone();
  await steer(token, steering);
  await tell(couple);
  return { couple, phone, token, deliveries: await deliveriesTo(token) };
}

async function quarterOfAnHourLater(token) {
  await sql`update private.push_deliveries set due_at = due_at - interval '15 minutes' where token = ${token}`;
  await runSchedule();
}

async function afterReceipt(token) {
  await quarterOfAnHourLater(token);
  return deliveriesTo(token, ['sent']);
}

describe.each([
  [429, 'busy'],
  [503, 'busy'],
  ['MessageRateExceeded', 'MessageRateExceeded'],
])('when Expo answers %s', (answer, reason) => {
  test.concurrent('the push is tried once more', async () => {
    const { token, deliveries } = await toldWith({ answers: [answer] });
    expect(deliveries).toEqual([{ state: 'sent', reason: null, attempts: 2 }]);
    expect(await pushesTo(token)).toHaveLength(1);
  });

  test.concurrent('twice, it is dropped, and stays in the inbox', async () => {
    const { couple, token, deliveries } = await toldWith({ answers: [answer, answer] });
    expect(deliveries).toEqual([{ state: 'dropped', reason, attempts: 2 }]);
    await quarterOfAnHourLater(token);
    expect(await requestsWith(token)).toHaveLength(2);
    expect(await inboxOf(couple)).toHaveLength(1);
  });
});

test.concurrent(
  'a stalled send keeps no guest waiting, and its repeat is the same push',
  async () => {
    const { couple, token } = await coupleWithPhone();
    await steer(token, { answers: ['stall'] });
    await invoke('rsvp-submit', { ...(await addGuest(couple)).link, attending: false });
    expect((await deliveriesTo(token, []))[0].state).not.toBe('sent');

    const [first, ...repeats] = await pushesTo(token);
    expect(repeats).toEqual([first]);
  },
);

test.concurrent('only the message that failed is tried again', async () => {
  const { couple, token } = await coupleWithPhone();
  const busy = await addDevice(couple);
  await steer(busy.token, { answers: ['MessageRateExceeded'] });
  await tell(couple);
  expect(await requestsWith(busy.token)).toEqual([expect.arrayContaining([token]), [busy.token]]);
  expect(await pushesTo(token)).toHaveLength(1);
});

test.concurrent('a later message waits for a retry, so the tray ends on the newest', async () => {
  const { couple, token } = await coupleWithPhone();
  await steer(token, { answers: [503] });
  await tell(couple, { target: couple.id, body: 'First' });
  await tell(couple, { target: couple.id, body: 'Second' });
  expect(await pushesTo(token)).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});

test.concurrent('a dead token and a foreign one do not sink their batch', async () => {
  const { couple, token } = await coupleWithPhone();
  const [dead, foreign] = [await addDevice(couple), await addDevice(couple)];
  await steer(dead.token, { answers: ['DeviceNotRegistered'] });
  await steer(foreign.token, { project: '@someone/else' });
  await tell(couple);

  expect((await requestsWith(token)).map(({ length }) => length)).toEqual([3, 2]);
  expect(await deliveriesTo(token)).toEqual([{ state: 'sent', reason: null, attempts: 1 }]);
  expect(await deliveriesTo(dead.token)).toEqual([
    { state: 'dropped', reason: 'DeviceNotRegistered', attempts: 1 },
  ]);
  expect((await tokensOf(couple)).sort()).toEqual([token, foreign.token].sort());
});

test.concurrent.each([
  ['InvalidCredentials', 'InvalidCredentials'],
  [401, 'unauthorised'],
  [400, 'refused'],
])('an answer of %s is not tried again, and the token stays', async (answer, reason) => {
  const { couple, token, deliveries } = await toldWith({ answers: [answer] });
  expect(deliveries).toEqual([{ state: 'dropped', reason, attempts: 1 }]);
  expect(await tokensOf(couple)).toEqual([token]);
});

test.concurrent.each([
  [null, 'delivered', 1],
  ['DeviceNotRegistered', 'dropped', 0],
  ['InvalidCredentials', 'dropped', 1],
  ['MismatchSenderId', 'dropped', 1],
])('a receipt whose error is %s ends as %s, leaving %i token', async (receipt, state, tokens) => {
  const { couple, token } = await toldWith({ receipt });
  expect(await afterReceipt(token)).toEqual([{ state, reason: receipt, attempts: 1 }]);
  expect(await tokensOf(couple)).toHaveLength(tokens);
});

test.concurrent(
  'a token that registered again since the send outlives its dead receipt',
  async () => {
    const { couple, phone, token } = await toldWith({ receipt: 'DeviceNotRegistered' });
    await addDevice(couple, phone);
    expect(await afterReceipt(token)).toMatchObject([{ state: 'dropped' }]);
    expect(await tokensOf(couple)).toEqual([token]);
  },
);

test.concurrent('a receipt of MessageRateExceeded sends the push once more', async () => {
  const { token } = await toldWith({ receipt: 'MessageRateExceeded' });
  await quarterOfAnHourLater(token);
  while ((await deliveriesTo(token, []))[0].attempts < 2) await runSchedule();
  expect(await pushesTo(token)).toHaveLength(2);
});

// Not concurrent: at the rate limit, the batches that the tests above count on would be divided.
test("five runs at once send a backlog once each, within Expo's limits", async () => {
  const { couple, token } = await coupleWithPhone();
  const others = await Promise.all(Array.from({ length: 9 }, () => addDevice(couple)));
  await sql.begin((db) => Promise.all(Array.from({ length: 70 }, () => queue(couple, {}, db))));
  await Promise.all(Array.from({ length: 5 }, () => sendPushes(couple)));

  const events = (await inboxOf(couple)).map(({ id }) => id).sort();
  for (const to of [token, ...others.map((other) => other.token)]) {
    expect((await pushesTo(to)).map(({ data }) => data.eventId).sort()).toEqual(events);
    // A request past a limit would have been refused, and cost an attempt.
    expect(await deliveriesTo(to)).toEqual(
      events.map(() => ({ state: 'sent', reason: null, attempts: 1 })),
    );
  }
});
