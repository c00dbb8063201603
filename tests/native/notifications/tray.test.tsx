import { act, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { tidyTray } from '@/notifications/tray';
import { newStaff } from '../../support/backend';
import { newDressThread, say } from '../../support/chat';
import { press } from '../../support/phone';
import { pushesTo } from '../../support/pushes';
import {
  catchUp,
  centre,
  heading,
  isAndroid,
  messageFrom,
  openRegistered,
  receiveLatest,
  setForeground,
  token,
  trayTitles,
} from './support';

const banner = () => screen.queryByLabelText('New notification');

async function coupleInTwoThreads() {
  const [{ buyer: couple, seller, thread }, staff] = await Promise.all([
    newDressThread(),
    newStaff(),
  ]);
  await say(couple, thread, 'Is the veil included?');
  await say(couple, couple.id, 'We need a venue');
  await openRegistered(couple);
  return {
    couple,
    thread,
    staffWrites: () => messageFrom(staff, couple.id, 'Try the garden'),
    sellerWrites: () => messageFrom(seller, thread, 'It is'),
  };
}

test.each([
  ['here', ({ thread }) => act(async () => router.push(`/thread/${thread}`))],
  [
    'on another phone',
    ({ couple, thread }) =>
      couple.api.rpc('read_thread', { thread, through: 3 }).throwOnError().then(catchUp),
  ],
])(
  "a thread's one tray entry goes once it is read %s, and another's stays",
  async (_where, read) => {
    const scene = await coupleInTwoThreads();
    await setForeground(false);
    await scene.staffWrites().then(receiveLatest);
    await scene.sellerWrites().then(receiveLatest);
    await scene.sellerWrites().then(receiveLatest);
    await setForeground(true);
    await screen.findByLabelText('Notifications, 3 unread');
    expect(trayTitles()).toHaveLength(2);

    await read(scene);
    await waitFor(() =>
      expect([trayTitles(), centre.badge]).toEqual([['Your wedding assistant'], isAndroid ? 0 : 1]),
    );
  },
);

test('with the app open, the thread being read raises no banner and another does', async () => {
  const { couple, staffWrites, sellerWrites } = await coupleInTwoThreads();
  await act(async () => router.push(`/thread/${couple.id}`));
  await heading('Wedding assistant');
  await staffWrites().then(receiveLatest);
  await screen.findByText('Try the garden');
  expect(banner()).toBeNull();

  await sellerWrites().then(receiveLatest);
  expect(within(banner()).getByText('It is')).toBeOnTheScreen();
  expect(trayTitles()).toEqual([]);
  await press(/^Keisha/);
  await heading('Keisha');
  expect(banner()).toBeNull();
});

test('a thread left open behind the lock screen keeps its tray entry until the user is back', async () => {
  const { couple, staffWrites } = await coupleInTwoThreads();
  await act(async () => router.push(`/thread/${couple.id}`));
  await heading('Wedding assistant');
  await setForeground(false);
  await staffWrites().then(receiveLatest);
  await tidyTray();
  expect(trayTitles()).toEqual(['Your wedding assistant']);

  await setForeground(true);
  await waitFor(() => expect(trayTitles()).toEqual([]));
});

test('a muted thread reaches the bell, with no push and no banner', async () => {
  const { couple, thread, sellerWrites } = await coupleInTwoThreads();
  await couple.api.rpc('mute_thread', { thread, muted: true }).throwOnError();
  await sellerWrites();
  await catchUp();
  await screen.findByLabelText('Notifications, 1 unread');
  expect(await pushesTo(token())).toEqual([]);
  expect(banner()).toBeNull();
});
