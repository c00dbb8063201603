import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { AccountRows } from '@/components/profile/AccountRows';
import { AppearanceChoice } from '@/components/profile/AppearanceChoice';
import { NotificationRows } from '@/components/profile/NotificationRows';
import { PrivacyRows } from '@/components/profile/PrivacyRows';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { ShoppingRows } from '@/components/profile/ShoppingRows';
import { StaffRows } from '@/components/profile/StaffRows';
import { WeddingRows } from '@/components/profile/WeddingRows';
import { TabScreen } from '@/components/shell/TabScreen';
import { Page } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';

export default function ProfileRoute(): ReactNode {
  const signedIn = useDevice((device) => device.identity !== null);
  const role = useProfile()?.role;
  return (
    <TabScreen title={t('shell.tabs.profile')}>
      <Page>
        <ProfileHeader />
        {role === 'couple' && <WeddingRows />}
        {role === 'couple' && <ShoppingRows />}
        {role === 'staff' && <StaffRows />}
        {signedIn && <NotificationRows />}
        <AppearanceChoice />
        <PrivacyRows />
        {signedIn && <AccountRows />}
        <Text variant="caption" className="py-2 text-center">
          {t('profile.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Page>
    </TabScreen>
  );
}
