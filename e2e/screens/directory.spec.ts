import { newCouple } from '../../tests/support/backend';
import {
  button,
  expect,
  field,
  goOffline,
  openAs,
  openAsVisitor,
  tab,
  test,
  text,
} from '../support/app';
import { compare, openVendor, SEARCHES, searchFor, tile } from '../support/directory';
import { photograph } from '../support/photograph';

test('the directory and compare', async ({ page }) => {
  await openAs(page, await newCouple(), '/vendors');
  await compare(page, ['Pimento Hill', 'Seagrape Lawn', 'Golden Hour Studio']);
  await button(page, 'Clear search').click();
  await tile(page, 'Petal & Palm').waitFor();
  await photograph(page, 'vendors');
  await button(page, /^3 of 3 chosen/).click();
  await photograph(page, 'compare');
  await button(page, 'Clear all').click();
  await photograph(page, 'compare-empty');
  await button(page, 'Browse vendors').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('the wishlist', async ({ page }) => {
  await openAs(page, await newCouple(), '/plan?tool=wishlist');
  await button(page, 'Browse vendors').waitFor();
  await photograph(page, 'wishlist-empty');
  await button(page, 'Browse vendors').click();
  await button(page, 'Save Petal & Palm').click();
  await button(page, 'Category').click();
  await page.getByRole('radio', { name: 'Venue' }).click();
  await expect(tile(page, 'Petal & Palm')).toBeHidden();
  for (const name of ['Pimento Hill', 'Seagrape Lawn']) await button(page, `Save ${name}`).click();
  await photograph(page, 'vendors-filtered');
  await tab(page, 'Plan').click();
  await photograph(page, 'wishlist');
});

test('hiring and reviews', async ({ page }) => {
  await openAs(page, await newCouple(), '/vendors');
  await openVendor(page, 'Pimento Hill');
  await button(page, 'Hire').click();
  await photograph(page, 'vendor-hire');
  await button(page, 'Add to budget').click();
  await button(page, 'Write a review').scrollIntoViewIfNeeded();
  await photograph(page, 'vendor-booked');
  await button(page, 'See all: Reviews').click();
  await photograph(page, 'reviews');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Your review').fill('Lovely');
  await button(page, 'Post review').click();
  await expect(text(page, 'Write at least 10 characters.')).toBeVisible();
  await photograph(page, 'review-form');
});

test('a directory that is loading, failing, empty, without a match or offline', async ({
  page,
}) => {
  await page.route(SEARCHES, () => undefined);
  await openAsVisitor(page, '/vendors');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await photograph(page, 'vendors-loading');

  await page.route(SEARCHES, (route) => route.fulfill({ status: 500, json: { code: 'XX000' } }));
  await page.reload();
  await expect(text(page, "That didn't load")).toBeVisible();
  await photograph(page, 'vendors-failed');
  await page.route(SEARCHES, (route) => route.fulfill({ json: [] }));
  await button(page, 'Try again').click();
  await expect(text(page, 'Vendors are on their way')).toBeVisible();
  await photograph(page, 'vendors-empty');

  await page.unroute(SEARCHES);
  await searchFor(page, 'submarine');
  await expect(text(page, 'No vendors found')).toBeVisible();
  await photograph(page, 'vendors-no-match');
  await goOffline(page);
  await searchFor(page, 'cake');
  await expect(text(page, /will load by itself/)).toBeVisible();
});
