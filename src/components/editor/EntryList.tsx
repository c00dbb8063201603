import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { groupDigits } from '@/domain/money';
import { useEntries } from '@/hooks/editor/useEntries';
import { t } from '@/i18n';
import type { EditorKind, Entry } from '@/types/editor';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { PagedRows } from '../ui/PagedRows';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { Toolbar } from '../ui/Toolbar';
import { EntryMenu } from './EntryMenu';
import { EntryRow } from './EntryRow';
import { EDITORS } from './kinds';

const FILTERS = ['all', 'published', 'unpublished'] as const;

export function EntryList({ kind }: { kind: EditorKind }): ReactNode {
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [chosen, setChosen] = useState<Entry | null>(null);
  const query = useEntries(kind, typed, filter === 'all' ? undefined : filter === 'published');
  const total = query.data?.[0]?.total ?? 0;
  const words = `editor.kinds.${kind}` as const;
  const open = (id: string): void => router.push(`/staff/catalogue/${kind}/${id}`);

  const empty =
    typed || filter !== 'all' ? (
      <EmptyState
        picture={SearchX}
        title={t('editor.noMatches.title')}
        message={t(`editor.noMatches.${filter === 'all' ? 'search' : 'filter'}`)}
      />
    ) : (
      <EmptyState
        picture={EDITORS[kind].scene}
        title={t(`${words}.emptyTitle`)}
        message={t(`${words}.emptyMessage`)}
      >
        <Button icon={Plus} label={t(`${words}.add`)} onPress={() => open('new')} />
        {kind === 'vendors' && (
          <Button
            look="secondary"
            label={t('staff.tools.vendorImport.title')}
            onPress={() => router.push('/staff/vendor-import')}
          />
        )}
      </EmptyState>
    );

  return (
    <Screen
      title={t(`staff.tools.${kind}.title`)}
      right={
        <IconButton
          look="accent"
          icon={Plus}
          label={t(`${words}.new`)}
          onPress={() => open('new')}
        />
      }
    >
      <Toolbar className="gap-3">
        <SearchField label={t(`${words}.search`)} value={typed} onChange={setTyped} />
        <Segments
          label={t('editor.show')}
          options={FILTERS.map((value) => ({ value, label: t(`editor.status.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </Toolbar>
      <PagedRows
        query={query}
        header={
          <Text variant="label" role="status" className="pb-2">
            {t(`${words}.count`, { count: total, total: groupDigits(total) })}
          </Text>
        }
        renderRow={(item) => (
          <EntryRow kind={kind} entry={item} onPress={() => open(item.id)}>
            <IconButton
              look="bare"
              icon={Ellipsis}
              label={t('common.more', { label: item.title })}
              onPress={() => setChosen(item)}
            />
          </EntryRow>
        )}
        empty={empty}
      />
      {chosen && <EntryMenu kind={kind} entry={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
