import { randomUUID } from 'node:crypto';
import { daysFromNow, newCouple, sql } from './backend';
import { addVendor } from './catalogue';

async function addPublished(table, name, columns) {
  const row = { title: `${name} ${randomUUID().slice(0, 6)}`, published: true, ...columns };
  const [{ id }] = await sql`insert into ${sql(table)} ${sql(row)} returning id`;
  return { id, ...row };
}

// Unless `columns` say otherwise, each is published, and comes after the demo's in its list.

export const addDeal = (vendor, columns = {}) =>
  addPublished('deals', 'Free hour', {
    vendor_id: vendor.id,
    starts_at: daysFromNow(-10),
    ends_at: daysFromNow(200),
    ...columns,
  });

export const addRealWedding = (columns = {}) =>
  addPublished('real_weddings', 'By the river', {
    parish: 'Portland',
    date: '2020-02-01',
    ...columns,
  });

export const addPost = (columns = {}) =>
  addPublished('posts', 'Shoes for sand', {
    topic: 'trends',
    published_at: new Date('2020-02-01T12:00Z'),
    ...columns,
  });

/** Each line must show just as it is typed. */
export const UNSAFE_LINES = [
  '<script>document.title = "changed"</script>',
  'Some <b onclick="document.title = 1">bold</b> words',
  '[Tap here](javascript:void(0))',
  '[Or here](JaVaScRiPt:void(0))',
  '[Not secure](http://example.com)',
  '[Inside](/staff)',
  '![Outside](https://example.com/pixel.png)',
];

/** Gives the report's id. */
export async function fileReport({ api }, kind, target, details = {}) {
  const id = randomUUID();
  await api.rpc('file_report', { id, kind, target, reason: 'scam', ...details }).throwOnError();
  return id;
}

export async function newReview() {
  const [author, vendor] = await Promise.all([newCouple(), addVendor()]);
  const [review] = await sql`insert into reviews (vendor_id, user_id, rating, text)
    values (${vendor.id}, ${author.id}, 1, 'Book my cousin instead, he is cheaper.') returning *`;
  return { author, vendor, review };
}
