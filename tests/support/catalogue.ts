import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { thumbnailPath } from '@/domain/photos';
import { sql } from './backend';

export const PICTURE = readFileSync('assets/art/dress.webp');

export function upload({ api }, bucket, path, body = PICTURE, options = {}) {
  return api.storage.from(bucket).upload(path, body, { contentType: 'image/webp', ...options });
}

/** Uploads a photo and its thumbnail as `account`, and gives its path. */
export async function addPhoto(account, bucket) {
  const path = `${account.id}/${randomUUID()}.webp`;
  for (const file of [path, thumbnailPath(path)]) {
    const { error } = await upload(account, bucket, file);
    if (error) throw error;
  }
  return path;
}

/** Published, unless `columns` say otherwise. */
export async function addVendor(columns = {}) {
  const [vendor] = await sql`insert into vendors ${sql({
    name: `Lignum Lawn ${randomUUID().slice(0, 6)}`,
    category: 'venue',
    parish: 'St Ann',
    description: 'A garden by the sea, with room for 120.',
    price_min_jmd: 250_000,
    price_max_jmd: 600_000,
    published: true,
    ...columns,
  })} returning *`;
  return vendor;
}

/** Live, with one photo, unless `columns` say otherwise. It is older than the demo's dresses. */
export async function addListing(seller, columns = {}) {
  const [listing] = await sql`insert into dress_listings ${sql({
    seller_id: seller.id,
    title: `Satin gown ${randomUUID().slice(0, 6)}`,
    size: '10',
    condition: 'likeNew',
    price_jmd: 65_000,
    description: 'Worn once, dry-cleaned.',
    parish: 'St Ann',
    status: 'live',
    created_at: new Date(Date.now() - 60 * 86_400_000),
    photo_urls: columns.photo_urls ?? [await addPhoto(seller, 'dresses')],
    ...columns,
  })} returning *`;
  return listing;
}
