import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryList } from '@/components/editor/EntryList';
import { isEditorKind } from '@/components/editor/kinds';

export default function CatalogueListRoute(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  return isEditorKind(kind) ? <EntryList key={kind} kind={kind} /> : <Redirect href="/staff" />;
}
