import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useRecordToEdit } from '@/hooks/editor/useEntries';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import type { EditorKind } from '@/types/editor';
import { WithFetched } from '../shell/WithFetched';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { RecordForm } from './RecordForm';

export function RecordEditor({ kind, id }: { kind: EditorKind; id: string }): ReactNode {
  const query = useRecordToEdit(kind, id);
  const gone = (
    <EmptyState picture={Trash} title={t('editor.gone.title')} message={t('editor.gone.message')}>
      <Button label={t('editor.gone.action')} onPress={() => goBack(`/staff/catalogue/${kind}`)} />
    </EmptyState>
  );
  return (
    <WithFetched query={query} screenTitle={t(`editor.kinds.${kind}.edit`)} gone={gone}>
      {(record) => <RecordForm key={id} kind={kind} record={record} />}
    </WithFetched>
  );
}
