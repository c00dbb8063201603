import type { Columns } from '@/domain/catalogueForms';
import { supabase } from '@/lib/supabase';
import type { EditorKind, Entry, EntryFilter } from '@/types/editor';
import { dataOf, linkedRow } from './dataOf';
import type { PageRequest } from './paging';

const ALREADY_THERE = '23505';

export async function fetchEntries<Kind extends EditorKind>(
  kind: Kind,
  filter: EntryFilter,
  { size, after }: PageRequest<Entry<Kind>>,
): Promise<Entry<Kind>[]> {
  const entries = await dataOf(
    supabase().rpc('catalogue_entries', {
      kind: kind as EditorKind,
      ...filter,
      take: size,
      after: after ? { created_at: after.created_at, title: after.title, id: after.id } : null,
    }),
  );
  return entries as Entry<Kind>[];
}

export function fetchRecord(kind: EditorKind, id: string): Promise<Columns | null> {
  return linkedRow(supabase().from(kind).select().eq('id', id).maybeSingle());
}

// The client's types can't pair a table with its columns when the table is a variable.
export async function insertRecord(kind: EditorKind, id: string, columns: Columns): Promise<void> {
  const response = await supabase()
    .from(kind)
    .insert({ id, ...columns } as never);
  // An earlier try got through, and only its answer was lost.
  if (response.error?.code === ALREADY_THERE && (await changeRecord(kind, { id }, columns))) return;
  await dataOf(Promise.resolve(response));
}

/** Tells whether there was a record that still matched. */
export async function changeRecord(
  kind: EditorKind,
  match: Columns & { id: string },
  changes: Columns,
): Promise<boolean> {
  const changed = await dataOf(
    supabase()
      .from(kind)
      .update(changes as never)
      .match(match)
      .select('id'),
  );
  return changed.length > 0;
}

/** Gives what was deleted. */
export async function removeRecord(kind: EditorKind, id: string): Promise<Columns | undefined> {
  return (await dataOf(supabase().from(kind).delete().eq('id', id).select()))[0];
}
