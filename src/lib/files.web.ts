import type { DocumentPickerAsset } from 'expo-document-picker';

let downloadUrl = '';

export function withPickedFile<Result>(
  picked: DocumentPickerAsset,
  read: (file: Blob) => Promise<Result>,
): Promise<Result> {
  return read(picked.file as Blob);
}

export async function shareCsv(name: string, csv: string): Promise<void> {
  forgetSharedFiles();
  downloadUrl = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), {
    href: downloadUrl,
    download: `${name}.csv`,
  }).click();
}

export function forgetSharedFiles(): void {
  URL.revokeObjectURL(downloadUrl);
}
