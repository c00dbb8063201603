import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addGuest, newCouple, newUser } from '../../support/backend';
import { textsIn } from '../../support/chat';
import { openApp, press, rememberSignIn, type } from '../../support/phone';
import { steer } from '../../support/pushes';
import {
  catchUp,
  centre,
  expectTokens,
  killApp,
  leaveAndReturn,
  openRegistered,
  receiveLatest,
  rsvpFrom,
  token,
  trayTitles,
} from './support';

const INVITATION = 'Know the moment they say yes';

test('a fresh install is asked once its checklist is made, and the system then prompts', async () => {
  centre.permission = 'undetermined';
  const user = await newUser();
  await rememberSignIn(user);
  await openApp('/first-run');
  await type('Your name', 'Tanya');
  await type("Your partner's name", 'Andre');
  await press(/^Parish/);
  await press('St Ann', 'radio');
  await type(/budget/i, '1.5m');
  await press('Start planning');

  await screen.findByText(INVITATION);
  expect(centre.prompts).toBe(0);
  await press('Turn on notifications');
  await screen.findByText('Up next');
  expect(centre.prompts).toBe(1);
  await expectTokens(user, [token()]);
});

test('nobody is asked at launch, and "Not now" holds after a restart', async () => {
  centre.permission = 'undetermined';
  const couple = await newCouple();
  async function write(text) {
    await openApp(`/thread/${couple.id}`);
    await catchUp();
    await type('Message', text);
    await press('Send');
    await waitFor(async () => expect(await textsIn(couple.id)).toContain(text));
  }
  await rememberSignIn(couple);
  await write('Hello');
  await press('Not now');

  await killApp();
  await write('Anyone there?');
  expect(screen.queryByText(INVITATION)).toBeNull();
  expect(centre.prompts).toBe(0);
});

test('after a first invitation, a phone that blocks them is offered Settings', async () => {
  centre.permission = 'denied';
  const couple = await newCouple();
  const guest = await addGuest(couple);
  await rememberSignIn(couple);
  await openApp(`/guest/${guest.id}`);
  await press(/^Send invitation/);
  await press('Done');
  await press('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));

  centre.permission = 'granted';
  await leaveAndReturn();
  await expectTokens(couple, [token()]);
});

test('with notifications blocked, an RSVP still reaches the inbox', async () => {
  centre.permission = 'denied';
  const couple = await newCouple({ date: null });
  await rsvpFrom(couple);
  await rememberSignIn(couple);
  await openApp('/notifications');
  expect(await screen.findByText(/^Aunt Pearl is attending/)).toBeOnTheScreen();
  await expectTokens(couple, []);
});

describe('"Send a test"', () => {
  test('reaches the tray, even with the app open', async () => {
    await openRegistered(await newUser(), '/notifications/settings');
    await press(/^Send a test/);
    await screen.findByText('✓ Delivery');
    await receiveLatest();
    expect(trayTitles()).toEqual(['Everything irie']);
  });

  test.each([
    ['Permission', () => (centre.permission = 'denied')],
    ['Phone', () => (centre.project = undefined)],
    [
      'Server',
      ({ api }) =>
        Promise.all(
          Array.from({ length: 5 }, () => api.rpc('queue_test_push', { token: token() })),
        ),
    ],
    ['Delivery', () => steer(token(), { answers: ['InvalidCredentials'] })],
  ])('names a fault at the step "%s"', async (step, spoil) => {
    const user = await newUser();
    await openRegistered(user, '/notifications/settings');
    await spoil(user);
    await press(/^Send a test/);
    expect(await screen.findByText(/^Stopped at/)).toHaveTextContent(`Stopped at: ${step}`);
  });
});
