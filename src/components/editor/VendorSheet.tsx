import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useEntries } from '@/hooks/editor/useEntries';
import { t } from '@/i18n';
import type { Entry } from '@/types/editor';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FailureNotice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { EntryRow } from './EntryRow';
import { NoMatches } from './NoMatches';

interface Props {
  /** Vendors that are left out, being chosen already. */
  except: string[];
  onPick: (vendor: Entry<'vendors'>) => void;
  onClose: () => void;
}

/** Chooses among all vendors, published or not. */
export function VendorSheet({ except, onPick, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const query = useEntries('vendors', typed);
  const offered = query.data?.filter(({ id }) => !except.includes(id));
  // Tall enough that the search field stays put as results come and go.
  const minHeight = useWindowDimensions().height * 0.62;
  return (
    <Sheet title={t('editor.vendors.choose')} onClose={onClose}>
      <SearchField label={t('editor.kinds.vendors.search')} value={typed} onChange={setTyped} />
      <View className="gap-3" style={{ minHeight }}>
        <QueryView query={{ ...query, data: offered }}>
          {(vendors) => (
            <>
              {vendors.length === 0 ? (
                <NoMatches message={t(typed ? 'editor.noMatches.search' : 'editor.vendors.none')} />
              ) : (
                <RowGroup>
                  {vendors.map((vendor) => (
                    <EntryRow
                      key={vendor.id}
                      kind="vendors"
                      entry={vendor}
                      onPress={() => onPick(vendor)}
                    />
                  ))}
                </RowGroup>
              )}
              <FailureNotice error={query.isPaused ? 'offline' : query.error} />
              {query.hasMore && (
                <Button
                  look="secondary"
                  label={t('editor.vendors.more')}
                  onPress={query.loadMore}
                />
              )}
            </>
          )}
        </QueryView>
      </View>
    </Sheet>
  );
}
