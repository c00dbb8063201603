import { randomUUID } from 'node:crypto';
import { API_URL, newStaff } from '../../tests/support/backend';
import { addVendor } from '../../tests/support/catalogue';
import { button, expect, field, openAs, tab, test, text } from '../support/app';
import { photograph } from '../support/photograph';
import { addPhotos } from '../support/photos';

const firstMenu = (page) => button(page, /^More: /).first();

test('the vendor editor', async ({ page }) => {
  await addVendor({
    name: 'The Very Grand Blue Mountain Fern and Ginger Lily Company Ltd',
    published: false,
  });
  await openAs(page, await newStaff(), '/staff/catalogue/vendors');
  await firstMenu(page).waitFor();
  await photograph(page, 'editor-vendors');

  await button(page, 'New vendor').click();
  await field(page, 'Name').fill('Breadfruit Terrace');
  await addPhotos(page, ['house', 'beach']);
  await expect(button(page, 'Photo 2')).toBeVisible();
  let held;
  await page.route(`${API_URL}/storage/v1/object/catalogue/**`, (route) =>
    route.request().url().includes('.thumb.') ? route.continue() : (held = route),
  );
  await addPhotos(page, ['cake']);
  await expect.poll(() => !!held).toBe(true);
  await photograph(page, 'editor-uploading');
  await held.abort();
  await button(page, 'Publish').click();
  await expect(text(page, 'Please check: Photos, Category, Parish.')).toBeVisible();
  await photograph(page, 'editor-faults');
  await button(page, 'Photo 2').click();
  await photograph(page, 'editor-photo-actions');
});

test('the deal editor', async ({ page }) => {
  await openAs(page, await newStaff(), '/staff/catalogue/deals/new');
  await button(page, 'Choose a vendor').click();
  await page.getByRole('searchbox').fill('pimento hill');
  await button(page, /^Pimento Hill/)
    .first()
    .waitFor();
  await photograph(page, 'editor-vendor-picker');
  await button(page, /^Pimento Hill/)
    .first()
    .click();
  await photograph(page, 'editor-deal');
});

test('the post editor', async ({ page }) => {
  await openAs(page, await newStaff(), '/staff/catalogue/posts/new');
  await field(page, 'Post').fill(
    '## If it rains\n\nShowers pass **quickly**, so plan to wait one out.',
  );
  await addPhotos(page, ['beach'], 'Pictures in the post');
  await button(page, 'Photo 1').waitFor();
  await photograph(page, 'editor-post');
  await tab(page, 'Preview').click();
  await photograph(page, 'editor-post-preview');
});

test('an editor that is empty or failing, and a record that is gone', async ({ page }) => {
  const entries = `${API_URL}/rest/v1/rpc/catalogue_entries`;
  await page.route(entries, (route) => route.fulfill({ status: 500, json: { code: 'XX000' } }));
  await openAs(page, await newStaff(), '/staff/catalogue/vendors');
  await expect(text(page, "That didn't load")).toBeVisible();
  await page.route(entries, (route) => route.fulfill({ json: [] }));
  await button(page, 'Try again').click();
  await expect(text(page, 'No vendors yet')).toBeVisible();
  await photograph(page, 'editor-empty');
  await page.goto(`/staff/catalogue/posts/${randomUUID()}`);
  await expect(text(page, 'This has been deleted')).toBeVisible();
  await photograph(page, 'editor-gone');
});

test('the real wedding and product editors', async ({ page }) => {
  await openAs(page, await newStaff(), '/staff');
  for (const [tool, name] of [
    [/^Real weddings/, 'wedding'],
    [/^Products/, 'product'],
  ]) {
    await button(page, tool).click();
    await firstMenu(page).waitFor();
    await photograph(page, `editor-${name}s`);
    await button(page, / · /).first().click();
    await button(page, 'Add: Photos').waitFor();
    await photograph(page, `editor-${name}`);
    await button(page, 'Close').click();
    await button(page, 'Back').click();
  }
});
