import type { ReactNode } from 'react';
import { useProfile } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import type { ListingStatus, TrackedListing } from '@/types/dresses';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import type { Tint } from '../ui/tints';

const STATUS_TINTS: Record<ListingStatus, Tint> = {
  awaitingFee: 'warning',
  pendingReview: 'warning',
  live: 'accent',
  sold: 'neutral',
  rejected: 'danger',
  removed: 'danger',
};

export function StatusTag({ status }: { status: ListingStatus }): ReactNode {
  return <Tag tint={STATUS_TINTS[status]} label={t(`selling.statuses.${status}.label`)} />;
}

/** What comes next for a listing, which is nothing while its seller is stopped. */
export function useNextStep(status: ListingStatus): string {
  const isHeldUp = useProfile()?.suspended && status !== 'sold' && status !== 'removed';
  return t(isHeldUp ? 'selling.stopped' : `selling.statuses.${status}.message`);
}

export function RejectionReason({ listing }: { listing: TrackedListing }): ReactNode {
  const { status, rejection_reason: reason } = listing;
  return status === 'rejected' && !!reason && <Notice message={t('selling.reason', { reason })} />;
}
