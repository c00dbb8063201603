import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { t } from '@/i18n';
import type { ComparedVendor } from '@/types/directory';
import { confirm } from './feedback';
import { keptOnDevice } from './keptOnDevice';

interface Compare {
  vendors: ComparedVendor[];
}

export const MOST_COMPARED = 3;
const STORED = z.object({
  vendors: z
    .object({ id: z.string(), photo_urls: z.string().array(), avg_rating: z.number() })
    .array(),
});

/** Oldest first. It stays on the device, so a visitor can compare too. */
export const useCompare = create<Compare>()(
  persist((): Compare => ({ vendors: [] }), {
    ...keptOnDevice<Compare>('compare', STORED),
    skipHydration: false,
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

export async function clearCompare(): Promise<void> {
  // A first read that is still on its way would bring them back.
  await useCompare.persist.rehydrate();
  useCompare.setState({ vendors: [] });
  useCompare.persist.clearStorage();
}
