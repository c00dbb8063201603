import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountdownTile } from '@/components/home/CountdownTile';
import { RsvpTile } from '@/components/home/RsvpTile';
import { UpNext } from '@/components/home/UpNext';
import { TabScreen } from '@/components/shell/TabScreen';
import { WithWedding } from '@/components/shell/WithWedding';
import { Page } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function HomeRoute(): ReactNode {
  return (
    <TabScreen title={t('common.appName')} offlineMessage={t('shell.offlinePlanning')}>
      <WithWedding>
        {(wedding) => (
          <Page>
            <CountdownTile wedding={wedding} />
            <View className="flex-row gap-3">
              <RsvpTile />
            </View>
            <UpNext />
          </Page>
        )}
      </WithWedding>
    </TabScreen>
  );
}
