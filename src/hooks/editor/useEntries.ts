import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Columns } from '@/domain/catalogueForms';
import { fetchEntries, fetchRecord } from '@/services/editor';
import type { EditorKind, Entry } from '@/types/editor';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useSettled } from '../useSettled';

export function useEntries<Kind extends EditorKind>(
  kind: Kind,
  typed: string,
  published?: boolean,
): PagedQuery<Entry<Kind>> {
  const filter = { typed: useSettled(typed.trim()), is_published: published };
  return usePagedQuery(['editor', kind, filter], (page) => fetchEntries(kind, filter, page));
}

export function useVendorEntries(ids: string[]): UseQueryResult<Entry<'vendors'>[]> {
  return useQuery({
    queryKey: ['editor', 'vendors', ids],
    queryFn: () => fetchEntries('vendors', { ids }, { size: ids.length, offset: 0 }),
    initialData: ids.length === 0 ? [] : undefined,
  });
}

/** Read afresh for each form, and never again while that form is open. */
export function useRecordToEdit(kind: EditorKind, id: string): UseQueryResult<Columns | null> {
  return useQuery({
    queryKey: ['editor', kind, id],
    queryFn: () => fetchRecord(kind, id),
    staleTime: 'static',
    gcTime: 0,
  });
}
