import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useShopSettings } from '@/hooks/shop/useShop';
import { t } from '@/i18n';
import { saveListing } from '@/store/listings';
import { beginPayment } from '@/store/payment';
import { WithFetched } from '../shell/WithFetched';
import { Notice } from '../ui/Notice';
import { feeLabel } from './labels';
import { ListingForm } from './ListingForm';

export function NewListing({ sellerId }: { sellerId: string }): ReactNode {
  const [id] = useState(randomUUID);
  const navigation = useNavigation();
  return (
    <WithFetched query={useShopSettings()} screenTitle={t('selling.title')}>
      {({ listing_fee_jmd: feeJmd }) => (
        <ListingForm
          title={t('selling.title')}
          submitLabel={feeLabel(feeJmd)}
          sellerId={sellerId}
          below={
            <Notice
              tint="neutral"
              icon={ShieldCheck}
              message={t(`selling.terms.${feeJmd > 0 ? 'paid' : 'free'}`)}
            />
          }
          onSave={async (details) => {
            await saveListing(id, details);
            if (navigation.isFocused()) beginPayment({ purpose: 'listing', id, feeJmd }, 'replace');
          }}
        />
      )}
    </WithFetched>
  );
}
