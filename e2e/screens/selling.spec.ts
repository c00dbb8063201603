import { newCouple, newStaff } from '../../tests/support/backend';
import { addListing } from '../../tests/support/catalogue';
import { save } from '../../tests/support/selling';
import { button, expect, field, openAs, test, text } from '../support/app';
import { photograph } from '../support/photograph';
import { feeButton, fillListing, filterBy, openFromQueue, searchBox } from '../support/selling';

test('finding and selling a dress', async ({ page }) => {
  await openAs(page, await newCouple(), '/dresses');
  await filterBy(page, 'Price', 'Up to J$100,000');
  await photograph(page, 'selling-marketplace');
  await searchBox(page).fill('tartan');
  await expect(text(page, 'No dresses match')).toBeVisible();

  await button(page, 'My listings').click();
  await expect(text(page, 'Give your dress another big day')).toBeVisible();
  await photograph(page, 'selling-none');
  await button(page, 'Sell dress').click();
  await field(page, 'Price').fill('500');
  await feeButton(page).click();
  await expect(text(page, 'Enter a price from J$1,000 to J$2,000,000.')).toBeVisible();
  await photograph(page, 'selling-form-errors');
  await fillListing(page, 'Ivory A-line with gold belt');
  await button(page, 'Photo 1').scrollIntoViewIfNeeded();
  await photograph(page, 'selling-form');
});

test('listings in every status', async ({ page }) => {
  const seller = await newCouple();
  const ids = {};
  for (const status of ['removed', 'sold', 'pendingReview', 'awaitingFee', 'rejected', 'live']) {
    const rejection_reason = status === 'rejected' ? 'Please add a photo of the back.' : null;
    ids[status] = (await addListing(seller, { status, rejection_reason })).id;
  }
  await openAs(page, seller, '/listings');
  await expect(text(page, 'Not approved')).toBeVisible();
  await photograph(page, 'selling-listings');
  await text(page, /^Satin gown/)
    .first()
    .click();
  await expect(text(page, 'This is your listing, as buyers see it.')).toBeVisible();
  for (const [status, label] of Object.entries({
    pendingReview: 'In review',
    awaitingFee: 'Fee not paid',
  })) {
    await page.goto(`/listing/${ids[status]}`);
    await expect(text(page, label)).toBeVisible();
    await photograph(page, `selling-${status}`);
  }

  await page.goto(`/listing/${ids.rejected}/edit`);
  await expect(button(page, 'Send for review')).toBeVisible();
  await photograph(page, 'selling-edit');
  await page.goto(`/thread/dress/${ids.live}`);
  await expect(page.getByRole('heading', { level: 2 })).toBeVisible();
  await photograph(page, 'thread-own-dress');
});

test('the moderation queue', async ({ page }) => {
  const [seller, staff] = await Promise.all([newCouple(), newStaff()]);
  const listing = await addListing(seller, { status: 'pendingReview' });
  await openFromQueue(page, staff, listing.title);
  await expect(button(page, 'Approve')).toBeVisible();
  await photograph(page, 'moderation-listing');
  await button(page, 'Reject').click();
  await button(page, 'Reject listing').click();
  await expect(text(page, 'Tell the seller what to change.')).toBeVisible();
  await save(seller, listing, { size: '12' });
  await photograph(page, 'moderation-reject');
  await button(page, 'Close').last().click();
  await button(page, 'Review the new version').waitFor();
  await photograph(page, 'moderation-changed');
  await button(page, 'Back').click();
  await photograph(page, 'moderation');

  await page.route('**/rest/v1/dress_listings*', (route) => route.fulfill({ json: [] }));
  await page.reload();
  await expect(text(page, 'Nothing to review')).toBeVisible();
});
