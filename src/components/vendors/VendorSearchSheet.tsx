import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FailureNotice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

interface Props<Vendor> {
  typed: string;
  onType: (typed: string) => void;
  search: PagedQuery<Vendor>;
  renderRow: (vendor: Vendor) => ReactNode;
  /** Said when there are no vendors to search. */
  noneMessage: string;
  onClose: () => void;
}

export function VendorSearchSheet<Vendor>({
  typed,
  onType,
  search,
  renderRow,
  noneMessage,
  onClose,
}: Props<Vendor>): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Sheet title={t('vendors.picker.title')} onClose={onClose}>
      <SearchField
        label={t('vendors.picker.search')}
        placeholder={t('vendors.picker.hint')}
        value={typed}
        onChange={onType}
      />
      {/* Always fills the sheet, so that the field stays put as results come and go. */}
      <View className="gap-3" style={{ minHeight: height * 0.7 }}>
        <QueryView query={search}>
          {(vendors) =>
            vendors.length === 0 && !search.hasMore ? (
              <EmptyState
                picture={SearchX}
                title={t('vendors.picker.none')}
                message={typed ? t('vendors.picker.tryOther') : noneMessage}
              />
            ) : (
              <>
                <RowGroup>{vendors.map(renderRow)}</RowGroup>
                <FailureNotice error={search.isPaused ? 'offline' : search.error} />
                {search.hasMore && (
                  <Button
                    look="secondary"
                    label={t('vendors.picker.more')}
                    onPress={search.loadMore}
                  />
                )}
              </>
            )
          }
        </QueryView>
      </View>
    </Sheet>
  );
}
