import { fold } from '@/domain/text';
import { drawSubject } from '../../art';
import type { Demo } from '../accounts';
import { uploadPictures } from '../pictures';

/** Name, category, town, parish, prices in J$ thousands, first picture, and description. */
// prettier-ignore
const VENDORS = [
  ['Pimento Hill', 'venue', 'Ocho Rios', 'St Ann', 300, 750, 0,
    'A hillside house above Ocho Rios, with a lawn for 180 and a covered verandah in case of rain.'],
  ['Seagrape Lawn', 'venue', 'Runaway Bay', 'St Ann', 250, 600, 1,
    'Say your vows on the sand, then dine on the lawn behind it. We seat 140 and host one wedding a day.'],
  ["Miss Dawn's Oven", 'cake', "St Ann's Bay", 'St Ann', 25, 120, 2,
    'Black cake from fruit soaked for a year, or coconut and vanilla tiers. Tastings are on Saturdays.'],
  ['Petal & Palm', 'florist', 'Ocho Rios', 'St Ann', 100, 450, 1,
    'Bouquets, arches and table flowers from island growers: orchids, ginger lilies and anthuriums.'],
  ['Bassline Nights', 'music', 'Runaway Bay', 'St Ann', 40, 180, 0,
    'A selector, an MC and our own sound, from ska for the elders to dancehall after the cake.'],
  ['Golden Hour Studio', 'photographer', 'Montego Bay', 'St James', 120, 420, 3,
    'Two photographers for the whole day, a preview within the week, and an album to send abroad.'],
] as const;

export async function seed({ staff, sql }: Demo): Promise<void> {
  const vendors = await Promise.all(
    VENDORS.map(async ([name, category, town, parish, from, to, picture, description], index) => {
      const handle = fold(name).replace(/\W/g, '');
      const phone = `+187655501${10 + index}`;
      const drawings = [0, 1, 2].map((step) => drawSubject(category, picture + step));
      return {
        name,
        category,
        town,
        parish,
        description,
        price_min_jmd: from * 1000,
        price_max_jmd: to * 1000,
        photo_urls: await uploadPictures(staff, 'catalogue', drawings),
        phone,
        whatsapp: phone,
        email: index % 2 ? `${handle}@example.com` : null,
        website: `https://example.com/${handle}`,
        avg_rating: 4.6 + ((index * 3) % 4) / 10,
        review_count: 18 + index * 5,
        published: true,
      };
    }),
  );
  await sql`insert into vendors ${sql(vendors)}`;
}
