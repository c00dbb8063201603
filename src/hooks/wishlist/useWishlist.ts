import { useMemo } from 'react';
import { usePlan } from '@/store/plan';
import type { WishlistItem } from '@/types/plan';
import { usePlanRows } from '../usePlanRows';

/** The saved vendors, latest first. */
export function useWishlist(): WishlistItem[] {
  const items = usePlanRows('wishlist_items');
  return useMemo(
    () =>
      items
        .filter(({ saved }) => saved)
        .sort((first, second) => Date.parse(second.added_at) - Date.parse(first.added_at)),
    [items],
  );
}

export function useIsSaved(vendorId: string): boolean {
  return usePlan(({ tables }) =>
    Object.values(tables.wishlist_items ?? {}).some(
      ({ vendor_id, saved }) => saved && vendor_id === vendorId,
    ),
  );
}
