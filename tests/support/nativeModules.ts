import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { addListener, answerAsExpo, centre } from './notificationCentre';

configure({ asyncUtilTimeout: 25_000 });

// Answers from a real network arrive when they will, not inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { randomUUID } = jest.requireActual('node:crypto');
  return { randomUUID: () => randomUUID() };
});
Object.assign(jest.requireActual('expo-localization/mocks/ExpoLocalization'), {
  addListener,
  getCalendars: () => [
    { timeZone: centre.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone },
  ],
});

globalThis.radio = { on: true };
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({
    type: globalThis.radio.on ? 'cellular' : 'none',
    isConnected: globalThis.radio.on,
    details: {},
  }),
});

Object.assign(globalThis, globalThis.nodeNetworking, {
  fetch: async (url, options) => {
    if (!globalThis.radio.on) throw new TypeError('Network request failed');
    if (String(url).startsWith('https://exp.host/')) return answerAsExpo(options);
    // Loading the app blocks Node for so long that the server drops any connection kept open.
    const headers = new Headers(options?.headers);
    headers.set('Connection', 'close');
    return globalThis.nodeNetworking.fetch(url, { ...options, headers });
  },
});
globalThis.WebSocket ??= jest.requireActual('ws');
