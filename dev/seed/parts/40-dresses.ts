import { drawDress } from '../../art';
import type { Demo } from '../accounts';
import { uploadPictures } from '../pictures';

/** Newest first: title, silhouette, designer, size, condition, J$ thousands, parish, description. */
// prettier-ignore
const DRESSES = [
  ['Ivory A-line with gold belt', 'aLine', 'Handmade', '10', 'likeNew', 65, 'St Ann',
    'Worn once and dry-cleaned. Hemmed for 5 ft 6 in with low heels. The belt comes off, and yes, it has pockets.'],
  ['Lace mermaid', 'mermaid', 'Marva Lyn Bridal', '14', 'likeNew', 90, 'St Andrew',
    'Stretch lining, so you can sit and dance in it. The short train buttons up for the reception.'],
  ['Chiffon halter', 'sheath', null, '6', 'good', 38, 'Westmoreland',
    'Light and cool for a beach wedding. There is a faint mark inside the hem that does not show when worn.'],
  ['Beaded ball gown', 'ballGown', 'House of Odette', '12', 'new', 185, 'St James',
    'Never worn or altered, with its tags on. I fell for a second dress. Comes with the hoop and a garment bag.'],
  ['Long-sleeved crepe', 'longSleeved', 'Marva Lyn Bridal', '16', 'likeNew', 72, 'Manchester',
    'Just right for church, or a cool Mandeville evening. Lace at the waist and covered buttons down the back.'],
  ['Tea-length with bow', 'teaLength', 'Handmade', '8', 'good', 28, 'Kingston',
    'Made by my aunt for our registry wedding. Full skirt with a net petticoat, and seams that can be let out.'],
  ['Tiered organza', 'tiered', 'Coralie Atelier', '18', 'likeNew', 110, 'St Catherine',
    'Three soft tiers that move beautifully in photos. The laced back fits a size up or down.'],
  ['Satin column', 'sheath', 'Coralie Atelier', '10', 'new', 80, 'Portland',
    'Heavy satin with a high neck and a low back. It arrived a week after the wedding, so it has never been worn.'],
  ['Off-shoulder tulle', 'ballGown', null, '20', 'good', 95, 'Clarendon',
    'Boned bodice with real support, and a blush sash. One small repair in an under-layer of the skirt.'],
  ['Beaded fishtail', 'mermaid', 'House of Odette', '8', 'likeNew', 140, 'Trelawny',
    'Gold beading, sewn by hand, with none missing. Cleaned and boxed. The fingertip veil is included.'],
  ['Garden lace midi', 'teaLength', null, '12', 'fair', 15, 'St Elizabeth',
    'Much loved and much danced in. It needs a new zip, and is priced to allow for that.'],
  ['Bishop-sleeve chiffon', 'longSleeved', 'Handmade', '4', 'likeNew', 48, 'St Mary',
    'Airy sleeves and a peach ribbon at the waist. Made for 5 ft 2 in. You are welcome to try it on.'],
] as const;

// prettier-ignore
const AWAITING_REVIEW = [
  ['Silk A-line with sash', 'aLine', 'Marva Lyn Bridal', '12', 'likeNew', 85, 'Hanover',
    'Worn for four hours on a dry day. The sash unties, and the hem has never been taken up.'],
  ['Ruffled garden gown', 'tiered', null, '14', 'good', 42, 'St Thomas',
    'Soft ruffles and a zip at the side. Cleaned, and kept in its bag since June.'],
] as const;

export async function seed({ seller, sql }: Demo): Promise<void> {
  const listings = await Promise.all(
    [...DRESSES, ...AWAITING_REVIEW].map(
      async (
        [title, silhouette, designer, size, condition, price, parish, description],
        index,
      ) => ({
        seller_id: seller.id,
        title,
        designer,
        size,
        condition,
        parish,
        description,
        price_jmd: price * 1000,
        photo_urls: await uploadPictures(seller, 'dresses', drawDress(silhouette, index)),
        ...(index < DRESSES.length
          ? { status: 'live', created_at: new Date(Date.now() - (index + 1) * 2 * 86_400_000) }
          : { status: 'pendingReview', created_at: new Date() }),
      }),
    ),
  );
  await sql`insert into dress_listings ${sql(listings)}`;
}
