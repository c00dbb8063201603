import { thumbnailPath } from '@/domain/photos';
import { invoke, newStaff, newUser, sql, visitor } from '../support/backend';
import { addListing, addPhoto } from '../support/catalogue';
import { newDressThread, refusalOf, say, trySending } from '../support/chat';
import { fileReport, newReview } from '../support/content';
import { call, filesOf, save } from '../support/selling';

let staff;
beforeAll(async () => {
  staff = await newStaff();
});

const act = (report, action, { api } = staff) => api.rpc('act_on_report', { report, action });
const read = async (report, { api } = staff) =>
  (await api.rpc('staff_report', { report }).throwOnError()).data;
const queued = async (queue, { api } = staff) =>
  (await api.rpc('staff_reports', { queue, skip: 0, take: 100 }).throwOnError()).data.map(
    ({ id }) => id,
  );

test('hiding a review takes it out of the rating and answers every report of it', async () => {
  const [{ vendor, review }, ...reporters] = await Promise.all([newReview(), newUser(), newUser()]);
  const [first, second] = await Promise.all(
    reporters.map((reporter) => fileReport(reporter, 'review', review.id)),
  );
  const reviewCount = async () =>
    (await visitor().from('vendors').select().eq('id', vendor.id).single()).data.review_count;

  await act(first, 'hideReview').throwOnError();
  expect(await reviewCount()).toBe(0);
  expect(await read(second)).toMatchObject({ status: 'upheld', takenDown: true });
  await act(first, 'showReview').throwOnError();
  expect(await reviewCount()).toBe(1);
});

test('a dismissal changes nothing else, and only staff see or decide a report', async () => {
  const [seller, reporter] = await Promise.all([newUser(), newUser()]);
  const listing = await addListing(seller);
  const report = await fileReport(reporter, 'listing', listing.id);
  const onSale = async () =>
    (await visitor().from('dress_listings').select('id').eq('id', listing.id)).data;

  expect(await refusalOf(act(report, 'removeListing', reporter))).toBe('not_allowed');
  expect(await read(report, seller)).toBeNull();
  expect(await queued('open', seller)).toEqual([]);
  expect(await refusalOf(act(report, 'hideReview'))).toBe('record_missing');

  await act(report, 'dismiss').throwOnError();
  expect(await read(report)).toMatchObject({ status: 'dismissed', authorStopped: false });
  expect(await onSale()).toHaveLength(1);
  await act(report, 'removeListing').throwOnError();
  expect(await onSale()).toEqual([]);
  expect((await seller.api.from('notifications').select('title')).data).toEqual([
    { title: 'Your listing was removed' },
  ]);
});

test("a stopped seller's dresses leave the marketplace, and can be approved once they are let again", async () => {
  const [seller, reporter] = await Promise.all([newUser(), newUser()]);
  const [reported, other] = [await addListing(seller), await addListing(seller)];
  const report = await fileReport(reporter, 'listing', reported.id);
  const onSale = async () =>
    (await visitor().from('dress_listings').select('id').eq('seller_id', seller.id)).data;
  const approve = () => call(staff, 'review_listing', { target: other.id, seen_version: 1 });

  await act(report, 'stopAuthor').throwOnError();
  expect([await approve(), await onSale()]).toEqual(['seller_stopped', []]);
  await act(report, 'restoreAuthor').throwOnError();
  expect([await approve(), await onSale()]).toEqual(['done', [{ id: other.id }]]);
});

test('a stopped user can message once let again, and the copy outlasts their account', async () => {
  const { buyer, seller, thread } = await newDressThread();
  await say(seller, thread, 'Wire the money first.');
  const report = await fileReport(buyer, 'thread', thread);

  await act(report, 'stopAuthor').throwOnError();
  expect(await refusalOf(trySending(seller, thread, 'Hello?'))).toBe('account_suspended');
  expect(await queued('stopped')).toContain(report);
  await act(report, 'restoreAuthor').throwOnError();
  await say(seller, thread, 'Sorry about that.');
  expect(await queued('stopped')).not.toContain(report);

  await sql`delete from auth.users where id = ${seller.id}`;
  expect(await read(report)).toMatchObject({
    authorStopped: null,
    evidence: { authorName: 'Keisha', messages: [{ text: 'Wire the money first.' }] },
  });
});

test("a reported listing's photos outlast an edit, its deletion and the seller's account", async () => {
  const [seller, reporter] = await Promise.all([newUser(), newUser()]);
  const listing = await addListing(seller);
  const [photo] = listing.photo_urls;
  const files = [photo, thumbnailPath(photo)];
  const report = await fileReport(reporter, 'listing', listing.id);

  const photo_urls = [await addPhoto(seller, 'dresses')];
  expect(await save(seller, listing, { photo_urls })).toBe('pendingReview');
  expect(await call(seller, 'delete_listing', { target: listing.id })).toBe('done');
  await act(report, 'removeListing').throwOnError();
  expect(
    await call(seller, 'unused_photo_files', { bucket: 'dresses', released: [photo] }),
  ).toEqual([]);
  await seller.api.storage.from('dresses').remove(files);
  expect((await invoke('delete-account', {}, seller)).status).toBe(200);

  expect((await filesOf(seller)).sort()).toEqual(files.sort());
  expect((await read(report)).evidence.photoUrls).toEqual([photo]);
  expect((await staff.api.storage.from('dresses').download(photo)).error).toBeNull();
  expect((await reporter.api.storage.from('dresses').download(photo)).data).toBeNull();
});
