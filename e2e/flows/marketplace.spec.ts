import { newStaff, newUser, sql } from '../../tests/support/backend';
import { addListing, addPhoto, addVendor } from '../../tests/support/catalogue';
import { say } from '../../tests/support/chat';
import { button, expect, openAs, openAsVisitor, test, text } from '../support/app';

test('a gallery swipes, opens full screen in the same place, and fetches only what is seen', async ({
  page,
}) => {
  const staff = await newStaff();
  const photos = await Promise.all([1, 2, 3, 4].map(() => addPhoto(staff, 'catalogue')));
  const vendor = await addVendor({ photo_urls: photos });
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await openAsVisitor(page, `/vendor/${vendor.id}`);

  await button(page, 'Enlarge photo 1 of 4').hover();
  await page.mouse.wheel(390, 0);
  await expect(text(page, '2 / 4')).toBeVisible();
  await button(page, 'Enlarge photo 2 of 4').click();
  const enlarged = (index) => page.getByRole('dialog').locator(`img[src$="${photos[index]}"]`);
  await expect(enlarged(1)).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Next photo').click();
  await expect(enlarged(2)).toBeInViewport({ ratio: 0.9 });
  await page.keyboard.press('Escape');
  await expect(text(page, '3 / 4')).toBeVisible();
  await expect(button(page, 'Enlarge photo 3 of 4')).toBeInViewport({ ratio: 0.9 });
  expect(photos.filter((photo) => fetched.some((url) => url.endsWith(photo)))).toEqual(
    photos.slice(0, 3),
  );
});

test('scrolling reaches each dress once, though one sells on the way', async ({ page }) => {
  const seller = await newUser();
  const twin = { photo_urls: [await addPhoto(seller, 'dresses')], created_at: '2020-01-01' };
  const listings = await Promise.all(Array.from({ length: 50 }, () => addListing(seller, twin)));
  await sql`update dress_listings set created_at = '2020-01-01 12:00:00.123456Z' where seller_id = ${seller.id}`;
  const ids = listings.map(({ id }) => id).sort();
  const served = [];
  await page.route('**/rest/v1/dress_listings*', async (route) => {
    const response = await route.fetch();
    served.push(...(await response.json()).map(({ id }) => id).filter((id) => ids.includes(id)));
    if (served[0]) await sql`update dress_listings set status = 'sold' where id = ${served[0]}`;
    await route.fulfill({ response });
  });

  await openAsVisitor(page, '/dresses');
  await button(page, /^Lace mermaid/).hover();
  const last = listings.find(({ id }) => id === ids.at(-1));
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(text(page, last.title)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
  expect(served).toEqual(ids);
});

test('a buyer reports a listing, and messages its seller', async ({ page }) => {
  const [buyer, seller] = await Promise.all([newUser(), newUser()]);
  const listing = await addListing(seller);
  await openAs(page, buyer, `/dress/${listing.id}`);
  await expect(page.locator(`img[src*="${listing.photo_urls[0]}"]`)).toHaveJSProperty(
    'naturalWidth',
    720,
  );
  await button(page, 'Report this listing').click();
  await page.getByRole('radio', { name: 'Scam' }).click();
  await button(page, 'Send report').click();
  await expect(text(page, /We'll look into it/)).toBeVisible();

  await button(page, 'Message seller').click();
  await expect(page).toHaveURL(/\/thread\/[\da-f-]{36}$/);
  await expect(text(page, listing.title)).toBeVisible();
});

test('a chat card opens its vendor, and outlives one that is unpublished or deleted', async ({
  page,
}) => {
  const user = await newUser();
  const vendors = await Promise.all([addVendor(), addVendor(), addVendor()]);
  for (const { id } of vendors) await say(user, user.id, '', { vendor: id });
  await sql`update vendors set published = false where id = ${vendors[0].id}`;
  await sql`delete from vendors where id = ${vendors[1].id}`;
  await openAs(page, user, `/thread/${user.id}`);
  await expect(text(page, 'This vendor is no longer listed')).toHaveCount(2);
  await button(page, new RegExp(vendors[2].name)).click();
  await expect(text(page, vendors[2].description)).toBeVisible();
});
