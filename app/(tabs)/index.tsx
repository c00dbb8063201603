import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FeaturedDeals } from '@/components/deals/FeaturedDeals';
import { BudgetTile } from '@/components/home/BudgetTile';
import { CountdownTile } from '@/components/home/CountdownTile';
import { HomeWithoutWedding } from '@/components/home/HomeWithoutWedding';
import { RsvpTile } from '@/components/home/RsvpTile';
import { SellDressSuggestion } from '@/components/home/SellDressSuggestion';
import { UpNext } from '@/components/home/UpNext';
import { TabScreen } from '@/components/shell/TabScreen';
import { Page } from '@/components/ui/Screen';
import { useWedding } from '@/hooks/usePlanRows';
import { t } from '@/i18n';

const TOPICS = ['deals', 'real_weddings', 'posts'];

export default function HomeRoute(): ReactNode {
  const wedding = useWedding();
  return (
    <TabScreen
      topics={TOPICS}
      title={t('common.appName')}
      offlineMessage={wedding && t('shell.offlinePlanning')}
    >
      {wedding ? (
        <Page>
          <CountdownTile wedding={wedding} />
          <SellDressSuggestion wedding={wedding} />
          <View className="flex-row gap-3">
            <RsvpTile />
            <BudgetTile />
          </View>
          <UpNext />
          <FeaturedDeals />
        </Page>
      ) : (
        <HomeWithoutWedding />
      )}
    </TabScreen>
  );
}
