import { PARISHES } from '@/domain/parishes';
import { KINDS } from '@/sync/kinds';
import { addGuest, invoke, newCouple, sql } from '../support/backend';
import { guestNamed, startDevice, syncedDevice } from '../support/device';

const HOUR_MS = 3_600_000;

test('the device and the database agree on kinds of change and on parishes', async () => {
  const kinds = Object.entries(KINDS).map(([name, kind]) => ({
    name,
    table_name: kind.table,
    columns: kind.columns,
    stamp_column: kind.stamp,
    creates: 'blank' in kind,
    unique_column: kind.unique ?? null,
    parent_column: kind.parent?.column ?? null,
  }));
  expect(new Set(await sql`select * from private.change_kinds`)).toEqual(new Set(kinds));
  expect(new Set((await sql`select name from parishes`).map(({ name }) => name))).toEqual(
    new Set(PARISHES),
  );
});

test('a change whose reply was lost is sent again after a restart, and changes nothing', async () => {
  const couple = await newCouple();
  const { storage } = await syncedDevice(couple);
  const unlucky = await startDevice(couple, {
    storage,
    wire: (send) => send().then(() => Promise.reject(new Error('lost'))),
  });
  const [id] = await unlucky.replica.create('guest', [guestNamed('Miss Ivy')]);
  await expect(unlucky.replica.sync()).rejects.toThrow('lost');
  await couple.api.from('guests').update({ name: 'Ivy Brown' }).eq('id', id);

  const restarted = await startDevice(couple, { storage });
  expect(restarted.view.waiting).toBe(1);
  await restarted.replica.sync();
  expect(restarted.rows('guests')).toMatchObject([{ name: 'Ivy Brown' }]);
  expect(restarted.view.waiting).toBe(0);
});

/** A phone that last synced `hours` ago, and on which it is still that time. */
async function offlineSince(couple, hours, errorHours = 0) {
  let agoMs = hours * HOUR_MS;
  const device = await syncedDevice(couple, {
    skewMs: errorHours * HOUR_MS - agoMs,
    wire: (send) => send().then((reply) => ({ ...reply, serverMs: reply.serverMs - agoMs })),
  });
  device.wait = (more) => {
    agoMs -= more * HOUR_MS;
    device.skewMs += more * HOUR_MS;
  };
  return device;
}

const editedHoursAgo = (hours, id, name) =>
  sql`update guests set name = ${name}, edited_ms = ${Date.now() - hours * HOUR_MS} where id = ${id}`;

test('the later edit wins, whichever arrives first and however wrong the clocks', async () => {
  const couple = await newCouple();
  const { id } = await addGuest(couple);
  await editedHoursAgo(9, id, 'First');
  const [fast, slow] = [await offlineSince(couple, 2, 5), await offlineSince(couple, 1, -5)];
  await fast.replica.update('guest', id, { name: 'Earlier' });
  await slow.replica.update('guest', id, { name: 'Later' });
  fast.wait(2);
  slow.wait(1);
  await slow.replica.sync();
  await fast.replica.sync();
  expect(fast.rows('guests')).toMatchObject([{ name: 'Later' }]);
});

test.each([-24 * 365, -3, 12, 24 * 365])(
  'edits keep their true times when the clock is reset by %d hours while offline',
  async (hours) => {
    const couple = await newCouple();
    const [won, lost, early] = await Promise.all([1, 2, 3].map(() => addGuest(couple)));
    for (const { id } of [won, lost, early]) await editedHoursAgo(9, id, 'First');
    const phone = await offlineSince(couple, 6);
    phone.wait(1);
    await phone.replica.update('guest', early.id, { name: 'Ours' });
    phone.wait(1);
    phone.skewMs += hours * HOUR_MS;
    await phone.replica.update('guest', won.id, { name: 'Ours, mistyped' });
    for (const { id } of [won, lost]) await phone.replica.update('guest', id, { name: 'Ours' });
    phone.wait(4);
    await editedHoursAgo(5.5, early.id, 'Theirs');
    await editedHoursAgo(4.5, won.id, 'Theirs');
    await editedHoursAgo(3.5, lost.id, 'Theirs');

    const { view } = await syncedDevice(couple, { storage: phone.storage, skewMs: phone.skewMs });
    const names = [early, won, lost].map(({ id }) => view.tables.guests[id].name);
    expect(names).toEqual(['Ours', 'Ours', 'Theirs']);
  },
);

