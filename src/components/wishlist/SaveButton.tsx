import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useIsSaved } from '@/hooks/wishlist/useWishlist';
import { t } from '@/i18n';
import { attempt, offer } from '@/store/feedback';
import { gate } from '@/store/gate';
import { setVendorSaved } from '@/store/wishlist';
import type { VendorSummary } from '@/types/catalogue';
import { IconButton } from '../ui/IconButton';

async function remove(vendor: VendorSummary): Promise<void> {
  await setVendorSaved(vendor, false);
  if (await offer(t('wishlist.removed', { name: vendor.name }), t('common.undo')))
    await setVendorSaved(vendor, true);
}

export function SaveButton({ vendor }: { vendor: VendorSummary }): ReactNode {
  const saved = useIsSaved(vendor.id);
  return (
    <IconButton
      look="surface"
      icon={Heart}
      fill={saved ? 'heart' : undefined}
      label={t(saved ? 'wishlist.remove' : 'wishlist.save', { name: vendor.name })}
      onPress={() =>
        gate('account', () => attempt(saved ? remove(vendor) : setVendorSaved(vendor, true)))
      }
    />
  );
}
