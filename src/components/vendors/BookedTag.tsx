import type { ReactNode } from 'react';
import { useHiredItem } from '@/hooks/budget/useBudget';
import { t } from '@/i18n';
import { Tag } from '../ui/Tag';

export function BookedTag({ vendorId }: { vendorId: string }): ReactNode {
  return useHiredItem(vendorId) && <Tag tint="accent" label={t('vendors.hire.booked')} />;
}
