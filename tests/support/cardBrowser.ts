// The phone's side of expo-web-browser. iOS answers the call that opened the page. Android answers
// at once, and the app learns of the return from a link and from coming to the front.
import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { events } from './notificationCentre';

/** Each card page opened in this test. */
export const opened = [];
let endSession;

Linking.addEventListener = (name, listener) => {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
};

globalThis.expo.modules.ExpoWebBrowser = {
  openAuthSessionAsync: (url) => {
    opened.push(url);
    return new Promise((resolve) => (endSession = resolve));
  },
  openBrowserAsync: async (url) => {
    opened.push(url);
    events.emit('appState:change', 'background');
    return { type: 'opened' };
  },
};

beforeEach(() => {
  opened.length = 0;
});

export async function cardPageNumber(count) {
  await waitFor(() => expect(opened).toHaveLength(count));
  return opened.at(-1);
}

/** By the processor's redirect to `url`, or with none by the browser's own button. */
export function closeCardPage(url) {
  if (Platform.OS === 'ios') return endSession(url ? { type: 'success', url } : { type: 'cancel' });
  if (url) events.emit('url', { url });
  events.emit('appState:change', 'active');
}
