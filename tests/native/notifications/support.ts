import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Platform } from 'react-native';
import { queryClient } from '@/lib/queryClient';
import { usePermission, usePushMemory } from '@/notifications/state';
import { checkForChanges } from '@/store/heartbeat';
import { addGuest, invoke, sql } from '../../support/backend';
import { say } from '../../support/chat';
import { centre, events, expoTokenFor, nativeContent } from '../../support/notificationCentre';
import { openApp, rememberSignIn, setRadio } from '../../support/phone';
import { pushesTo, sendPushes } from '../../support/pushes';

export { centre, events };

export const isAndroid = Platform.OS === 'android';
export const token = () => expoTokenFor(centre.deviceToken);
export const heading = (name) => screen.findByRole('heading', { name });
export const trayTitles = () =>
  [...centre.tray.values()].map(({ request }) => request.content.title);
export const catchUp = () => act(() => checkForChanges());

export async function tokensOf({ id }) {
  const [user] = await sql`select push_tokens from users where id = ${id}`;
  return user.push_tokens;
}

export const expectTokens = (account, tokens) =>
  waitFor(async () => expect(Object.keys(await tokensOf(account)).sort()).toEqual(tokens.sort()));

/** Opens the app as `account`, and waits until it has registered itself and pulled the plan. */
export async function openRegistered(account, path) {
  await rememberSignIn(account);
  await openApp(path);
  await expectTokens(account, [token()]);
  await catchUp();
}

export async function setForeground(foreground) {
  centre.foreground = foreground;
  await act(async () => events.emit('appState:change', foreground ? 'active' : 'background'));
}

export async function leaveAndReturn() {
  await setForeground(false);
  await setForeground(true);
}

function forgetMemory() {
  for (const store of [usePushMemory, usePermission]) store.setState(store.getInitialState());
  queryClient.clear();
}

/** Leaves only what the app had stored. */
export async function killApp() {
  screen.unmount();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  forgetMemory();
  await AsyncStorage.multiSet(stored);
}

async function present(request, inTray = request) {
  const notification = { date: Date.now(), request };
  const toOpenApp = centre.foreground && events.listenerCount('onHandleNotification') > 0;
  const kept = toOpenApp ? request : inTray;
  let shown = true;
  if (toOpenApp) {
    await act(async () => {
      const handled = once(events, 'handled');
      events.emit('onHandleNotification', { id: request.identifier, notification });
      shown = (await handled)[0].shouldShowList;
    });
  }
  if (shown) centre.tray.set(kept.identifier, { ...notification, request: kept });
  return { notification, trayId: kept.identifier };
}

/** Hands the phone a message that Expo accepted, in the shape that its platform gives it. */
export function receive({ title, body, data, tag, collapseId, categoryId, channelId, badge }) {
  const content = nativeContent({ title, body, data, categoryIdentifier: categoryId });
  if (!isAndroid) {
    centre.badge = badge;
    return present({ identifier: collapseId, content });
  }
  expect([...centre.channels.keys()]).toContain(channelId);
  const identifier = `expo-notifications://foreign_notifications?tag=${encodeURIComponent(tag)}&id=0`;
  return present({ identifier: tag, content }, { identifier, content: { title, body } });
}

export const receiveLatest = async () => receive((await pushesTo(token())).at(-1));

export const reminders = () =>
  [...centre.scheduled.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);

export async function fireNextReminder() {
  await waitFor(() => expect(reminders()).not.toEqual([]));
  const [request] = reminders();
  centre.scheduled.delete(request.identifier);
  return present(request);
}

/** Taps a notification, or one of the buttons that the app registered for it. */
export async function tap({ notification, trayId }, buttonTitle, userText) {
  let actionIdentifier = 'expo.modules.notifications.actions.DEFAULT';
  if (buttonTitle) {
    const button = centre.categories
      .get(notification.request.content.categoryIdentifier)
      .find((action) => action.buttonTitle === buttonTitle);
    expect(button.options.opensAppToForeground).toBe(true);
    actionIdentifier = button.identifier;
  }
  // Android leaves a notification up when one of its buttons is pressed.
  if (!buttonTitle || !isAndroid) centre.tray.delete(trayId);
  const response = { actionIdentifier, notification, userText };
  centre.lastResponse = response;
  await act(async () => events.emit('onDidReceiveNotificationResponse', response));
  await setForeground(true);
}

export async function rsvpFrom(couple, name = 'Aunt Pearl') {
  const guest = await addGuest(couple, { name });
  const answer = { attending: true, partyCount: 2 };
  expect(await invoke('rsvp-submit', { ...guest.link, ...answer })).toMatchObject({ status: 200 });
}

export async function messageFrom(sender, thread, text) {
  await say(sender, thread, text);
  await sendPushes(sender);
}

/** `tasks` are pairs of a title and a due date. */
export const addTasks = ({ wedding }, tasks) =>
  sql`insert into tasks ${sql(
    tasks.map(([title, due_date], order) => ({
      id: randomUUID(),
      wedding_id: wedding.id,
      title,
      due_date,
      timeframe: 'weekOf',
      order,
    })),
  )} returning id`;

beforeEach(async () => {
  centre.project = randomUUID();
  forgetMemory();
  await setRadio(true);
});
