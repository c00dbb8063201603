import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** The picker hands over a copy, which goes once `read` is done with it. */
export async function withPickedFile<Result>(
  picked: DocumentPickerAsset,
  read: (file: Blob) => Promise<Result>,
): Promise<Result> {
  const copy = new File(picked.uri);
  try {
    return await read(copy);
  } finally {
    if (copy.uri.startsWith(Paths.cache.uri)) copy.delete();
  }
}

export async function shareCsv(name: string, csv: string): Promise<void> {
  const file = new File(sharedFolder(), `${name}.csv`);
  file.create({ intermediates: true, overwrite: true });
  file.write(csv);
  await shareAsync(file.uri, {
    dialogTitle: name,
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}

/** The app that takes a shared file may read it much later, so it stays until sign-out. */
export function forgetSharedFiles(): void {
  if (sharedFolder().exists) sharedFolder().delete();
}
