import { formatMoney, groupDigits } from '@/domain/money';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import type { Vendor, VendorCategory, VendorSummary } from '@/types/catalogue';
import { Constants } from '@/types/database';
import type { Scene } from '../ui/Art';

/** What stands in for a vendor's photo. */
export const CATEGORY_SCENES: Record<VendorCategory, Scene> = {
  venue: 'house',
  catering: 'cake',
  music: 'music',
  cake: 'cake',
  decor: 'bouquet',
  makeup: 'dress',
  planner: 'beach',
  minister: 'beach',
  florist: 'bouquet',
  photographer: 'beach',
  other: 'bouquet',
};

export const VENDOR_CATEGORIES = Constants.public.Enums.vendor_category;

export function isVendorCategory(name: unknown): name is VendorCategory {
  return VENDOR_CATEGORIES.some((category) => category === name);
}

export function categoryAndParish({ category, parish }: VendorSummary): string {
  return dotted(t(`vendors.categories.${category}`), parish);
}

export function priceRange({
  price_min_jmd: min,
  price_max_jmd: max,
}: Pick<Vendor, 'price_min_jmd' | 'price_max_jmd'>): string {
  if (min === null)
    return max === null
      ? t('vendors.price.ask')
      : t('vendors.price.upTo', { amount: formatMoney(max) });
  if (max === null) return t('vendors.price.from', { amount: formatMoney(min) });
  return min === max ? formatMoney(min) : `${formatMoney(min)}–${groupDigits(max)}`;
}
