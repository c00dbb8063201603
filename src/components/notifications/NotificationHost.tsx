import { useEffect, type ReactNode } from 'react';
import { useAsking } from '@/hooks/notifications/useAsking';
import { useInboxWatch } from '@/hooks/notifications/useInboxWatch';
import { useBanner } from '@/notifications/banner';
import { startNotifications } from '@/notifications/start';
import { useDevice } from '@/store/device';
import { InAppBanner } from './InAppBanner';

function ForUser(): ReactNode {
  useInboxWatch();
  useAsking();
  const { banner } = useBanner();
  return banner && <InAppBanner key={banner.payload.eventId} {...banner} />;
}

/** Runs notifications for as long as the app is up. Goes after the navigator, and draws over it. */
export function NotificationHost(): ReactNode {
  const userId = useDevice((device) => device.identity?.id);
  useEffect(() => startNotifications(), []);
  return userId ? <ForUser key={userId} /> : null;
}
