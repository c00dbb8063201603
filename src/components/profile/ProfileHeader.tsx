import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import { SignInInvitation } from '../shell/SignInInvitation';
import { Avatar } from '../ui/Avatar';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export function ProfileHeader(): ReactNode {
  const identity = useDevice((device) => device.identity);
  const profile = useProfile();
  if (!identity) return <SignInInvitation />;
  return (
    <View className="items-center gap-1 py-2">
      <Avatar name={profile?.display_name ?? identity.email} tint="accent" size={80} />
      {!!profile?.display_name && (
        <Text variant="heading" level={2} className="mt-1 max-w-full text-center">
          {profile.display_name}
        </Text>
      )}
      <Text tone="muted" className="max-w-full text-center">
        {identity.email}
      </Text>
      {profile?.role === 'staff' && <Tag tint="warning" label={t('profile.staff')} />}
    </View>
  );
}
