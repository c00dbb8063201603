import { useState, type ReactNode } from 'react';
import { useVendorSearch } from '@/hooks/vendors/useVendors';
import { t } from '@/i18n';
import type { VendorSummary } from '@/types/catalogue';
import { Row } from '../ui/Row';
import { categoryAndParish } from './labels';
import { Rating } from './Rating';
import { VendorPhoto } from './VendorPhoto';
import { VendorSearchSheet } from './VendorSearchSheet';

interface Props {
  onPick: (vendor: VendorSummary) => void;
  onClose: () => void;
}

export function VendorPicker({ onPick, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const search = useVendorSearch({ typed });
  return (
    <VendorSearchSheet
      typed={typed}
      onType={setTyped}
      search={search}
      noneMessage={t('vendors.picker.nonePublished')}
      onClose={onClose}
      renderRow={(vendor) => (
        <Row
          key={vendor.id}
          title={vendor.name}
          caption={categoryAndParish(vendor)}
          leading={<VendorPhoto vendor={vendor} className="h-12 w-12 rounded-xl" />}
          trailing={<Rating vendor={vendor} />}
          onPress={() => {
            onClose();
            onPick(vendor);
          }}
        />
      )}
    />
  );
}
