import { API_URL, newCouple, sql } from '../../tests/support/backend';
import { addVendor } from '../../tests/support/catalogue';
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
import { compare, openVendor, searchFor, tile } from '../support/directory';

test('check 5: a saved vendor is in the wishlist after a restart offline', async ({ page }) => {
  await openAs(page, await newCouple(), '/vendors');
  await searchFor(page, 'Seagrape Lawn');
  await expect(text(page, '1 vendor')).toBeVisible();
  await button(page, 'Save Seagrape Lawn').click();
  await expect(button(page, 'Remove Seagrape Lawn from wishlist')).toBeVisible();

  await goOffline(page);
  await page.goto('/');
  await tab(page, 'Plan').click();
  await tab(page, 'Wishlist').click();
  await expect(page.getByRole('status').getByText(/You're offline/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Venue' })).toBeVisible();
  await expect(tile(page, 'Seagrape Lawn')).toBeVisible();
});

test('check 6: a 4th vendor in compare replaces the oldest, once confirmed', async ({ page }) => {
  await openAsVisitor(page, '/vendors');
  await compare(page, ['Pimento Hill', 'Seagrape Lawn', 'Petal & Palm']);
  await openVendor(page, 'Bassline Nights');
  await button(page, /^Add to compare/).click();
  await button(page, 'Cancel').click();
  await button(page, /^Add to compare/).click();
  await expect(text(page, 'Replace Pimento Hill?')).toBeVisible();
  await button(page, 'Replace').click();

  await button(page, /^3 of 3 chosen/).click();
  await expect(page.getByRole('columnheader')).toHaveText([
    'Seagrape Lawn',
    'Petal & Palm',
    'Bassline Nights',
  ]);
});

test('check 11: the Review form appears only after Hire', async ({ page }) => {
  const [couple, vendor] = await Promise.all([newCouple(), addVendor()]);
  await openAs(page, couple, `/review/${vendor.id}`);
  await expect(text(page, 'Hire this vendor first')).toBeVisible();
  await button(page, 'See the vendor').click();
  await expect(button(page, 'Hire')).toBeVisible();
  await expect(button(page, 'Write a review')).toBeHidden();

  // Keeps the Hire in the outbox until the review is posted.
  const syncs = `${API_URL}/rest/v1/rpc/sync_plan`;
  await page.route(syncs, (route) => route.fulfill({ status: 503, json: { code: '' } }));
  await button(page, 'Hire').click();
  await expect(field(page, 'Amount')).toHaveValue('250,000');
  await button(page, 'Add to budget').click();
  await expect(button(page, 'Booked')).toBeVisible();

  await button(page, 'Write a review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Your review').fill('A lovely lawn, and kind people.');
  await page.unroute(syncs);
  await button(page, 'Post review').click();
  await expect(page.getByRole('img', { name: 'Rated 4.0 out of 5, from 1 review' })).toBeVisible();
  expect([
    ...(await sql`select planned_jmd from budget_items where vendor_id = ${vendor.id}`),
  ]).toEqual([{ planned_jmd: 250_000 }]);
});
