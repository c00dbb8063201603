import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useLeave } from '@/hooks/useLeave';
import { t } from '@/i18n';
import { toast } from '@/store/feedback';
import { saveListing } from '@/store/listings';
import type { Listing } from '@/types/dresses';
import { Notice } from '../ui/Notice';
import { ListingForm } from './ListingForm';
import { RejectionReason } from './StatusParts';

export function EditListing({
  listing,
  sellerId,
}: {
  listing: Listing;
  sellerId: string;
}): ReactNode {
  const leave = useLeave(`/listing/${listing.id}`);
  return (
    <ListingForm
      title={t('selling.editTitle')}
      submitLabel={listing.status === 'rejected' ? t('selling.sendForReview') : undefined}
      sellerId={sellerId}
      listing={listing}
      above={
        listing.status === 'live' ? (
          <Notice tint="neutral" icon={Info} message={t('selling.terms.live')} />
        ) : (
          <RejectionReason listing={listing} />
        )
      }
      onSave={async (details) => {
        const status = await saveListing(listing.id, details);
        leave();
        toast(t(status === 'pendingReview' ? 'selling.sent' : 'selling.saved'));
      }}
    />
  );
}
