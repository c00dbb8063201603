import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { CACHE_PREFIX } from '@/lib/userDisk';
import { useDevice } from '@/store/device';
import { newCouple } from '../support/backend';
import { openApp, press, rememberSignIn, setRadio, type } from '../support/phone';

async function whileDiskIsFull(work) {
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  await work().finally(() => AsyncStorage.multiSet.mockImplementation(write));
}

test('a cost and its payment survive no signal, a full disk and a restart', async () => {
  const couple = await newCouple();
  await rememberSignIn(couple);
  await openApp('/budget/new');
  await type('Item', 'DJ and sound');
  await setRadio(false);
  await press(/^Category/);
  await press('Music', 'radio');
  await type('Planned amount', '100k');
  await press('Save');
  await press(/^DJ and sound/);
  await press('Record a payment');
  await type('Amount', '110,000');
  await whileDiskIsFull(async () => {
    await press('Save');
    await screen.findByText(/out of space/);
  });
  await press('Save');
  await screen.findByText('110%');

  screen.unmount();
  await openApp('/plan?tool=budget');
  await screen.findByText('Overspent by J$10,000');
  await setRadio(true);
  await waitFor(async () =>
    expect((await couple.api.from('payments').select('amount_jmd')).data).toEqual([
      { amount_jmd: 110_000 },
    ]),
  );
});

test('settings that cannot be read or written get a message, and the app carries on', async () => {
  await AsyncStorage.multiSet([
    [`${CACHE_PREFIX}:device`, '{"state":{"ident'],
    [`${CACHE_PREFIX}:push`, '{"state":{"handledTaps":null},"version":0}'],
  ]);
  await openApp();
  await screen.findByText(/couldn't be read/);
  await whileDiskIsFull(async () => {
    await press('Continue browsing');
    await screen.findByText(/out of space/);
  });
  expect(useDevice.getState().welcomed).toBe(true);
});
