import { newCouple, newStaff, newUser, sql } from '../../tests/support/backend';
import { addListing } from '../../tests/support/catalogue';
import { filesOf, newTitle, save, storedListing, storePhotos } from '../../tests/support/selling';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  openAs,
  openAsVisitor,
  test,
  text,
} from '../support/app';
import { addPhotos } from '../support/photos';
import {
  feeButton,
  filterBy,
  moveToHeadOfQueue,
  openFromQueue,
  reachFee,
  searchBox,
} from '../support/selling';
import { payByCard } from '../support/shop';

test('the form outlasts being offline, and the listing a declined card', async ({ page }) => {
  const { title, statuses, seller } = await reachFee(page);
  await goOffline(page);
  await feeButton(page).click();
  await expect(text(page, "You're offline. Connect and try again.")).toBeVisible();
  await goOnline(page);
  await expect(text(page, "You're offline")).toBeHidden();

  await feeButton(page).click();
  await payByCard(page, 'declined');
  await button(page, 'Try another card').click();
  await feeButton(page).click();
  await payByCard(page, 'approved');
  await expect(text(page, 'Your dress is in review')).toBeVisible();
  await expect(text(page, title)).toBeVisible();
  expect(await statuses()).toEqual(['pendingReview']);
  expect(await filesOf(seller)).toHaveLength(4);
});

test('a rejected listing is given a new photo and sent again, for free', async ({
  page,
  newWindow,
}) => {
  const [seller, staff, desk] = await Promise.all([newCouple(), newStaff(), newWindow()]);
  const listing = await addListing(seller, { status: 'pendingReview' });
  await openFromQueue(desk, staff, listing.title);
  await button(desk, 'Reject').click();
  await field(desk, 'Reason').fill('The photo is too dark.');
  await button(desk, 'Reject listing').click();
  await expect(text(desk, 'Listing rejected')).toBeVisible();
  await expect(text(desk, listing.title)).toBeHidden();

  await openAs(page, seller, '/listings');
  await expect(text(page, 'Our team said: The photo is too dark.')).toBeVisible();
  await button(page, 'Edit').click();
  await button(page, 'Photo 1').click();
  await button(page, 'Remove photo').click();
  await addPhotos(page, ['dress']);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await button(page, 'Send for review').click();
  await expect(text(page, 'In review')).toBeVisible();
  await expect.poll(() => filesOf(seller)).not.toContain(listing.photo_urls[0]);
  expect(await sql`select from payment_attempts where listing_id = ${listing.id}`).toHaveLength(0);

  await moveToHeadOfQueue(listing.title);
  await button(desk, new RegExp(`^${listing.title}`)).click();
  await expect(text(desk, 'Rejected before: The photo is too dark.')).toBeVisible();
  await expect(button(desk, 'Approve')).toBeVisible();
});

test('an edit made while staff are reading is put to them before they can approve', async ({
  page,
}) => {
  const [seller, staff] = await Promise.all([newUser(), newStaff()]);
  const listing = await addListing(seller, { status: 'pendingReview' });
  await page.route('**/rpc/review_listing', async (route) => {
    await save(seller, listing, { description: 'Now with a veil.' });
    await route.continue();
  });
  await openAs(page, staff, `/staff/moderation/${listing.id}`);
  await button(page, 'Approve').click();
  await button(page, 'Review the new version').click();
  await expect(text(page, 'Now with a veil.')).toBeVisible();
  expect((await storedListing(listing)).status).toBe('pendingReview');
  await button(page, 'Approve').click();
  await expect(text(page, 'Listing approved')).toBeVisible();
});

test('a seller lowers a price and deletes; the files go, and a buyer keeps the title', async ({
  page,
  newWindow,
}) => {
  const [seller, buyer, theirs] = await Promise.all([newCouple(), newCouple(), newWindow()]);
  const listing = await addListing(seller);
  await openAs(theirs, buyer, `/dress/${listing.id}`);
  await button(theirs, 'Message seller').click();
  await expect(field(theirs, 'Message')).toBeVisible();

  await openAs(page, seller, `/dress/${listing.id}`);
  await button(page, 'Edit').click();
  await field(page, 'Price').fill('50,000');
  await button(page, 'Save').click();
  await expect(text(page, 'J$50,000')).toBeVisible();
  expect((await storedListing(listing)).status).toBe('live');

  await button(page, 'Delete').click();
  await button(page, 'Delete listing').click();
  await expect(text(page, 'Give your dress another big day')).toBeVisible();
  await expect.poll(() => filesOf(seller)).toEqual([]);
  await theirs.reload();
  await expect(text(theirs, listing.title)).toBeVisible();
  await expect(text(theirs, /no longer/i)).toBeVisible();
});

test('words, size, price and parish narrow the marketplace together', async ({ page }) => {
  const [seller, designer] = [await newUser(), newTitle()];
  const wanted = { designer, size: 'UK 12', price_jmd: 50_000, parish: 'Hanover' };
  const [match] = await Promise.all(
    [{}, { size: '2' }, { price_jmd: 50_001 }, { parish: 'Portland' }].map((unlike) =>
      addListing(seller, { ...wanted, ...unlike }),
    ),
  );
  const tiles = button(page, /Size .*J\$/);
  await openAsVisitor(page, '/dresses');
  await searchBox(page).fill(designer);
  await expect(tiles).toHaveCount(4);
  await filterBy(page, 'Size', 'Size 12');
  await filterBy(page, 'Price', 'Up to J$50,000');
  await filterBy(page, 'Parish', 'Hanover');
  await expect(tiles).toHaveText([new RegExp(match.title)]);

  await searchBox(page).fill('(100% *');
  await button(page, 'Show all dresses').click();
  await expect(tiles.nth(3)).toBeVisible();
});

test('a seller with no room for another photo is told the limit', async ({ page }) => {
  const seller = await newCouple();
  await storePhotos(seller, 300);
  await openAs(page, seller, '/sell');
  await addPhotos(page, ['dress']);
  await expect(text(page, /^You can keep up to 300 dress photos/)).toBeVisible();
});

test('a stopped seller is told why their dress is off sale', async ({ page }) => {
  const seller = await newUser();
  await addListing(seller, { status: 'pendingReview' });
  await sql`update users set suspended = true where id = ${seller.id}`;
  await openAs(page, seller, '/listings');
  await expect(text(page, /^Our team has stopped this account/)).toBeVisible();
  await expect(text(page, /^Our team checks each listing/)).toBeHidden();
});
