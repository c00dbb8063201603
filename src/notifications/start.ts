import { SWITCHES } from '@/domain/push';
import { useAttention } from '@/store/attention';
import { useClock } from '@/store/clock';
import { useConnection } from '@/store/connection';
import { useDevice } from '@/store/device';
import { attempt } from '@/store/feedback';
import { slowHeartbeatWhile } from '@/store/heartbeat';
import { planRows, usePlan } from '@/store/plan';
import { adapter } from './adapter';
import { announceArrival, dismissBanner } from './banner';
import { refreshPermission } from './permission';
import { forgetToken, isRegistered, reconcileRegistration } from './registration';
import { reconcileReminders } from './reminders';
import { usePermission } from './state';
import { handleTap } from './taps';
import { tidyTray } from './tray';

const RETRY_AFTER_MS = 60_000;

let running = false;
let retry: ReturnType<typeof setTimeout> | undefined;

/** Nobody is waiting on this work, so a failure is not shown: it is tried again. */
function inBackground(work: Promise<unknown>): void {
  work.catch(() => {
    clearTimeout(retry);
    if (running) retry = setTimeout(reconcileAll, RETRY_AFTER_MS);
  });
}

/** Brings the token, the reminders and the tray into line with how things stand now. */
function reconcileAll(): void {
  inBackground(
    refreshPermission().then(() =>
      Promise.all([reconcileRegistration(), reconcileReminders(), tidyTray()]),
    ),
  );
}

/** For whenever the server has said what is unread. */
export function reflectUnread(count: number): void {
  inBackground(Promise.all([adapter.setBadge(count), tidyTray()]));
}

function isEverythingPushed(): boolean {
  const [profile] = planRows('users');
  return (
    isRegistered() &&
    !!profile?.push_enabled &&
    SWITCHES.every((kind) => kind === 'task' || profile[`notify_${kind}`])
  );
}

/** Call once the stored identity is open and the router is up. Gives the function that stops it. */
export function startNotifications(): () => void {
  running = true;
  inBackground(adapter.prepare());
  slowHeartbeatWhile(isEverythingPushed);

  const stops = [
    adapter.listen({
      onArrival: announceArrival,
      onTap: (tap) => attempt(handleTap(tap)),
      onTokenChange: () => {
        forgetToken();
        reconcileAll();
      },
    }),
    useDevice.subscribe((now, before) => {
      if (now.identity?.id === before.identity?.id) return;
      dismissBanner();
      reconcileAll();
    }),
    useConnection.subscribe((now, before) => {
      if ((now.online && !before.online) || (now.foreground && !before.foreground)) reconcileAll();
    }),
    usePlan.subscribe(({ tables }, before) => {
      const changed = (['tasks', 'weddings', 'users'] as const).some(
        (name) => tables[name] !== before.tables[name],
      );
      if (changed) inBackground(Promise.all([reconcileReminders(), tidyTray()]));
    }),
    usePermission.subscribe((now, before) => {
      if (before.permission && now.permission !== before.permission) reconcileAll();
    }),
    useClock.subscribe(reconcileAll),
    useAttention.subscribe(({ readingThread }) => readingThread && inBackground(tidyTray())),
    forgetToken,
    dismissBanner,
  ];
  reconcileAll();
  return () => {
    running = false;
    clearTimeout(retry);
    stops.forEach((stop) => stop());
  };
}
