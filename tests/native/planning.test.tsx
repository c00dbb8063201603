import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Share } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { CrashScreen } from '@/components/shell/DeadEnds';
import { toast } from '@/store/feedback';
import { addGuest, newCouple, sql } from '../support/backend';
import { openApp, press, rememberSignIn, setRadio, type } from '../support/phone';

const guestsOf = async ({ wedding }) => [
  ...(await sql`select name, status from guests where wedding_id = ${wedding.id}`),
];

test('a guest added offline survives a restart and reaches the server once', async () => {
  const couple = await newCouple();
  await rememberSignIn(couple);
  await openApp('/guest/new');
  await type('Name', 'Miss Ivy');
  await setRadio(false);
  await press('Save');
  await screen.findByText('Miss Ivy');

  screen.unmount();
  await openApp('/plan?tool=guests');
  await screen.findByText('Miss Ivy');
  expect(await guestsOf(couple)).toEqual([]);
  await setRadio(true);
  await waitFor(async () =>
    expect(await guestsOf(couple)).toEqual([{ name: 'Miss Ivy', status: 'notInvited' }]),
  );
});

test("the share sheet gets a guest's link, and the app offers to mark them invited", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const couple = await newCouple();
  const guest = await addGuest(couple);
  await rememberSignIn(couple);
  await openApp(`/guest/${guest.id}`);
  await press(/^Share/);
  await press('Another app');
  await press('Mark invited');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(guest.path) });
  await waitFor(async () => expect(await guestsOf(couple)).toMatchObject([{ status: 'invited' }]));
});

test('a double tap opens a screen once', async () => {
  const couple = await newCouple();
  await addGuest(couple);
  await rememberSignIn(couple);
  await openApp('/plan?tool=guests');
  const row = await screen.findByText('Aunt Pearl');
  fireEvent.press(row);
  fireEvent.press(row);
  expect(await screen.findAllByText('Delete guest', { includeHiddenElements: true })).toHaveLength(
    1,
  );
});

test('a message shows above a keyboard that is already open', async () => {
  await openApp('/sign-in');
  const distanceFromBottom = () => screen.UNSAFE_getByType(Snackbar).props.wrapperStyle.bottom;
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  act(() => toast('We sent a new code'));
  expect(distanceFromBottom()).toBeGreaterThan(300);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates: { height: 0 } }));
  expect(distanceFromBottom()).toBeLessThan(100);
});

test('an RSVP link opens in the app with no account', async () => {
  const couple = await newCouple();
  await openApp((await addGuest(couple)).path);
  await press('Declining', 'radio');
  await press('Send reply');
  await screen.findByText('Thank you!');
  expect(await guestsOf(couple)).toMatchObject([{ status: 'declined' }]);
});

test("the crash screen draws without the app's providers, and tries again", () => {
  const retry = jest.fn();
  render(<CrashScreen error={new Error('secret detail')} retry={retry} />);
  expect(screen.queryByText(/secret detail/)).toBeNull();
  fireEvent.press(screen.getByText('Try again'));
  expect(retry).toHaveBeenCalledTimes(1);
});
