import { drawSubject } from '../../art';
import type { Demo } from '../accounts';
import { uploadPictures } from '../pictures';

const SIZES = ['S', 'M', 'L', 'XL', '2XL'];
const DRESS_SIZES = ['6', '8', '10', '12', '14', '16', '18'];

/** Newest first: name, category, picture, J$, options, stock, description. */
// prettier-ignore
const PRODUCTS = [
  ['Hibiscus satin robe', 'robes', 'robes', 6500, SIZES, 24,
    'Knee length, with a tie inside so it stays put through hair and makeup.'],
  ['Pearl and gold tiara', 'accessories', 'accessories', 9800, [], 3,
    'Freshwater pearls on a light gold-plated band, with loops for pins.'],
  ['Bride squad T-shirt', 'brideSquad', 'brideSquad', 2400, SIZES, 60,
    'Soft cotton in a relaxed cut, printed in Kingston.'],
  ['Folding fans, 20', 'favours', 'fan', 7000, [], 35,
    'Leave one on each chair, and your guests will thank you all afternoon.'],
  ['Chiffon beach gown', 'dresses', 'beachDress', 48_000, DRESS_SIZES, 8,
    'Fully lined and light enough for the sand. It packs without creasing.'],
  ['Toasting flutes, a pair', 'gifts', 'flutes', 5200, [], 18,
    'Lead-free crystal, tied with ribbon and boxed for giving.'],
  ['Table lanterns, set of 3', 'partySupplies', 'lanterns', 8400, [], 20,
    'Glass sides keep the candles lit in a sea breeze. Candles included.'],
  ['Woven straw beach bag', 'honeymoon', 'beachBag', 5800, [], 14,
    'Plaited by hand in St Elizabeth, with room for two towels.'],
  ['Lace-trimmed silk slip', 'lingerie', 'lingerie', 8900, SIZES, 12,
    'Cut on the bias, with straps that adjust. Wash by hand.'],
  ['Tea-length party dress', 'dresses', 'partyDress', 22_500, DRESS_SIZES, 10,
    'A full skirt with pockets, for the reception or the morning after.'],
  ['Black cake boxes, 50', 'favours', 'cakeBoxes', 4500, [], 80,
    'Each holds one good slice for the journey home. Lined, with ribbon cut to length.'],
  ['Pearl drop earrings', 'accessories', 'earrings', 4200, ['Pierced', 'Clip-on'], 16,
    'A single pearl under a small gold flower, light enough to dance in.'],
  ['Bridesmaid tote bag', 'brideSquad', 'totes', 1900, ['Bride', 'Maid of honour', 'Bridesmaid'], 45,
    'Heavy canvas with an inside pocket, ready to fill with thank-you gifts.'],
  ['Satin bow slippers', 'robes', 'slippers', 2800, ['5–6', '7–8', '9–10'], 30,
    'Padded and non-slip, for getting ready and for when the heels come off.'],
  ['Balloon and bunting kit', 'partySupplies', 'partySupplies', 3600, [], 40,
    'Thirty balloons, five metres of bunting and paper confetti.'],
  ['Cedar serving board', 'gifts', 'board', 7500, [], 0,
    'Cut from Jamaican cedar and finished with food-safe oil.'],
  ['Two-tier fingertip veil', 'accessories', 'veil', 11_500, ['White', 'Ivory'], 9,
    'Soft tulle on a comb of silk flowers. The top tier can be worn over the face.'],
  ['Satin cami and shorts', 'lingerie', 'camisole', 5400, SIZES, 22,
    'Cool enough for a July night, with a drawstring waist.'],
  ['Bridesmaid maxi dress', 'dresses', 'dresses', 16_000, DRESS_SIZES, 28,
    'Floor-length stretch crepe that suits every one of your squad.'],
  ['Just married cabin case', 'honeymoon', 'honeymoon', 18_500, [], 6,
    'A hard case with leather straps that fits an overhead locker.'],
  ['Taste of Jamaica, set of 10', 'favours', 'favours', 12_500, ['Guava jam', 'Pepper jelly'], 40,
    'Sorrel syrup, a small preserve and a pouch of Blue Mountain coffee for each guest.'],
  ['Newlyweds gift tower', 'gifts', 'gifts', 12_000, [], 11,
    'Three boxes: coffee for two, a pimento candle and a linen photo album.'],
] as const;

function closeUp(drawing: string): string {
  return drawing.replace(/viewBox="[^"]+"/, 'viewBox="90 70 220 165"');
}

export async function seed({ staff, sql }: Demo): Promise<void> {
  const products = await Promise.all(
    PRODUCTS.map(
      async ([name, category, subject, price_jmd, options, stock, description], index) => {
        const drawing = drawSubject(subject, index);
        return {
          name,
          category,
          description,
          price_jmd,
          options: [...options],
          stock,
          photo_urls: await uploadPictures(staff, 'catalogue', [drawing, closeUp(drawing)]),
          published: true,
          created_at: new Date(Date.now() - (index + 1) * 86_400_000),
        };
      },
    ),
  );
  await sql`insert into products ${sql(products)}`;
  await sql`update shop_settings set delivery_note = 'Arrives in 3 to 5 working days.'`;
}
