import { supabase } from '@/lib/supabase';
import type { Product, ProductCategory, ShopSettings } from '@/types/shop';
import { dataOf, linkedRow } from './dataOf';
import { latestFirst, type PageRequest } from './paging';

/** A null category is all of them. */
export function fetchProducts(
  category: ProductCategory | null,
  page: PageRequest<Product>,
): Promise<Product[]> {
  let query = supabase().from('shop_products').select<'*', Product>();
  if (category) query = query.eq('category', category);
  return dataOf(latestFirst(query, 'created_at', page));
}

/** Leaves out any that are no longer sold. */
export function fetchProductsById(ids: string[]): Promise<Product[]> {
  return dataOf(supabase().from('shop_products').select<'*', Product>().in('id', ids));
}

export function fetchProduct(id: string): Promise<Product | null> {
  return linkedRow(
    supabase().from('shop_products').select<'*', Product>().eq('id', id).maybeSingle(),
  );
}

export function fetchShopSettings(): Promise<ShopSettings> {
  return dataOf(supabase().from('shop_settings').select().single());
}

export function storeShopSettings(settings: ShopSettings): Promise<ShopSettings> {
  return dataOf(supabase().from('shop_settings').update(settings).eq('id', true).select().single());
}
