import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { countdown } from '@/domain/wedding';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import type { Wedding } from '@/types/plan';
import { Art } from '../ui/Art';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function SellDressSuggestion({ wedding }: { wedding: Wedding }): ReactNode {
  const { state } = countdown(wedding.date, useToday());
  if (state !== 'married') return null;
  return (
    <Card>
      <Row
        leading={<Art scene="dress" className="h-14 w-14 rounded-xl" />}
        title={t('home.sell.title')}
        caption={t('home.sell.caption')}
        onPress={() => router.push('/sell')}
      />
    </Card>
  );
}
