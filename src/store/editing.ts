import { changedColumns, type Columns } from '@/domain/catalogueForms';
import { picturesIn } from '@/domain/postPictures';
import { Problem } from '@/domain/problem';
import { refreshEverything } from '@/lib/queryClient';
import { changeRecord, fetchRecord, insertRecord, removeRecord } from '@/services/editor';
import { releasePhotos } from '@/services/photos';
import type { EditorKind } from '@/types/editor';
import { requireOnline } from './connection';

async function write(work: () => Promise<void>): Promise<void> {
  requireOnline();
  await work();
  void refreshEverything();
}

/** Gives the function that saves one open form. `record` is what the form opened on, if anything. */
export function recordSaver(
  kind: EditorKind,
  id: string,
  record?: Columns,
): (edited: Columns) => Promise<void> {
  let opened = record;

  async function save(edited: Columns): Promise<void> {
    if (!opened) return insertRecord(kind, id, edited);
    const changes = changedColumns(opened, edited);
    if (Object.keys(changes).length === 0) return;
    // A new count of stock stands only if nothing was sold since the one that staff last saw.
    const match = 'stock' in changes ? { id, stock: opened.stock } : { id };
    if (await changeRecord(kind, match, changes)) return;

    const current = await fetchRecord(kind, id);
    if (!current) throw new Problem('record_missing');
    if (!('stock' in changes) || current.stock === opened.stock) throw new Problem('not_allowed');
    opened = { ...opened, stock: current.stock };
    throw new Problem(`stock_moved:${String(current.stock)}`);
  }

  return (edited) => write(() => save(edited));
}

export function setPublished(kind: EditorKind, id: string, published: boolean): Promise<void> {
  return recordSaver(kind, id, { published: !published })({ published });
}

export function deleteWithPhotos(kind: EditorKind, id: string): Promise<void> {
  return write(async () => {
    const deleted: { photo_urls?: string[]; cover_url?: string | null; body?: string } =
      (await removeRecord(kind, id)) ?? {};
    const { photo_urls = [], cover_url, body = '' } = deleted;
    void releasePhotos('catalogue', photo_urls.concat(cover_url ?? [], picturesIn(body)));
  });
}
