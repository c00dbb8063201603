import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { t } from '@/i18n';
import { CACHE_PREFIX } from '@/lib/userDisk';
import type { ComparedVendor } from '@/types/directory';
import { useDevice } from './device';
import { confirm } from './feedback';

export const MOST_COMPARED = 3;

/** Oldest first. It stays on the device, so a visitor can compare too. */
export const useCompare = create<{ vendors: ComparedVendor[] }>()(
  persist((): { vendors: ComparedVendor[] } => ({ vendors: [] }), {
    name: `${CACHE_PREFIX}:compare`,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function allBut(vendorId: string): ComparedVendor[] {
  return useCompare.getState().vendors.filter(({ id }) => id !== vendorId);
}

/** Asks before one too many takes the place of the oldest. */
export async function addToCompare(vendor: ComparedVendor): Promise<void> {
  const others = allBut(vendor.id);
  const displaced = others.at(-MOST_COMPARED);
  const agreed =
    !displaced ||
    (await confirm({
      title: t('vendors.compare.full.title', { oldest: displaced.name }),
      message: t('vendors.compare.full.message', { name: vendor.name, most: MOST_COMPARED }),
      confirmLabel: t('vendors.compare.full.confirm'),
    }));
  if (agreed) useCompare.setState({ vendors: [...others, vendor].slice(-MOST_COMPARED) });
}

export function removeFromCompare(vendorId: string): void {
  useCompare.setState({ vendors: allBut(vendorId) });
}

export function clearCompare(): void {
  useCompare.setState({ vendors: [] });
  useCompare.persist.clearStorage();
}

// Signing out leaves nothing for the next person to see.
useDevice.subscribe(({ identity }, before) => {
  if (before.identity && !identity) clearCompare();
});