test("a stale edit keeps a guest's answer, and a refused one rolls back without blocking the next", async () => {
  const couple = await newCouple();
  const { id, link } = await addGuest(couple);
  const device = await syncedDevice(couple);
  await invoke('rsvp-submit', { ...link, attending: true, partyCount: 2 });

  await device.replica.update('guest', id, { name: 'Pearl Gordon' });
  await device.replica.update('guest', id, { allowance: 1 });
  const [ivy] = await device.replica.create('guest', [guestNamed('Miss Ivy')]);
  await device.replica.sync();
  expect(device.view).toMatchObject({
    waiting: 0,
    refusals: [{ label: 'Pearl Gordon', reason: 'party_over_allowance' }],
    tables: {
      guests: {
        [id]: { name: 'Pearl Gordon', allowance: 2, party_count: 2 },
        [ivy]: { name: 'Miss Ivy' },
      },
    },
  });
});

test('a deletion can be undone until it is sent, and is then final', async () => {
  const couple = await newCouple();
  const { id } = await addGuest(couple);
  const [first, second] = [await syncedDevice(couple), await syncedDevice(couple)];
  const settleFirstTry = await first.replica.remove('guest', [id]);
  await first.replica.sync();
  await settleFirstTry('undo');
  expect(first.rows('guests')).toHaveLength(1);

  const settle = await first.replica.remove('guest', [id]);
  await settle('send');
  await first.replica.sync();
  await second.replica.update('guest', id, { name: 'Back again' });
  await second.replica.sync();
  expect(second.rows('guests')).toEqual([]);
});

test("two tabs keep each other's changes", async () => {
  const couple = await newCouple();
  const first = await syncedDevice(couple);
  const second = await startDevice(couple, { storage: first.storage });
  await first.replica.create('guest', [guestNamed('From one tab')]);
  await second.replica.create('guest', [guestNamed('From the other')]);
  expect((await syncedDevice(couple, { storage: first.storage })).rows('guests')).toHaveLength(2);
});

test('a full list of 2,000 guests goes up and comes down whole, and one more is refused', async () => {
  const couple = await newCouple();
  const [first, stale] = [await syncedDevice(couple), await syncedDevice(couple)];
  await first.replica.create(
    'guest',
    Array.from({ length: 2000 }, (_, index) => guestNamed(`Guest ${index}`)),
  );
  await first.replica.sync();
  await expect(first.replica.create('guest', [guestNamed('One more')])).rejects.toThrow(
    'too_many_guests',
  );

  await stale.replica.create('guest', [guestNamed('One more')]);
  await stale.replica.sync();
  expect(stale.rows('guests')).toHaveLength(2000);
  expect(stale.view.refusals).toMatchObject([{ reason: 'too_many_guests' }]);
});

test('an edit made while the last is still being written keeps both', async () => {
  const couple = await newCouple();
  const { id } = await addGuest(couple);
  const { replica } = await syncedDevice(couple);
  await Promise.all([
    replica.update('guest', id, { name: 'Pearl Gordon' }),
    replica.update('guest', id, { allowance: 4 }),
  ]);
  await replica.sync();
  expect((await couple.api.from('guests').select('name, allowance')).data).toEqual([
    { name: 'Pearl Gordon', allowance: 4 },
  ]);
});

test('a record deleted twice comes back with one Undo', async () => {
  const couple = await newCouple();
  const { id } = await addGuest(couple);
  const { replica, rows } = await syncedDevice(couple);
  const [settle, again] = await Promise.all([
    replica.remove('guest', [id]),
    replica.remove('guest', [id]),
  ]);
  expect(again).toBeNull();
  await settle('undo');
  await replica.sync();
  expect(rows('guests')).toMatchObject([{ id }]);
});

test('a reply read after an hour in the background does not backdate the next edit', async () => {
  const couple = await newCouple();
  const { id } = await addGuest(couple);
  const sleeper = await startDevice(couple, {
    skewMs: -HOUR_MS,
    wire: async (send) => {
      const reply = await send();
      const serverMs = reply.serverMs + sleeper.skewMs;
      sleeper.skewMs = 0;
      return { ...reply, serverMs };
    },
  });
  await sleeper.replica.sync();
  await editedHoursAgo(0.5, id, 'Earlier');

  await sleeper.replica.update('guest', id, { name: 'Later' });
  await sleeper.replica.sync();
  expect(sleeper.rows('guests')).toMatchObject([{ name: 'Later' }]);
});

test("the display name follows the partners' names, unless it was chosen", async () => {
  const couple = await newCouple();
  const { replica, rows } = await syncedDevice(couple);
  const rename = async (partner_names) => {
    await replica.update('wedding', couple.wedding.id, { partner_names });
    await replica.sync();
    return rows('users')[0].display_name;
  };
  expect(await rename(['Tania', 'André'])).toBe('Tania & André');
  await replica.update('profile', couple.id, { display_name: 'The Gordons' });
  expect(await rename(['Tanya', 'André'])).toBe('The Gordons');
});
