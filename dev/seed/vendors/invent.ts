import { createHash } from 'node:crypto';
import { PARISHES } from '@/domain/parishes';
import { fold } from '@/domain/text';
import type { Vendor, VendorCategory } from '@/types/catalogue';
import type { Chance } from './chance';
import { NAMED_VENDORS } from './named';
import { TRADES } from './trades';
import { CLOSINGS, SLOTS, TOWNS } from './words';

export type InventedVendor = Omit<
  Vendor,
  'photo_urls' | 'avg_rating' | 'review_count' | 'published' | 'created_at'
>;
type Facts = readonly [string, VendorCategory, string, string, number, number, string];

export const CATEGORIES = Object.keys(TRADES) as VendorCategory[];
/** The capital and the resort coast have the most. */
const WEIGHTED_PARISHES = [...PARISHES, 'St Andrew', 'St Ann', 'St James', 'Westmoreland'] as const;

function fill(template: string, town: string, { pick }: Chance): string {
  return template.replace(/\{(\w+)\}/g, (_, slot: string) => pick(SLOTS[slot] ?? [town]));
}

function inventFacts(
  category: VendorCategory,
  parish: keyof typeof TOWNS,
  taken: Set<string>,
  chance: Chance,
): Facts {
  const {
    names,
    offers,
    details,
    prices: [least, most],
  } = TRADES[category];
  const town = chance.pick(TOWNS[parish]);
  let name = '';
  for (let tries = 0; !name || taken.has(name); tries++)
    name = fill(`${tries > 8 ? '{family} ' : ''}${chance.pick(names)}`, town, chance);
  taken.add(name);

  const step = most > 200 ? 10 : 1;
  const from = least + step * chance.between(0, (most - least) / step / 3);
  const to = from + step * chance.between(5, (most - from) / step);
  const description = [offers, details, CLOSINGS].map(chance.pick).join(' ');
  return [name, category, town, parish, from, to, fill(description, town, chance)];
}

function vendorFrom(
  [name, category, town, parish, from, to, description]: Facts,
  has: (share: number) => boolean,
  index: number,
): InventedVendor {
  const handle = fold(name).replace(/\W/g, '');
  const phone = `+187655501${String(index % 100).padStart(2, '0')}`;
  const priced = has(0.95);
  return {
    // Ties are ordered by id, so a fixed one keeps every list the same from one start to the next.
    id: createHash('md5')
      .update(name)
      .digest('hex')
      .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
    name,
    category,
    town,
    parish,
    description,
    price_min_jmd: priced ? from * 1000 : null,
    price_max_jmd: priced && has(0.9) ? to * 1000 : null,
    phone,
    whatsapp: has(0.85) ? phone : null,
    email: index % 2 ? `${handle}@example.com` : null,
    website: has(0.5) ? `https://example.com/${handle}` : null,
    // Any handle might be a real person's.
    instagram: null,
  };
}

/** Fictional vendors with names of their own: the named ones, then every category in every parish. */
export function inventVendors(count: number, chance: Chance): InventedVendor[] {
  const taken = new Set<string>(NAMED_VENDORS.map(([name]) => name));
  const facts: Facts[] = [
    ...NAMED_VENDORS,
    ...PARISHES.flatMap((parish) =>
      CATEGORIES.map((category) => inventFacts(category, parish, taken, chance)),
    ),
  ];
  while (facts.length < count)
    facts.push(inventFacts(chance.pick(CATEGORIES), chance.pick(WEIGHTED_PARISHES), taken, chance));
  return facts.map((each, index) =>
    vendorFrom(each, (share) => index < NAMED_VENDORS.length || chance.next() < share, index),
  );
}
