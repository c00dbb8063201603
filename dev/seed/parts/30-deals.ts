import { jamaicaDayOf, shiftDay } from '@/domain/dates';
import type { Demo } from '../accounts';

/** A vendor's name or category, first and last day counted from today, title, code, exclusive, terms. */
// prettier-ignore
const DEALS = [
  ['Pimento Hill', -20, 3, '15% off Friday weddings', 'FRI15', true,
    'Off the hire of the house and lawn, for any Friday in the next 18 months. Pay your deposit by the end date.'],
  ["Miss Dawn's Oven", -10, 6, 'Free tasting for two', null, false,
    'Try the black cake and two other flavours on a Saturday morning. Book three days ahead.'],
  ['Bassline Nights', -30, 9, 'An extra hour of music', 'ONEMORE', true,
    'With any booking of five hours or more, where the venue allows it.'],
  ['Golden Hour Studio', -5, 14, 'Free engagement shoot', 'GOLDEN', true,
    'One hour anywhere on the north coast, with 25 edited photos, when you book a full day.'],
  ['Petal & Palm', -14, 21, 'Buttonholes on us', null, false,
    'Up to six, with a bridal bouquet and an arch.'],
  ['catering', -3, 28, 'Mannish water for everyone', 'SOUPFIRST', false,
    'A free soup course with dinner for 80 guests or more. Pumpkin soup for those who prefer it.'],
  ['makeup', -7, 35, 'Half-price bridal trial', 'GLOW50', true,
    'Monday to Thursday, at our studio. One trial for each bride.'],
  ['decor', -1, 45, 'String lights included', 'TWINKLE', false,
    'Up to 60 metres, hung and taken down, with any full reception package.'],
  ['Seagrape Lawn', -40, 60, 'Free tent in the rainy season', 'COVERED', true,
    'For weddings from June to November. Seats 140, with clear sides.'],
  ['planner', -12, 90, '10% off day-of coordination', 'CALM10', false,
    'Includes a venue visit, the running order and two coordinators on the day.'],
  ['Golden Hour Studio', 14, 44, 'Two albums for your parents', 'FAMILY', false,
    'Smaller copies of your own album, posted anywhere in the world.'],
  ['cake', 30, 60, 'Favour boxes with every cake', 'SLICE', true,
    'Fifty boxes, so that guests can take a slice home.'],
  ['Pimento Hill', -60, -1, 'Early-bird garden rate', 'EARLY', false,
    'For ceremonies that finish by noon.'],
  ['Petal & Palm', -90, -30, '20% off orchids', 'ORCHID20', true, 'While the season lasts.'],
] as const;

export async function seed({ sql }: Demo): Promise<void> {
  const today = jamaicaDayOf(Date.now());
  for (const [vendor, from, to, title, code, exclusive, terms] of DEALS) {
    await sql`insert into deals (vendor_id, title, terms, code, starts_at, ends_at, exclusive, published)
      select id, ${title}, ${terms}, ${code}, ${shiftDay(today, from)}, ${shiftDay(today, to)}, ${exclusive}, true
      from vendors where published and ${vendor} in (name, category::text)
      order by review_count desc, name limit 1`;
  }
}
