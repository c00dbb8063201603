import { Linking } from 'react-native';
import { adapter } from './adapter';
import { usePermission, usePushMemory } from './state';
import type { Permission } from './types';

/** The user can change it in the system's Settings at any time. */
export async function refreshPermission(): Promise<Permission> {
  const permission = await adapter.readPermission();
  usePermission.setState({ permission });
  return permission;
}

/** Shows the system's prompt, if it still may be shown. */
export async function askPermission(): Promise<Permission> {
  const before = await refreshPermission();
  if (before !== 'askable') return before;
  usePushMemory.setState({ asked: true });
  const permission = await adapter.askPermission();
  usePermission.setState({ permission });
  return permission;
}

/** Once the system has blocked them, only its Settings can. */
export async function turnOnNotifications(): Promise<void> {
  if (usePermission.getState().permission === 'blocked') await Linking.openSettings();
  else await askPermission();
}
