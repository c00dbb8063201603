import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import type { RealWedding } from '@/types/content';
import { Section } from '../ui/Section';
import { WeddingTile } from './WeddingTile';

export function LatestWedding({ weddings }: { weddings: RealWedding[] | undefined }): ReactNode {
  if (!weddings?.[0]) return null;
  return (
    <Section title={t('realWeddings.title')} onSeeAll={() => router.push('/real-weddings')}>
      <WeddingTile lead wedding={weddings[0]} />
    </Section>
  );
}
