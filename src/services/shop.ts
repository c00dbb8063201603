import { supabase } from '@/lib/supabase';
import type { PageRequest } from '@/types/catalogue';
import type { Product, ProductCategory, ShopSettings } from '@/types/shop';
import { dataOf } from './api';
import { linkedRow } from './rows';

/** Newest first. A null category is all of them. */
export function fetchProducts(
  category: ProductCategory | null,
  { after, size }: PageRequest<Product>,
): Promise<Product[]> {
  let query = supabase().from('shop_products').select<'*', Product>();
  if (category) query = query.eq('category', category);
  if (after)
    query = query
      .lte('created_at', after.created_at)
      .or(`created_at.lt.${after.created_at},id.gt.${after.id}`);
  return dataOf(query.order('created_at', { ascending: false }).order('id').limit(size));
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
