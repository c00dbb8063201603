import { queryClient } from '@/lib/queryClient';
import { storeShopSettings } from '@/services/shop';
import type { ShopSettings } from '@/types/shop';
import { requireOnline } from './connection';

export const SHOP_SETTINGS = ['shop', 'settings'];

export async function saveShopSettings(settings: ShopSettings): Promise<void> {
  requireOnline();
  queryClient.setQueryData(SHOP_SETTINGS, await storeShopSettings(settings));
}
