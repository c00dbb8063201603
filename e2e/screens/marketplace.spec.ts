import { API_URL, newStaff, newUser, sql } from '../../tests/support/backend';
import { addListing, addVendor } from '../../tests/support/catalogue';
import { say } from '../../tests/support/chat';
import {
  button,
  expect,
  goOffline,
  goOnline,
  openAs,
  openAsVisitor,
  tab,
  test,
  text,
} from '../support/app';
import { photograph } from '../support/photograph';

test('discover and dresses', async ({ page }) => {
  await openAsVisitor(page, '/discover');
  await expect(button(page, /^Lace mermaid/)).toBeVisible();
  await photograph(page, 'discover');
  await button(page, 'See all: Dresses for sale').click();
  await photograph(page, 'dresses');
  await button(page, /^Ivory A-line/).click();
  await expect(text(page, 'Keisha')).toBeVisible();
  await photograph(page, 'dress');
  await button(page, 'Enlarge photo 1 of 3').click();
  await button(page, 'Next photo').dblclick();
  await photograph(page, 'dress-photos');
});

test('dresses that are loading, failing, none or offline', async ({ page }) => {
  const listings = `${API_URL}/rest/v1/dress_listings*`;
  await page.route(listings, () => undefined);
  await openAsVisitor(page, '/dresses');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await photograph(page, 'dresses-loading');

  await page.route(listings, (route) => route.fulfill({ status: 500, json: { code: 'XX000' } }));
  await page.reload();
  await expect(text(page, "That didn't load")).toBeVisible();
  await page.route(listings, (route) => route.fulfill({ json: [] }));
  await button(page, 'Try again').click();
  await expect(text(page, 'No dresses just now')).toBeVisible();
  await photograph(page, 'dresses-empty');

  await page.unroute(listings);
  await page.goto('/');
  await tab(page, 'Discover').waitFor();
  await goOffline(page);
  await tab(page, 'Discover').click();
  await photograph(page, 'discover-offline');
  await goOnline(page);
  await expect(button(page, /^Lace mermaid/)).toBeVisible();
});

test("a seller's own listing, and a link that leads to none", async ({ page }) => {
  const seller = await newUser();
  const { id } = await addListing(seller, { status: 'pendingReview', price_jmd: 2_000_000 });
  await openAs(page, seller, `/dress/${id}`);
  await expect(text(page, /once our team has approved it/)).toBeVisible();
  await expect(button(page, 'Message seller')).toBeHidden();
  await photograph(page, 'dress-own');
  await page.goto(`/dress/${id.slice(0, 20)}`);
  await expect(text(page, "This dress isn't for sale")).toBeVisible();
});

test('vendors', async ({ page }) => {
  const [pimentoHill] =
    await sql`select id from vendors where name = 'Pimento Hill' order by created_at`;
  await openAsVisitor(page, `/vendor/${pimentoHill.id}`);
  await expect(text(page, 'J$300,000–750,000')).toBeVisible();
  await photograph(page, 'vendor');

  const bare = await addVendor({
    name: 'The Very Grand Blue Mountain Orchid and Ginger Lily Company',
    category: 'florist',
    price_max_jmd: 99_000_000,
    photo_urls: ['missing.webp'],
  });
  await page.goto(`/vendor/${bare.id}`);
  await expect(page.locator('img[src*="bouquet"]')).toBeVisible();
  await photograph(page, 'vendor-bare');

  await sql`update vendors set published = false where id = ${bare.id}`;
  await page.reload();
  await expect(text(page, 'This vendor is no longer listed')).toBeVisible();
  await photograph(page, 'vendor-gone');
});

test('the vendor picker', async ({ page }) => {
  const [user, staff] = await Promise.all([newUser(), newStaff()]);
  await say(user, user.id, 'Who makes black cake?');
  await openAs(page, staff, `/thread/${user.id}`);
  await button(page, /vendor/i).click();
  await expect(button(page, /^Bassline Nights/)).toBeVisible();
  await photograph(page, 'vendor-picker');
  await page.getByRole('searchbox').fill('%_, (');
  await expect(text(page, 'No vendors found')).toBeVisible();
  await page.getByRole('searchbox').fill('dawns cake');
  await expect(button(page, /^Miss Dawn's Oven/)).toBeVisible();
});
