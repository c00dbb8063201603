import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { Problem } from '@/domain/problem';
import { settings } from '@/lib/settings';

export const useConnection = create(() => ({ online: true, foreground: true }));

/** For actions that cannot wait in an outbox. */
export function requireOnline(): void {
  if (!useConnection.getState().online) throw new Problem('offline');
}

/** After a failed request, so that the offline banner need not wait for the next routine check. */
export function recheckConnection(): void {
  void NetInfo.refresh();
}

/** Gives the function that stops watching. */
export function watchConnection(): () => void {
  // Signal with no data left is offline too, so "online" means that our own server answers.
  NetInfo.configure({
    reachabilityUrl: `${settings.supabaseUrl}/auth/v1/health`,
    reachabilityMethod: 'GET',
    reachabilityHeaders: { apikey: settings.supabaseKey },
    reachabilityTest: (response) => Promise.resolve(response.status < 500),
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online =
      isConnected !== false && (isInternetReachable ?? useConnection.getState().online);
    useConnection.setState({ online });
    onlineManager.setOnline(online);
  });
  const appState = AppState.addEventListener('change', (state) => {
    const foreground = state !== 'background';
    useConnection.setState({ foreground });
    focusManager.setFocused(foreground);
  });
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
