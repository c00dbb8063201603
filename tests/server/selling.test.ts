import { randomUUID } from 'node:crypto';
import { sizePattern, SIZES, wordPatterns } from '@/domain/dressSearch';
import { thumbnailPath } from '@/domain/photos';
import { newStaff, newUser, sql, visitor } from '../support/backend';
import { addListing, addPhoto, upload } from '../support/catalogue';
import { call, filesOf, newTitle, review, save, storedListing } from '../support/selling';

async function draftBy(seller) {
  return {
    id: randomUUID(),
    title: newTitle(),
    size: '10',
    condition: 'good',
    price_jmd: 40_000,
    description: '',
    parish: 'St Ann',
    photo_urls: [await addPhoto(seller, 'dresses')],
  };
}

const removeFiles = ({ api }, path) =>
  api.storage.from('dresses').remove([path, thumbnailPath(path)]);

test("a seller sets only a dress's details, only on their own listing, and a resend adds nothing", async () => {
  const [seller, other] = await Promise.all([newUser(), newUser()]);
  const draft = await draftBy(seller);
  const extras = { status: 'live', fee_payment_ref: 'paid', seller_id: other.id, version: 9 };
  expect(await Promise.all([save(seller, draft, extras), save(seller, draft, extras)])).toEqual([
    'awaitingFee',
    'awaitingFee',
  ]);
  for (const price_jmd of [999, 2_000_001])
    expect(await save(seller, draft, { price_jmd })).toMatch('check constraint');
  expect(await call(seller, 'mark_listing_sold', { target: draft.id })).toBe('listing_not_on_sale');

  expect(await save(other, await draftBy(other).then((own) => ({ ...own, id: draft.id })))).toBe(
    'listing_not_found',
  );
  for (const name of ['mark_listing_sold', 'delete_listing'])
    expect(await call(other, name, { target: draft.id })).toBe('listing_not_found');
  expect(await save({ api: visitor() }, draft)).toMatch('permission denied');
  expect(await storedListing(draft)).toMatchObject({
    ...draft,
    status: 'awaitingFee',
    fee_payment_ref: null,
    seller_id: seller.id,
    version: 1,
  });
});

test('any edit to a live listing but its price sends it back to review', async () => {
  const seller = await newUser();
  const photo_urls = [await addPhoto(seller, 'dresses'), await addPhoto(seller, 'dresses')];
  const after = async (edits) => [
    edits,
    await save(seller, await addListing(seller, { photo_urls }), edits),
  ];
  for (const edits of [{}, { price_jmd: 1000 }])
    expect(await after(edits)).toEqual([edits, 'live']);
  for (const edits of [
    { title: 'Silk gown' },
    { designer: 'Handmade' },
    { size: '12' },
    { condition: 'new' },
    { parish: 'Hanover' },
    { description: '', price_jmd: 1000 },
    { photo_urls: [photo_urls[1], photo_urls[0]] },
  ])
    expect(await after(edits)).toEqual([edits, 'pendingReview']);
});

test('only staff review, only what is paid for, and only the version that they saw', async () => {
  const [seller, staff] = await Promise.all([newUser(), newStaff()]);
  expect(await review(staff, await addListing(seller, { status: 'awaitingFee' }))).toBe(
    'listing_not_in_review',
  );

  const seen = await addListing(seller, { status: 'pendingReview' });
  expect(await review(seller, seen)).toBe('not_allowed');
  await save(seller, seen, { description: 'Now with a veil.' });
  expect(await review(staff, seen)).toBe('listing_changed');

  const latest = await storedListing(seen);
  expect([await review(staff, latest), await review(staff, latest)]).toEqual(['done', 'done']);
  expect(await review(staff, latest, 'Too late')).toBe('listing_not_in_review');
  expect((await storedListing(seen)).status).toBe('live');
});

test('an edit at the moment of approval never goes live', async () => {
  const [seller, staff] = await Promise.all([newUser(), newStaff()]);
  const listing = await addListing(seller, { status: 'pendingReview' });
  for (let version = 1; version <= 8; version++) {
    await Promise.all([
      save(seller, listing, { title: newTitle() }),
      review(staff, { ...listing, version }),
    ]);
    expect(await storedListing(listing)).toMatchObject({
      status: 'pendingReview',
      version: version + 1,
    });
  }
});

test('a rejection needs a reason, which buyers never see, and resubmitting is free', async () => {
  const [seller, staff] = await Promise.all([newUser(), newStaff()]);
  const listing = await addListing(seller, { status: 'pendingReview', fee_payment_ref: 'first' });
  expect(await review(staff, listing, ' \n')).toBe('rejection_reason_required');
  await review(staff, listing, 'Show the back.');
  expect(await storedListing(listing)).toMatchObject({
    status: 'rejected',
    rejection_reason: 'Show the back.',
  });

  expect(await save(seller, listing)).toBe('listing_unchanged');
  expect(await save(seller, listing, { description: 'Low back.' })).toBe('pendingReview');
  await review(staff, await storedListing(listing));
  expect(await storedListing(listing)).toMatchObject({
    status: 'live',
    rejection_reason: null,
    fee_payment_ref: 'first',
  });
});

