import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShopSettings } from '@/hooks/shop/useShop';
import { t } from '@/i18n';
import { attempt, confirm, toast } from '@/store/feedback';
import { deleteListing, sellListing } from '@/store/listings';
import { beginPayment } from '@/store/payment';
import type { TrackedListing } from '@/types/dresses';
import { Button, type ButtonProps } from '../ui/Button';
import { feeLabel } from './labels';

const IN_A_ROW = 'min-h-11 grow px-4';

export function leaveForMyListings(): void {
  router.dismissTo('/listings');
}

function PayButton({ id }: { id: string }): ReactNode {
  const { data, isFetching, refetch } = useShopSettings();
  if (!data)
    return (
      <Button
        label={t('selling.checkFee')}
        busy={isFetching}
        onPress={() => void refetch()}
        className="w-full"
      />
    );
  const feeJmd = data.listing_fee_jmd;
  return (
    <Button
      label={feeLabel(feeJmd)}
      onPress={() => beginPayment({ purpose: 'listing', id, feeJmd })}
      className="w-full"
    />
  );
}

interface EndingProps extends Pick<ButtonProps, 'label' | 'look'> {
  ending: 'sold' | 'delete';
  title: string;
  end: () => Promise<void>;
}

/** Neither ending can be undone, so each asks first. */
function EndingButton({ ending, title, end, ...button }: EndingProps): ReactNode {
  const { mutateAsync, isPending } = useMutation({ mutationFn: end });
  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t(`selling.${ending}.title`, { title }),
      message: t(`selling.${ending}.message`),
      confirmLabel: t(`selling.${ending}.confirm`),
      destructive: ending === 'delete',
    });
    if (!sure) return;
    await mutateAsync();
    toast(t(`selling.${ending}.done`));
  }
  return (
    <Button {...button} busy={isPending} onPress={() => attempt(ask())} className={IN_A_ROW} />
  );
}

/** Whatever a seller can do with a listing as it stands. */
export function SellerActions({
  listing,
  onDeleted,
}: {
  listing: TrackedListing;
  onDeleted?: () => void;
}): ReactNode {
  const { id, title, status } = listing;
  return (
    <View key={id} className="w-full flex-row flex-wrap gap-2">
      {status === 'awaitingFee' && <PayButton id={id} />}
      {(status === 'live' || status === 'pendingReview') && (
        <EndingButton
          ending="sold"
          look={status === 'live' ? 'primary' : 'secondary'}
          label={t('selling.sold.action')}
          title={title}
          end={() => sellListing(listing)}
        />
      )}
      {status !== 'sold' && status !== 'removed' && (
        <Button
          look={status === 'rejected' ? 'primary' : 'secondary'}
          label={t('common.edit')}
          onPress={() => router.navigate(`/listing/${id}/edit`)}
          className={IN_A_ROW}
        />
      )}
      <EndingButton
        ending="delete"
        look="danger"
        label={t('common.delete')}
        title={title}
        end={() => deleteListing(listing, onDeleted)}
      />
    </View>
  );
}
