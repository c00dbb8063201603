import { jamaicaDayOf, shiftDay, weekOf } from '@/domain/dates';
import { drawSubject } from '../../art';
import type { Demo } from '../accounts';
import { uploadPictures } from '../pictures';

const PICTURED = ['venue', 'minister', 'florist', 'decor', 'cake'] as const;
const CREDITED = ['venue', 'catering', 'music', 'cake', 'makeup', 'florist', 'photographer'];
/** These come first in their parish, so that the demo's best-known pages show a wedding. */
const FAVOURITES = [
  'Pimento Hill',
  "Miss Dawn's Oven",
  'Petal & Palm',
  'Bassline Nights',
  'Golden Hour Studio',
];

/** Latest first: title, parish, the variant of its pictures, story. */
// prettier-ignore
const WEDDINGS = [
  ['Barefoot at sunset in Negril', 'Westmoreland', 1,
    'Shanelle and Rohan asked their 60 guests to leave their shoes in a basket by the sea grapes. They set the ceremony for an hour before sunset, which left time for photos while the jerk pans were lit.\n\n“Hire a microphone,” says Shanelle. “The sea is louder than you think.”'],
  ['A garden party above Ocho Rios', 'St Ann', 0,
    'Camille and Jerome had family flying in from three countries, so they chose one place for everything: vows on the lawn, dinner under the trees and dancing on the verandah. A shower came through at four, and nobody missed a course.\n\nTheir advice: “Walk through the rain plan once. Then you can stop looking at the sky.”'],
  ['Thirty guests and a gazebo', 'Portland', 2,
    'Althea and Marcus kept the list to the people they speak to every week. What they saved on chairs went on a long lunch of peppered shrimp and roast breadfruit, and a mento band that stayed until dark.\n\n“We talked properly to every single guest,” says Marcus.'],
  ['Home from Toronto, with 150 cousins', 'St James', 3,
    'Nadine and Kirk planned it all by voice note, with an aunt in Montego Bay to taste and inspect. They landed on the Monday, rehearsed on the Friday and were married on the Saturday.\n\n“Give one person on the island the right to say yes,” says Nadine.'],
  ['Morning vows at Treasure Beach', 'St Elizabeth', 4,
    'Kerry-Ann and Odane married at eight, before the heat, and served ackee, fried fish and bammy instead of dinner. His grandmother had been soaking the fruit for the cake since the day he proposed.\n\nBy two o’clock the whole wedding was in the sea.'],
  ['Cool hills and candlelight', 'Manchester', 5,
    'Joy and Everton married in the church where they met as children, then walked their guests to a garden down the road. There were shawls on the chairs for the Mandeville evening, and chocolate tea at ten.\n\n“Our MC held every toast to three minutes,” says Joy. “People still thank us.”'],
] as const;

export async function seed({ staff, sql }: Demo): Promise<void> {
  const today = jamaicaDayOf(Date.now());
  const saturday = weekOf(today)[5] ?? today;
  await Promise.all(
    WEDDINGS.map(async ([title, parish, variant, story], index) => {
      const drawings = PICTURED.map((subject) => drawSubject(subject, variant));
      const photos = await uploadPictures(staff, 'catalogue', drawings);
      await sql`insert into real_weddings (title, parish, date, story, photo_urls, published, vendor_ids)
        values (${title}, ${parish}, ${shiftDay(saturday, -21 - index * 42)}, ${story}, ${photos}, true, array(
          select distinct on (category) id from vendors
          where published and parish = ${parish} and category in ${sql(CREDITED)}
          order by category, name in ${sql(FAVOURITES)} desc, review_count desc, name))`;
    }),
  );
}
