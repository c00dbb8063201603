import { randomUUID } from 'node:crypto';
import type postgres from 'postgres';
import type { TablesInsert } from '@/types/database';
import { drawSubject } from '../../art';
import type { Demo } from '../accounts';
import { uploadPictures } from '../pictures';
import type { Chance } from './chance';
import { CATEGORIES, type InventedVendor } from './invent';
import { NAMED_VENDORS } from './named';
import { TRADES } from './trades';
import { MEN, VERDICTS, WOMEN } from './words';

type Seeder = Pick<Demo, 'sql' | 'staff'>;

const NAMES: string[] = NAMED_VENDORS.map(([name]) => name);
const PAST_COUPLES = 150;
const DAY_MS = 86_400_000;

/** Accounts with no password, to be the authors of reviews. Gives their ids. */
async function storePastCouples(sql: postgres.Sql, { pick }: Chance): Promise<string[]> {
  const ids = Array.from({ length: PAST_COUPLES }, () => randomUUID());
  const names = ids.map(() => `${pick(WOMEN)} & ${pick(MEN)}`);
  await sql`insert into auth.users (id, email) select id, id || '@example.com' from unnest(${ids}::uuid[]) id`;
  await sql`update users set display_name = couple.name
    from unnest(${ids}::uuid[], ${names}::text[]) couple (id, name) where users.id = couple.id`;
  return ids;
}

function inventReviews(
  vendor: InventedVendor,
  authors: string[],
  { next, between, pick }: Chance,
): TablesInsert<'reviews'>[] {
  // The named vendors have the most and the best, so the directory opens on them.
  const named = NAMES.includes(vendor.name);
  const count = named ? between(28, 44) : Math.floor(next() ** 2 * 11);
  const roughness = named ? 1.5 : 1.5 + next() ** 2 * 3;
  const first = between(0, authors.length - count);
  return authors.slice(first, first + count).map((user_id) => {
    const rating = 5 - Math.floor(next() ** 2 * roughness);
    const verdict = pick(VERDICTS[rating] ?? []);
    return {
      vendor_id: vendor.id,
      user_id,
      rating,
      text: rating > 3 ? `${pick(TRADES[vendor.category].praise)} ${verdict}` : verdict,
      created_at: new Date(Date.now() - between(3, 700) * DAY_MS).toISOString(),
    };
  });
}

/** Deals each category's pictures out in the directory's order, so that neighbours differ. */
async function publishWithPictures(
  { sql, staff }: Seeder,
  vendors: InventedVendor[],
): Promise<void> {
  const pools = await Promise.all(
    CATEGORIES.map(async (category, shift) => {
      // Each category starts on another colour.
      const drawings = Array.from({ length: category === 'venue' ? 12 : 6 }, (_, variant) =>
        drawSubject(category, variant + shift),
      );
      return { category, pool: await uploadPictures(staff, 'catalogue', drawings) };
    }),
  );
  await sql`
    with places as (
      select id, row_number() over (
        partition by category order by array_position(${NAMES}::text[], name),
          (avg_rating - 3.5) * review_count / (review_count + 3) desc, id) - 1 as place
      from vendors where id = any (${vendors.map(({ id }) => id)}::uuid[]))
    update vendors set published = true,
      photo_urls = array(select pool[(place + step) % cardinality(pool) + 1] from generate_series(0, 2 + place % 3) step)
    from places, jsonb_to_recordset(${sql.json(pools)}) pools (category vendor_category, pool text[])
    where places.id = vendors.id and pools.category = vendors.category`;
}

/** Publishes vendors, with their pictures and reviews. */
export async function storeVendors(
  { sql, staff }: Seeder,
  vendors: InventedVendor[],
  chance: Chance,
): Promise<void> {
  const authors = await storePastCouples(sql, chance);
  const reviews = vendors.flatMap((vendor) => inventReviews(vendor, authors, chance));
  for (const [table, rows] of Object.entries({ vendors, reviews })) {
    const columns = sql.unsafe(Object.keys(rows[0] ?? {}).join());
    await sql`insert into ${sql(table)} (${columns})
      select ${columns} from jsonb_populate_recordset(null::${sql(table)}, ${sql.json(rows)})`;
  }
  await publishWithPictures({ sql, staff }, vendors);
  await sql`vacuum analyze vendors, reviews, private.vendor_index, private.spellings`;
}
