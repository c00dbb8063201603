import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WeddingDetail, WeddingGone } from '@/components/realWeddings/WeddingDetail';
import { WithFetched } from '@/components/shell/WithFetched';
import { useRealWedding } from '@/hooks/realWeddings/useRealWeddings';
import { t } from '@/i18n';

export default function RealWeddingRoute(): ReactNode {
  const query = useRealWedding(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithFetched query={query} screenTitle={t('realWeddings.detailTitle')} gone={<WeddingGone />}>
      {(wedding) => <WeddingDetail wedding={wedding} />}
    </WithFetched>
  );
}
