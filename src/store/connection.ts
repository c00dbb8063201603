import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { isProblem, Problem } from '@/domain/problem';
import { queryClient } from '@/lib/queryClient';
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

/** Screens and uploads try again on reconnecting, so an outage must not pass unnoticed. */
export function suspectOutage(failure: unknown): void {
  if (isProblem(failure, 'unreachable', 'timeout', 'server')) recheckConnection();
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
  const stopQueries = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'error')
      suspectOutage(event.action.error);
  });
  return () => {
    stopNetInfo();
    stopQueries();
    appState.remove();
  };
}
