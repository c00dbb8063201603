import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useVendorSearch } from '@/hooks/vendors/useVendors';
import { t } from '@/i18n';
import type { VendorSummary } from '@/types/catalogue';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FailureNotice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { categoryAndParish } from './labels';
import { Rating } from './Rating';
import { VendorPhoto } from './VendorPhoto';

interface Props {
  onPick: (vendor: VendorSummary) => void;
  onClose: () => void;
}

export function VendorPicker({ onPick, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const search = useVendorSearch({ typed });
  const { height } = useWindowDimensions();

  const results = (vendors: VendorSummary[]): ReactNode =>
    vendors.length === 0 ? (
      <EmptyState
        picture={SearchX}
        title={t('vendors.picker.none')}
        message={t(typed ? 'vendors.picker.tryOther' : 'vendors.picker.nonePublished')}
      />
    ) : (
      <>
        <RowGroup>
          {vendors.map((vendor) => (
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
          ))}
        </RowGroup>
        <FailureNotice error={search.isPaused ? 'offline' : search.error} />
        {search.hasMore && (
          <Button look="secondary" label={t('vendors.picker.more')} onPress={search.loadMore} />
        )}
      </>
    );

  return (
    <Sheet title={t('vendors.picker.title')} onClose={onClose}>
      <SearchField
        label={t('vendors.picker.search')}
        placeholder={t('vendors.picker.hint')}
        value={typed}
        onChange={setTyped}
      />
      {/* Always fills the sheet, so that the field stays put as results come and go. */}
      <View className="gap-3" style={{ minHeight: height * 0.62 }}>
        <QueryView query={search}>{results}</QueryView>
      </View>
    </Sheet>
  );
}
