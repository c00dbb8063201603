import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useShopSettings } from '@/hooks/shop/useShop';
import { t } from '@/i18n';
import { saveListing } from '@/store/listings';
import { beginPayment } from '@/store/payment';
import { Notice } from '../ui/Notice';
import { QueryPage } from '../ui/QueryPage';
import { Screen } from '../ui/Screen';
import { feeLabel } from './labels';
import { ListingForm } from './ListingForm';

export function NewListing({ sellerId }: { sellerId: string }): ReactNode {
  const [id] = useState(randomUUID);
  const navigation = useNavigation();
  const settings = useShopSettings();
  if (!settings.data)
    return (
      <Screen title={t('selling.title')}>
        <QueryPage query={settings} />
      </Screen>
    );

  const feeJmd = settings.data.listing_fee_jmd;
  return (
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
  );
}
