import { getDocumentAsync } from 'expo-document-picker';
import { decodeList, requireSize } from '@/domain/lists/csv';
import { guestsAsCsv } from '@/domain/lists/guestExport';
import type { ListedGuest } from '@/domain/lists/guestList';
import { Problem } from '@/domain/problem';
import { t } from '@/i18n';
import { shareCsv, withPickedFile } from '@/lib/files';
import type { Guest, Wedding } from '@/types/plan';
import { createRecords, updateRecords } from './plan';

/** The text of the file that the user picks, or null if they pick none. */
export async function pickList(maxMegabytes: number): Promise<string | null> {
  try {
    // Phones give CSV files many different types, so filtering by type would hide some.
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!picked) return null;
    return await withPickedFile(picked, async (file) => {
      requireSize(file.size, maxMegabytes);
      return decodeList(await file.arrayBuffer());
    });
  } catch (cause) {
    throw cause instanceof Problem ? cause : new Problem('list_unopened', { cause });
  }
}

export async function addListedGuests(guests: ListedGuest[]): Promise<void> {
  const ids = await createRecords('guest', guests);
  const answers = ids.flatMap((id, index): [string, ListedGuest][] => {
    const guest = guests[index];
    return guest && (guest.attending !== null || guest.dietary) ? [[id, guest]] : [];
  });
  if (answers.length > 0) await updateRecords('answer', Object.fromEntries(answers));
}

export async function exportGuests(guests: Guest[], { partner_names }: Wedding): Promise<void> {
  const [partnerA = '', partnerB = ''] = partner_names;
  const csv = guestsAsCsv(guests, {
    heading: (field) => t(`lists.fields.${field}`),
    side: (side) => ({ partnerA, partnerB, shared: t('guests.shared') })[side],
    status: (status) => t(`guests.statuses.${status}`),
  });
  await shareCsv(t('lists.guests.exportTitle'), csv).catch((cause: unknown) => {
    throw new Problem('list_unshared', { cause });
  });
}