test("a listing names only its seller's photos, once they and their thumbnails are stored", async () => {
  const [seller, other] = await Promise.all([newUser(), newUser()]);
  const draft = await draftBy(seller);
  const half = `${seller.id}/half.webp`;
  await upload(seller, 'dresses', half);
  for (const path of [`${seller.id}/later.webp`, half, await addPhoto(other, 'dresses')])
    expect(await save(seller, draft, { photo_urls: [...draft.photo_urls, path] })).toBe(
      'photo_missing',
    );

  const nine = await Promise.all(Array.from({ length: 9 }, () => addPhoto(seller, 'dresses')));
  for (const photo_urls of [[], nine])
    expect(await save(seller, draft, { photo_urls })).toMatch('check constraint');
  expect(await save(seller, draft, { photo_urls: nine.slice(1) })).toBe('awaitingFee');
});

test('a photo stays while it is listed, and its name is never given to another file', async () => {
  const seller = await newUser();
  const draft = await draftBy(seller);
  const [first] = draft.photo_urls;
  await save(seller, draft);
  await removeFiles(seller, first);
  expect(await filesOf(seller)).toHaveLength(2);

  await save(seller, draft, { photo_urls: [await addPhoto(seller, 'dresses')] });
  await removeFiles(seller, first);
  expect(await filesOf(seller)).not.toContain(first);
  for (const file of [first, thumbnailPath(first)])
    expect((await upload(seller, 'dresses', file)).data).toBeNull();
  expect(await save(seller, draft)).toBe('photo_missing');
});

test.each([
  ['mark_listing_sold', 'sold'],
  ['delete_listing', 'removed'],
])("%s is final, and leaves a buyer's thread in place", async (name, status) => {
  const [seller, buyer, staff] = await Promise.all([newUser(), newUser(), newStaff()]);
  const listing = await addListing(seller);
  await buyer.api.rpc('open_dress_thread', { listing: listing.id }).throwOnError();
  const close = () => call(seller, name, { target: listing.id });
  expect([await close(), await close()]).toEqual(['done', 'done']);

  expect(await save(seller, listing, { title: 'Another dress' })).toBe('listing_closed');
  expect(await review(staff, listing)).toBe('listing_not_in_review');
  expect(await storedListing(listing)).toMatchObject({ status, title: listing.title });
  expect((await buyer.api.from('dress_listings').select('id').eq('id', listing.id)).data).toEqual(
    [],
  );
  expect((await buyer.api.storage.from('dresses').download(listing.photo_urls[0])).data).toBeNull();
  expect(await sql`select from threads where dress_id = ${listing.id}`).toHaveLength(1);
});

test('a suspended user can take a listing down, but not post, edit or upload', async () => {
  const seller = await newUser();
  const [listing, draft] = [await addListing(seller), await draftBy(seller)];
  await sql`update users set suspended = true where id = ${seller.id}`;
  expect(await save(seller, draft)).toBe('account_suspended');
  expect(await save(seller, listing, { price_jmd: 5000 })).toBe('account_suspended');
  expect((await upload(seller, 'dresses', `${seller.id}/new.webp`)).data).toBeNull();
  expect(await call(seller, 'delete_listing', { target: listing.id })).toBe('done');
});

test('a seller has 20 unsold listings at most, however fast they are sent', async () => {
  const seller = await newUser();
  const draft = await draftBy(seller);
  await save(seller, draft);
  const another = () => save(seller, { ...draft, id: randomUUID() });
  const answers = await Promise.all(Array.from({ length: 22 }, another));
  expect(answers.filter((answer) => answer !== 'awaitingFee')).toEqual(
    Array(3).fill('too_many_listings:20'),
  );
  await call(seller, 'delete_listing', { target: draft.id });
  expect(await another()).toBe('awaitingFee');
});

test('a search forgives case and accents, and takes punctuation as text', async () => {
  const seller = await newUser();
  const [odd, plain] = ['100% silk (crêpe) a*b', 'Mum’s lace'];
  await addListing(seller, { title: odd, parish: 'Hanover' });
  await addListing(seller, { title: plain, designer: 'Søren' });
  const expected = {
    '': [odd, plain],
    '%': [odd],
    '(': [odd],
    '*': [odd],
    '“CREPE”': [odd],
    "lace, mum's": [plain],
    'Saint Ann søren': [plain],
    'St. Ann': [plain],
    _: [],
    '\\': [],
    'silk|lace': [],
    '[a-z]': [],
  };
  for (const [typed, titles] of Object.entries(expected)) {
    const theirs = visitor()
      .from('dress_listings')
      .select('title')
      .eq('seller_id', seller.id)
      .order('title');
    const { data } = await wordPatterns(typed)
      .reduce((query, word) => query.regexMatch('search_text', word), theirs)
      .throwOnError();
    expect([typed, data.map(({ title }) => title)]).toEqual([typed, titles]);
  }
});

test('a size is found however its seller wrote it', async () => {
  const expected = {
    10: ['10'],
    US10: ['10'],
    '10-12': ['10', '12'],
    '18W': ['18'],
    '00': ['0'],
    7: ['6', '8'],
    'U.S. 2': ['2'],
    'S/M': ['S', 'M'],
    Large: ['L'],
    'extra small': ['XS'],
    'X-Large': ['XL+'],
    '2XL': ['XL+'],
  };
  for (const [written, sizes] of Object.entries(expected)) {
    const found =
      await sql`select size from unnest(${SIZES}::text[], ${SIZES.map(sizePattern)}::text[]) sizes (size, pattern)
      where ${written}::text ~* pattern`;
    expect([written, found.map(({ size }) => size)]).toEqual([written, sizes]);
  }
});
