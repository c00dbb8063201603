import { Problem } from '@/domain/problem';
import { newCouple } from '../support/backend';
import { guestNamed, startDevice, syncedDevice } from '../support/device';

const namesOnServer = async ({ api }) =>
  (await api.from('guests').select('name').order('name')).data.map(({ name }) => name);
const keyIn = ({ items }, folder) => [...items.keys()].find((key) => key.includes(folder));

test.each(['\u0000', '\ud83d'])('a change holding %j is refused alone', async (poison) => {
  const couple = await newCouple();
  const device = await syncedDevice(couple);
  await device.replica.create('guest', ['Ann', poison, 'Bob'].map(guestNamed));
  await device.replica.sync();
  expect(await namesOnServer(couple)).toEqual(['Ann', 'Bob']);
  expect(device.view).toMatchObject({ waiting: 0, refusals: [{ reason: 'invalid_input' }] });
});

test('a change that breaks the server waits with its children, and the rest go on', async () => {
  const couple = await newCouple();
  let isBroken = true;
  const device = await syncedDevice(couple, {
    wire: (send, { changes }) =>
      isBroken && changes.some(({ kind }) => kind === 'budgetItem')
        ? Promise.reject(new Problem('server'))
        : send(),
  });
  const { replica } = device;
  const [budget_item_id] = await replica.create('budgetItem', [
    { label: 'DJ', category: 'music', planned_jmd: 9 },
  ]);
  await replica.create('payment', [{ budget_item_id, amount_jmd: 5, paid_on: '2027-01-07' }]);
  await replica.create('guest', [guestNamed('Ann')]);
  await expect(replica.sync()).rejects.toThrow('server');
  expect(await namesOnServer(couple)).toEqual(['Ann']);
  expect(device.view).toMatchObject({ waiting: 2, refusals: [] });

  isBroken = false;
  await replica.sync();
  expect((await couple.api.from('payments').select()).data).toMatchObject([{ amount_jmd: 5 }]);
});

test('a full disk refuses a new edit, and keeps the plan and the edits that it holds', async () => {
  const couple = await newCouple();
  const { replica, storage, rows } = await syncedDevice(couple);
  await replica.create('guest', [guestNamed('Ann')]);
  storage.writesUntilFull = 1;
  await expect(replica.create('guest', ['Bob', 'Cy'].map(guestNamed))).rejects.toThrow(
    'storage_full',
  );
  await expect(replica.sync()).rejects.toThrow('storage_full');
  await expect(replica.sync()).rejects.toThrow('storage_full');
  expect(rows('guests')).toMatchObject([{ name: 'Ann' }]);

  const restarted = await startDevice(couple, { storage });
  expect(restarted.rows('guests')).toMatchObject([{ name: 'Ann' }]);
  expect(restarted.rows('tasks')).toHaveLength(40);
});

test('a damaged plan that is pulled onto a full disk is stored once there is room', async () => {
  const couple = await newCouple();
  const { storage } = await syncedDevice(couple);
  storage.items.set(keyIn(storage, 'rows'), '{"guests":{"');
  const { replica } = await startDevice(couple, { storage });
  storage.writesUntilFull = 0;
  await expect(replica.sync()).rejects.toThrow('storage_full');
  storage.writesUntilFull = Infinity;
  await replica.sync();
  expect((await startDevice(couple, { storage })).rows('tasks')).toHaveLength(40);
});

describe.each(['{"id":"', '', 'null', '{"id":"1","kind":"seating"}'])('stored as %j', (damage) => {
  test('a waiting change is reported until the user has seen it, and the others are sent', async () => {
    const couple = await newCouple();
    const { replica, storage } = await syncedDevice(couple);
    await replica.create('guest', ['Ann', 'Bob'].map(guestNamed));
    storage.items.set(keyIn(storage, 'outbox'), damage);
    await startDevice(couple, { storage });
    const { view } = await syncedDevice(couple, { storage });
    expect(view.refusals).toMatchObject([{ reason: 'storage_damaged' }]);
    expect(await namesOnServer(couple)).toEqual(['Bob']);
  });

  test('the plan is reported, and pulled again', async () => {
    const couple = await newCouple();
    const { storage } = await syncedDevice(couple);
    for (const part of ['plan:head', 'plan:rows']) {
      storage.items.set(keyIn(storage, part), damage);
      const restarted = await syncedDevice(couple, { storage });
      expect(restarted.wasDamaged).toBe(true);
      expect(restarted.rows('tasks')).toHaveLength(40);
    }
    expect((await startDevice(couple, { storage })).wasDamaged).toBe(false);
  });
});

test('a change that the disk fails to read hides no other, and goes once it can be read', async () => {
  const couple = await newCouple();
  const { replica, storage } = await syncedDevice(couple);
  await replica.create('guest', ['Ann', 'Bob'].map(guestNamed));
  const [bad, read] = [keyIn(storage, 'outbox'), storage.multiGet.bind(storage)];
  storage.multiGet = (keys) => (keys.includes(bad) ? Promise.reject(new Error('I/O')) : read(keys));
  expect((await syncedDevice(couple, { storage })).view.refusals).toHaveLength(1);
  expect(await namesOnServer(couple)).toEqual(['Bob']);

  storage.multiGet = read;
  await syncedDevice(couple, { storage });
  expect(await namesOnServer(couple)).toEqual(['Ann', 'Bob']);
});
