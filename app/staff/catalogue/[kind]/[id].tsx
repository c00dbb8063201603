import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { isEditorKind } from '@/components/editor/kinds';
import { RecordEditor } from '@/components/editor/RecordEditor';
import { RecordForm } from '@/components/editor/RecordForm';

export default function CatalogueRecordRoute(): ReactNode {
  const { kind, id } = useLocalSearchParams<{ kind: string; id: string }>();
  if (!isEditorKind(kind)) return <Redirect href="/staff" />;
  return id === 'new' ? (
    <RecordForm key={kind} kind={kind} />
  ) : (
    <RecordEditor kind={kind} id={id} />
  );
}
