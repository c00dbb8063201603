import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { signIn } from '@/store/signIn';
import { newCouple, PASSWORD } from '../../support/backend';
import { openApp, press, rememberSignIn, setRadio } from '../../support/phone';
import { addDevice, newToken, pushesTo } from '../../support/pushes';
import {
  centre,
  events,
  expectTokens,
  killApp,
  leaveAndReturn,
  openRegistered,
  receiveLatest,
  reminders,
  rsvpFrom,
  setForeground,
  token,
  trayTitles,
} from './support';

async function signOut() {
  await press('Sign out');
  await screen.findByText('Continue browsing');
}

test("signing out silences and clears this phone, and leaves the user's other one", async () => {
  const couple = await newCouple();
  await openRegistered(couple, '/profile');
  const otherPhone = newToken();
  await addDevice(couple, { token: otherPhone });
  await setForeground(false);
  await rsvpFrom(couple).then(receiveLatest);
  await setForeground(true);
  expect(reminders()).not.toEqual([]);
  expect(trayTitles()).toHaveLength(1);

  await signOut();
  await expectTokens(couple, [otherPhone]);
  await rsvpFrom(couple, 'Omar');
  expect(await pushesTo(token())).toHaveLength(1);
  expect(await pushesTo(otherPhone)).toHaveLength(2);
  expect([reminders(), trayTitles(), centre.badge]).toEqual([[], [], 0]);
});

test('an offline sign-out is finished on the next connection, with nobody signed in', async () => {
  const couple = await newCouple();
  await openRegistered(couple, '/profile');
  await setRadio(false);
  await signOut();
  await waitFor(() => expect(reminders()).toEqual([]));
  await killApp();
  await openApp();
  await expectTokens(couple, [token()]);

  await setRadio(true);
  await expectTokens(couple, []);
});

test("the next person on the phone gets their own notifications, and none of the last's", async () => {
  const [first, next] = await Promise.all([newCouple(), newCouple({ date: null })]);
  await openRegistered(first, '/profile');
  await signOut();
  await act(() => signIn({ email: next.email, password: PASSWORD }));
  await expectTokens(next, [token()]);

  await rsvpFrom(first);
  await rsvpFrom(next, 'Omar');
  expect(await pushesTo(token())).toMatchObject([{ data: { userId: next.id } }]);
  expect(reminders()).toEqual([]);
});

test('if the token call never answers, the app works and tries again later', async () => {
  centre.expoDelay = new Promise(() => {});
  const couple = await newCouple();
  await rememberSignIn(couple);
  await openApp();
  await screen.findByText('Up next');
  await waitFor(() => expect(reminders()).not.toEqual([]));
  await expectTokens(couple, []);

  centre.expoDelay = null;
  await leaveAndReturn();
  await expectTokens(couple, [token()]);
});

test('a token that changes while Expo is answering for the old one still wins', async () => {
  let answer;
  centre.expoDelay = new Promise((resolve) => (answer = resolve));
  const couple = await newCouple();
  await rememberSignIn(couple);
  await openApp();
  await waitFor(() => expect(centre.deviceTokenRequests).toBe(1));
  centre.deviceToken = randomUUID();
  events.emit('onDevicePushToken', { devicePushToken: centre.deviceToken });
  answer();
  await expectTokens(couple, [token()]);
});

test('a changed token replaces the old one, and blocking notifications withdraws it', async () => {
  const couple = await newCouple();
  await openRegistered(couple);
  centre.deviceToken = randomUUID();
  events.emit('onDevicePushToken', { devicePushToken: centre.deviceToken });
  await expectTokens(couple, [token()]);
  expect(centre.deviceTokenRequests).toBe(1);

  centre.permission = 'denied';
  await leaveAndReturn();
  await expectTokens(couple, []);
});
