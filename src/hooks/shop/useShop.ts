import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { keptOffline, queryClient } from '@/lib/queryClient';
import { fetchProduct, fetchProducts, fetchShopSettings } from '@/services/shop';
import { refreshCart } from '@/store/cart';
import { recheckConnection, useConnection } from '@/store/connection';
import { SHOP_SETTINGS } from '@/store/shopSettings';
import type { Product, ProductCategory, ShopSettings } from '@/types/shop';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

const GRIDS = ['shop', 'grid'];

export function useProducts(category: ProductCategory | null): PagedQuery<Product> {
  return usePagedQuery<Product>([...GRIDS, category], (page) => fetchProducts(category, page));
}

/** Shows the grid's copy at once. Null when the product isn't for sale. */
export function useProduct(id: string): UseQueryResult<Product | null> {
  return useQuery({
    queryKey: ['shop', 'one', id],
    queryFn: () => fetchProduct(id),
    staleTime: 0,
    placeholderData: () =>
      queryClient
        .getQueriesData<InfiniteData<Product[]>>({ queryKey: GRIDS })
        .flatMap(([, grid]) => grid?.pages.flat() ?? [])
        .find((product) => product.id === id),
  });
}

export function useShopSettings(): UseQueryResult<ShopSettings> {
  return useQuery({ queryKey: SHOP_SETTINGS, queryFn: fetchShopSettings, ...keptOffline });
}

/** Never a kept copy, as saving one would undo a colleague's change. */
export function useSettingsToEdit(): UseQueryResult<ShopSettings> {
  return useQuery({
    queryKey: [...SHOP_SETTINGS, 'toEdit'],
    queryFn: fetchShopSettings,
    gcTime: 0,
  });
}

/** Checks the cart against the shop whenever its screen comes to the front. */
export function useFreshCart(): void {
  const active = useConnection(({ online, foreground }) => online && foreground);
  useFocusEffect(
    useCallback(() => {
      // Checkout asks again, so a failure here costs nothing.
      if (active) refreshCart().catch(recheckConnection);
    }, [active]),
  );
}
