import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { daysFromNow, newCouple, newStaff } from '../../support/backend';
import { newDressThread, say, textsIn } from '../../support/chat';
import { openApp, press, setRadio } from '../../support/phone';
import { pushesTo, requestsWith } from '../../support/pushes';
import {
  addTasks,
  catchUp,
  centre,
  fireNextReminder,
  heading,
  isAndroid,
  killApp,
  messageFrom,
  openRegistered,
  receive,
  receiveLatest,
  rsvpFrom,
  setForeground,
  tap,
  token,
  trayTitles,
} from './support';

const undatedCouple = () => newCouple({ date: null });

async function coupleAwaitingStaff() {
  const [couple, staff] = await Promise.all([undatedCouple(), newStaff()]);
  await say(couple, couple.id, 'Hello');
  return [couple, staff];
}

/** For each kind: who is told, the real event, and how its screen is known. */
const KINDS = {
  'a chat reply': async () => {
    const [account, staff] = await coupleAwaitingStaff();
    return {
      account,
      happen: () => messageFrom(staff, account.id, 'Try the garden').then(receiveLatest),
      isOpen: () => heading('Wedding assistant').then(() => screen.findByText('Try the garden')),
    };
  },
  'an RSVP': async () => {
    const account = await undatedCouple();
    return {
      account,
      happen: () => rsvpFrom(account).then(receiveLatest),
      isOpen: () => heading('Aunt Pearl'),
    };
  },
  'a dress message': async () => {
    const { buyer, seller, thread } = await newDressThread();
    return {
      account: seller,
      happen: () => messageFrom(buyer, thread, 'Is the veil included?').then(receiveLatest),
      isOpen: () => heading(/Tanya/).then(() => screen.findByText('Is the veil included?')),
    };
  },
  'a task reminder': async () => {
    const account = await undatedCouple();
    await addTasks(account, [['Taste the cake', daysFromNow(3)]]);
    return {
      account,
      happen: fireNextReminder,
      isOpen: () => screen.findByDisplayValue('Taste the cake'),
    };
  },
};

async function expectOneStepFromHome() {
  await press(/^(Back|Close)$/);
  await heading('Irie Do');
  expect(router.canGoBack()).toBe(false);
}

describe.each(Object.entries(KINDS))('%s', (_kind, arrange) => {
  test.each(['warm', 'cold'])(
    'opens its screen from a %s start, with a working Back',
    async (start) => {
      const { account, happen, isOpen } = await arrange();
      await openRegistered(account);
      await (start === 'cold' ? killApp() : setForeground(false));

      await tap(await happen());
      if (start === 'cold') await openApp();
      await isOpen();
      await expectOneStepFromHome();
    },
  );
});

test('an RSVP makes exactly one request, for the token that the app registered', async () => {
  const couple = await undatedCouple();
  await openRegistered(couple);
  await rsvpFrom(couple);
  expect(await requestsWith(token())).toEqual([[token()]]);
  expect(centre.deviceTokenRequests).toBe(1);
});

test('a tap that is reported twice, or again at the next launch, navigates once', async () => {
  const couple = await undatedCouple();
  await openRegistered(couple);
  await setForeground(false);
  const entry = await rsvpFrom(couple).then(receiveLatest);
  await tap(entry);
  await heading('Aunt Pearl');
  await expectOneStepFromHome();

  await tap(entry);
  await catchUp();
  expect(router.canGoBack()).toBe(false);

  await killApp();
  await tap(entry);
  await openApp();
  await catchUp();
  expect(router.canGoBack()).toBe(false);
});

test('a push that replaces another under one tag still opens its target', async () => {
  const couple = await undatedCouple();
  await openRegistered(couple);
  await setForeground(false);
  await tap(await rsvpFrom(couple).then(receiveLatest));
  await heading('Aunt Pearl');
  await expectOneStepFromHome();

  await setForeground(false);
  await rsvpFrom(couple, 'Omar').then(receiveLatest);
  const replacement = await rsvpFrom(couple, 'Shanice').then(receiveLatest);
  expect(trayTitles()).toEqual(['2 new RSVPs']);
  await tap(replacement);
  await screen.findByRole('tab', { name: 'RSVPs', selected: true });
  await waitFor(() => expect(screen.getAllByLabelText('Unread')).toHaveLength(2));
  await press(/^Omar is attending/);
  await heading('Omar');
});

test("a tap goes nowhere if it is another account's, or names a path", async () => {
  const [couple, other] = await Promise.all([undatedCouple(), undatedCouple()]);
  await openRegistered(couple);
  await rsvpFrom(couple);
  const [push] = await pushesTo(token());
  for (const change of [
    { userId: other.id },
    { targetId: '../wedding' },
    { kind: 'link', url: '/wedding' },
  ]) {
    await tap(await receive({ ...push, data: { ...push.data, ...change } }));
    await catchUp();
    expect(router.canGoBack()).toBe(false);
  }
});

test('"Reply" is offered on iOS only, and waits for a connection', async () => {
  const [couple, staff] = await coupleAwaitingStaff();
  await openRegistered(couple);
  expect(centre.categories.has('message')).toBe(!isAndroid);
  if (isAndroid) return;

  await killApp();
  const entry = await messageFrom(staff, couple.id, 'Saturday?').then(receiveLatest);
  await setRadio(false);
  await tap(entry, 'Reply', 'Yes please');
  await openApp();
  await heading(/Wedding assistant|Conversation/);
  await setRadio(true);
  await waitFor(async () =>
    expect(await textsIn(couple.id)).toEqual(['Hello', 'Saturday?', 'Yes please']),
  );
});
