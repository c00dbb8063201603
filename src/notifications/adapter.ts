import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { Problem } from '@/domain/problem';
import { CATEGORY_IDS, CHANNEL_IDS } from '@/domain/push';
import { t } from '@/i18n';
import type { Action, Adapter, Arrival, Listeners, Permission } from './types';

const TOKEN_WITHIN_MS = 10_000;
const BUTTONS = ['done', 'tomorrow', 'reply'] as const;

const isAndroid = Platform.OS === 'android';
// There, even listening for a token throws. Reminders still work.
const lacksPush = isAndroid && isRunningInExpoGo();

let devicePushToken: Notifications.DevicePushToken | undefined;

function button(action: Exclude<Action, 'open'>): Notifications.NotificationAction {
  return {
    identifier: action,
    buttonTitle: t(`notifications.actions.${action}`),
    // Otherwise an app that has been killed never hears of the press.
    options: { opensAppToForeground: true },
  };
}

async function prepare(): Promise<void> {
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Promise.all(
    (isAndroid ? CHANNEL_IDS : []).map((id) =>
      Notifications.setNotificationChannelAsync(id, {
        name: t(`notifications.kinds.${id}`),
        ...(id === 'quiet' ? { importance: LOW, sound: null } : { importance: HIGH }),
      }),
    ),
  );

  // One at a time: on iOS each call writes back the whole set, and would undo one made meanwhile.
  await Notifications.setNotificationCategoryAsync(CATEGORY_IDS.reminder, [
    button('done'),
    button('tomorrow'),
  ]);
  if (isAndroid) return;
  await Notifications.setNotificationCategoryAsync(CATEGORY_IDS.message, [
    {
      ...button('reply'),
      textInput: {
        submitButtonTitle: t('notifications.actions.send'),
        placeholder: t('notifications.actions.replyHint'),
      },
    },
  ]);
}

/** Android 13 says `denied` before it has ever asked, so only `canAskAgain` tells a real block. */
function permissionOf(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return answer.canAskAgain && !answer.granted ? 'askable' : 'blocked';
}

const fetchToken: Adapter['fetchToken'] = () =>
  new Promise((resolve, reject) => {
    const eas = Constants.expoConfig?.extra?.eas as { projectId?: string } | undefined;
    const project = eas?.projectId;
    if (!project || lacksPush) throw new Problem('push_not_in_build');

    const giveUp = (cause?: unknown): void => reject(new Problem('push_no_token', { cause }));
    const timer = setTimeout(giveUp, TOKEN_WITHIN_MS);
    void Notifications.getExpoPushTokenAsync({ projectId: project, devicePushToken })
      .then(({ data }) => resolve({ token: data, project }), giveUp)
      .finally(() => clearTimeout(timer));
  });

function arrivalOf({ content }: Notifications.NotificationRequest): Arrival {
  return { title: content.title ?? '', body: content.body ?? '', data: content.data };
}

function listen({ onArrival, onTap, onTokenChange }: Listeners): () => void {
  Notifications.setNotificationHandler({
    handleNotification: ({ request }) => {
      const show = onArrival(arrivalOf(request));
      return Promise.resolve({
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      });
    },
  });

  const report = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap({
      action: BUTTONS.find((action) => action === response.actionIdentifier) ?? 'open',
      text: response.userText ?? '',
      data: response.notification.request.content.data,
    });
  };
  const taps = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());

  // Asking for the device's token fires this listener, so the next request must reuse its answer.
  const tokens = lacksPush
    ? null
    : Notifications.addPushTokenListener((token) => {
        const changed = devicePushToken && token.data !== devicePushToken.data;
        devicePushToken = token;
        if (changed) onTokenChange();
      });

  return () => {
    Notifications.setNotificationHandler(null);
    taps.remove();
    tokens?.remove();
    devicePushToken = undefined;
  };
}

/** The id of a push that Android displayed is a URL that holds its tag. */
function tagIn(identifier: string): string | null {
  return new URLSearchParams(identifier.split('?')[1]).get('tag');
}

/** iOS and Android. */
export const adapter: Adapter = {
  prepare,
  readPermission: () => Notifications.getPermissionsAsync().then(permissionOf),
  // Android 13 shows no prompt until a channel exists.
  askPermission: () =>
    prepare()
      .then(() => Notifications.requestPermissionsAsync())
      .then(permissionOf),
  fetchToken,
  listen,
  listScheduled: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((request) => ({
      id: request.identifier,
      ...arrivalOf(request),
    })),
  schedule: ({ id, atMs, channelId, categoryId, title, body, data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: channelId !== 'quiet',
        ...(categoryId && { categoryIdentifier: categoryId }),
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atMs, channelId },
    }),
  cancel: Notifications.cancelScheduledNotificationAsync,
  listTray: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => ({
      id: request.identifier,
      tag: tagIn(request.identifier),
      data: request.content.data,
    })),
  dismiss: Notifications.dismissNotificationAsync,
  // On Android a badge of 0 would clear the whole tray.
  setBadge: async (count) => {
    if (!isAndroid) await Notifications.setBadgeCountAsync(count);
  },
};
