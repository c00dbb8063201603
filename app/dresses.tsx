import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Marketplace } from '@/components/dresses/Marketplace';
import { Button } from '@/components/ui/Button';
import { Screen, StickyBar } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import { gate } from '@/store/gate';

export default function DressesRoute(): ReactNode {
  const signedIn = useDevice((device) => device.identity !== null);
  return (
    <Screen title={t('dresses.title')}>
      <View className="flex-1 overflow-hidden">
        <Marketplace />
      </View>
      <StickyBar className="flex-row gap-3">
        {signedIn && (
          <Button
            look="secondary"
            label={t('selling.mine')}
            onPress={() => router.push('/listings')}
            className="flex-1"
          />
        )}
        <Button
          label={t('selling.title')}
          onPress={() => gate('account', () => router.push('/sell'))}
          className="flex-1"
        />
      </StickyBar>
    </Screen>
  );
}
