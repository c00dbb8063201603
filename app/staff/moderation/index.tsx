import type { ReactNode } from 'react';
import { ReviewQueue } from '@/components/moderation/ReviewQueue';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function ModerationRoute(): ReactNode {
  return (
    <Screen title={t('selling.moderation.title')}>
      <ReviewQueue />
    </Screen>
  );
}
