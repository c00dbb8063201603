import { randomUUID } from 'node:crypto';
import { thumbnailPath } from '@/domain/photos';
import { newStaff, newUser, sql, visitor } from '../support/backend';
import { addListing, addPhoto, addVendor, PICTURE, upload } from '../support/catalogue';
import { newDressThread, say } from '../support/chat';

const DENIED = '42501';
const nobody = { api: visitor() };

async function seesRow({ api }, table, { id }) {
  const { data } = await api.from(table).select('id').eq('id', id).throwOnError();
  return data.length > 0;
}

/** Each way of reading a listing, and whether it works for this account. */
async function sightOf(account, listing) {
  const bucket = account.api.storage.from('dresses');
  const [photo] = listing.photo_urls;
  const answers = await Promise.all([
    account.api.rpc('seller_name', { listing_id: listing.id }),
    bucket.download(photo),
    bucket.createSignedUrl(photo, 60),
    bucket.createSignedUrl(thumbnailPath(photo), 60),
  ]);
  const { data: files } = await bucket.list(listing.seller_id);
  return [
    await seesRow(account, 'dress_listings', listing),
    files?.length > 0,
    ...answers.map(({ data }) => !!data),
  ];
}

describe('dress listings', () => {
  test('a listing, its photos and its seller are public only while it is live', async () => {
    const [seller, stranger, staff] = await Promise.all([newUser(), newUser(), newStaff()]);
    await sql`update users set display_name = 'Keisha' where id = ${seller.id}`;
    const listing = await addListing(seller);
    for (const status of ['awaitingFee', 'pendingReview', 'live', 'sold', 'rejected', 'removed']) {
      await sql`update dress_listings set status = ${status} where id = ${listing.id}`;
      for (const [who, account] of Object.entries({ seller, staff, stranger, nobody })) {
        const allowed = status === 'live' || account === seller || account === staff;
        expect([status, who, await sightOf(account, listing)]).toEqual([
          status,
          who,
          Array(6).fill(allowed),
        ]);
      }
    }
    const { data } = nobody.api.storage.from('dresses').getPublicUrl(listing.photo_urls[0]);
    expect((await fetch(data.publicUrl)).ok).toBe(false);
  });

  test("a live listing shows neither its seller's other photos nor anyone else's", async () => {
    const [seller, other] = await Promise.all([newUser(), newUser()]);
    await addListing(seller);
    const unlisted = await addPhoto(seller, 'dresses');
    expect((await nobody.api.storage.from('dresses').download(unlisted)).data).toBeNull();
    await expect(addListing(other, { photo_urls: [unlisted] })).rejects.toThrow('photos_not_own');
  });

  test('no client reads the payment reference or sets the status', async () => {
    const seller = await newUser();
    const { id } = await addListing(seller, { fee_payment_ref: 'receipt-1' });
    for (const { api } of [nobody, seller]) {
      expect((await api.from('dress_listings').select('fee_payment_ref')).error.code).toBe(DENIED);
      expect(
        (await api.from('dress_listings').update({ status: 'live' }).eq('id', id)).error.code,
      ).toBe(DENIED);
    }
  });

  test('a listed photo cannot be swapped for another', async () => {
    const seller = await newUser();
    const [photo] = (await addListing(seller)).photo_urls;
    expect(
      (await upload(seller, 'dresses', photo, Buffer.from('other'), { upsert: true })).data,
    ).toBeNull();
    expect((await nobody.api.storage.from('dresses').download(photo)).data.size).toBe(
      PICTURE.length,
    );
    await seller.api.storage.from('dresses').remove([photo]);
    expect((await upload(seller, 'dresses', photo)).data).toBeNull();
  });

  test('deleting an account removes its listings', async () => {
    const seller = await newUser();
    const { id } = await addListing(seller);
    await sql`delete from auth.users where id = ${seller.id}`;
    const [listing] = await sql`select status, seller_id from dress_listings where id = ${id}`;
    expect(listing).toEqual({ status: 'removed', seller_id: null });
  });
});

test('Storage takes only images, in a place that is yours', async () => {
  const [user, staff] = await Promise.all([newUser(), newStaff()]);
  const mine = `${user.id}/photo.webp`;
  const refusals = await Promise.all([
    upload(nobody, 'dresses', mine),
    upload(user, 'dresses', `${staff.id}/photo.webp`),
    upload(user, 'catalogue', mine),
    upload(user, 'dresses', mine, Buffer.from('Notes'), { contentType: 'text/plain' }),
  ]);
  expect(refusals.map(({ data }) => data)).toEqual(Array(4).fill(null));
  expect((await upload(user, 'dresses', mine)).error).toBeNull();

  const published = await addPhoto(staff, 'catalogue');
  await user.api.storage.from('catalogue').remove([published]);
  const { data } = nobody.api.storage.from('catalogue').getPublicUrl(published);
  expect((await fetch(data.publicUrl)).ok).toBe(true);
});

// The local Supabase can crash while it refuses a larger upload, so none is sent.
test('every bucket is set to refuse files over 5 MB', async () => {
  const limits = await sql`select distinct file_size_limit::int as bytes from storage.buckets`;
  expect([...limits]).toEqual([{ bytes: 5 * 1024 * 1024 }]);
});

describe('vendors', () => {
  test('only staff write vendors or see the unpublished, and nobody sets a rating', async () => {
    const [user, staff] = await Promise.all([newUser(), newStaff()]);
    const vendor = {
      id: randomUUID(),
      name: 'Tamarind Tents',
      category: 'decor',
      parish: 'Hanover',
    };
    const change = ({ api }, columns) => api.from('vendors').update(columns).eq('id', vendor.id);
    const seenBy = () =>
      Promise.all([nobody, user, staff].map((account) => seesRow(account, 'vendors', vendor)));

    expect((await user.api.from('vendors').insert(vendor)).error.code).toBe(DENIED);
    await staff.api.from('vendors').insert(vendor).throwOnError();
    await change(user, { published: true });
    expect(await seenBy()).toEqual([false, false, true]);

    await change(staff, { published: true }).throwOnError();
    await user.api.from('vendors').delete().eq('id', vendor.id);
    expect(await seenBy()).toEqual([true, true, true]);
    expect((await change(staff, { avg_rating: 5 })).error.code).toBe(DENIED);
    expect((await change(staff, { review_count: 9 })).error.code).toBe(DENIED);
  });

  test("a thread's preview names a vendor only while it is published", async () => {
    const [{ buyer, thread }, vendor] = await Promise.all([newDressThread(), addVendor()]);
    await say(buyer, thread, '', { vendor: vendor.id });
    const preview = async () => {
      const { data } = await buyer.api.rpc('my_threads', { skip: 0, take: 5 }).throwOnError();
      return data.find(({ id }) => id === thread).last.text;
    };
    expect(await preview()).toBe(vendor.name);
    await sql`update vendors set published = false, name = 'Not yet announced' where id = ${vendor.id}`;
    expect(await preview()).toBe('');
  });

  test.each([
    { website: 'javascript:void(0)' },
    { email: 'a@example.com?subject=Hello' },
    { photo_urls: ['https://example.com/a.webp'] },
    { price_min_jmd: 2, price_max_jmd: 1 },
  ])('%j is refused', async (columns) => {
    await expect(addVendor(columns)).rejects.toThrow('check constraint');
  });
});
