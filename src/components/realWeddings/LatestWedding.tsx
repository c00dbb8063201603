import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRealWeddings } from '@/hooks/realWeddings/useRealWeddings';
import { t } from '@/i18n';
import { Section } from '../ui/Section';
import { WeddingTile } from './WeddingTile';

export function LatestWedding(): ReactNode {
  const latest = useRealWeddings().data?.[0];
  if (!latest) return null;
  return (
    <Section title={t('realWeddings.title')} onSeeAll={() => router.push('/real-weddings')}>
      <WeddingTile lead wedding={latest} />
    </Section>
  );
}
