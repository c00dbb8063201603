// The phone's side of expo-notifications, after the package's Swift and Kotlin.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const IOS_SCHEDULE_LIMIT = 64;

/** What the native modules tell JavaScript. */
export const events = new EventEmitter().setMaxListeners(0);

const freshPhone = () => ({
  permission: 'granted',
  answerToPrompt: 'granted',
  prompts: 0,
  /** With none, as in a build with no Expo project, there are reminders but no pushes. */
  project: undefined,
  deviceToken: randomUUID(),
  deviceTokenRequests: 0,
  /** A promise that holds back Expo's token service. */
  expoDelay: null,
  channels: new Map(),
  categories: new Map(),
  scheduled: new Map(),
  scheduleCalls: 0,
  tray: new Map(),
  badge: 0,
  lastResponse: null,
  foreground: true,
  /** Set, the system has moved to this zone and `Date` has not, as under Hermes. */
  timeZone: undefined,
});

export const centre = freshPhone();

beforeEach(() => {
  Object.assign(centre, freshPhone());
});

export const expoTokenFor = (deviceToken) => `ExponentPushToken[${deviceToken}]`;

/** Expo's token service, which the package calls with `fetch`. */
export async function answerAsExpo({ body }) {
  await centre.expoDelay;
  return Response.json({ data: { expoPushToken: expoTokenFor(JSON.parse(body).deviceToken) } });
}

export const nativeContent = ({ data, ...content }) =>
  isAndroid ? { ...content, dataString: JSON.stringify(data) } : { ...content, data };

export function addListener(name, listener) {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}

function permissions() {
  const { permission } = centre;
  return {
    status: isAndroid && permission === 'undetermined' ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied',
  };
}

const MODULES = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permissions(),
    async requestPermissionsAsync() {
      if (centre.permission === 'undetermined' && (!isAndroid || centre.channels.size > 0)) {
        centre.prompts++;
        centre.permission = centre.answerToPrompt;
      }
      return permissions();
    },
  },
  ExpoPushTokenManager: {
    async getDevicePushTokenAsync() {
      centre.deviceTokenRequests++;
      events.emit('onDevicePushToken', { devicePushToken: centre.deviceToken });
      return centre.deviceToken;
    },
  },
  NotificationsServerRegistrationModule: {
    getInstallationIdAsync: async () => randomUUID(),
    getRegistrationInfoAsync: async () => null,
    setRegistrationInfoAsync: async () => {},
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => void centre.channels.set(id, channel),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationCategoriesModule: {
    async setNotificationCategoryAsync(id, actions) {
      // iOS reads the whole set and writes it back, so of two calls at once only the later is kept.
      const categories = isAndroid
        ? centre.categories
        : await Promise.resolve(new Map(centre.categories));
      centre.categories = categories.set(id, actions);
    },
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
    async scheduleNotificationAsync(identifier, content, trigger) {
      centre.scheduleCalls++;
      const request = { identifier, content: nativeContent(content), trigger };
      if (trigger.timestamp <= Date.now()) centre.tray.set(identifier, { request });
      else if (isAndroid || centre.scheduled.size < IOS_SCHEDULE_LIMIT)
        centre.scheduled.set(identifier, request);
      return identifier;
    },
    cancelScheduledNotificationAsync: async (id) => void centre.scheduled.delete(id),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => [...centre.tray.values()],
    dismissNotificationAsync: async (id) => void centre.tray.delete(id),
  },
  ExpoBadgeModule: {
    async setBadgeCountAsync(count) {
      centre.badge = count;
      if (isAndroid && count === 0) centre.tray.clear();
      return true;
    },
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => centre.lastResponse,
    clearLastNotificationResponse: () => void (centre.lastResponse = null),
  },
  ExpoNotificationsHandlerModule: {
    handleNotificationAsync: async (_id, behaviour) => void events.emit('handled', behaviour),
  },
  ExpoApplication: { applicationId: 'com.iriedo.app' },
  ExponentConstants: {
    executionEnvironment: 'bare',
    manifest: {
      scheme: 'iriedo',
      get extra() {
        return { eas: { projectId: centre.project } };
      },
    },
  },
};

for (const [name, methods] of Object.entries(MODULES)) {
  globalThis.expo.modules[name] = {
    __expo_module_name__: name,
    addListener,
    emit: (...event) => events.emit(...event),
    ...methods,
  };
}

// The preset poses as Expo Go, which has no push on Android.
delete jest.requireActual('expo-modules-core').NativeModulesProxy.ExpoGo;

AppState.addEventListener = (name, listener) => addListener(`appState:${name}`, listener);
