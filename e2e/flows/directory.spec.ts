import { VENDOR_SORTS } from '@/domain/vendorSearch';
import { chanceFrom } from '../../dev/seed/vendors/chance';
import { inventVendors } from '../../dev/seed/vendors/invent';
import { API_URL, newCouple, PASSWORD, sql, visitor } from '../../tests/support/backend';
import { addVendor } from '../../tests/support/catalogue';
import { addReviews, hire, newMark, review } from '../../tests/support/directory';
import {
  button,
  choose,
  expect,
  field,
  openAs,
  openAsVisitor,
  tab,
  test,
  text,
} from '../support/app';
import { compare, openVendor, SEARCHES, searchFor, tile } from '../support/directory';

async function scrollTo(page, target) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(target).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
}

test('paging reaches each of the 1,200 vendors exactly once, in every order', async () => {
  const demo = new Set(inventVendors(1200, chanceFrom('vendors')).map(({ id }) => id));
  expect(demo.size).toBe(1200);
  const api = visitor();
  for (const sort of VENDOR_SORTS) {
    const seen = [];
    for (let before = -1; before < seen.length;) {
      before = seen.length;
      const last = seen.at(-1);
      seen.push(
        ...(await api.rpc('search_vendors', { sort, after_rank: last?.rank, after_id: last?.id }))
          .data,
      );
    }
    expect(
      seen
        .map(({ id }) => id)
        .filter((id) => demo.has(id))
        .sort(),
    ).toEqual([...demo].sort());
  }
});

test('the grid scrolls to its last vendor, and a new order starts from the top', async ({
  page,
}) => {
  const town = newMark();
  await sql`insert into vendors (name, category, parish, town, price_min_jmd, published)
    select 'Tent ' || n, 'decor', 'Hanover', ${town}, n * 1000, true from generate_series(10, 69) n`;
  await openAsVisitor(page, '/vendors');
  await searchFor(page, town);
  await choose(page, 'Sort by', 'Lowest price');
  await expect(text(page, '60 vendors')).toBeVisible();
  await scrollTo(page, tile(page, 'Tent 69'));
  await choose(page, 'Sort by', 'Highest price');
  await expect(tile(page, 'Tent 69')).toBeInViewport();
  await expect(tile(page, 'Tent 66')).toBeInViewport();
});

test('old results stay while new ones load, and a slow reply never replaces a newer one', async ({
  page,
}) => {
  await openAsVisitor(page, '/vendors');
  await searchFor(page, 'seagrape lawn');
  await expect(text(page, '1 vendor')).toBeVisible();

  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route(SEARCHES, (route) =>
    route.request().postDataJSON().typed === 'cake' ? hold(route) : route.continue(),
  );
  await searchFor(page, 'cake');
  const slow = await held;
  await expect(tile(page, 'Seagrape Lawn')).toBeVisible();

  await searchFor(page, 'basline');
  await expect(tile(page, 'Bassline Nights')).toBeVisible();
  await slow.continue();
  await (await slow.request().response()).finished();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await expect(text(page, '1 vendor')).toBeVisible();
  await expect(tile(page, 'Bassline Nights')).toBeVisible();
});

test("a task's link opens its category afresh, each time", async ({ page }) => {
  await openAs(page, await newCouple({ date: null }), '/vendors');
  for (const typed of ['cake', 'negril']) {
    await searchFor(page, typed);
    await tab(page, 'Plan').click();
    await button(page, 'Find venues').first().click();
    await expect(page.getByRole('searchbox')).toHaveValue('');
    await expect(tile(page, 'Pimento Hill')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Venue', exact: true }).click();
    await expect(button(page, 'Category')).toBeVisible();
  }
});

for (const [action, then] of [
  ['Save', /^Remove .* from wishlist/],
  ['Hire', 'Add to budget'],
])
  test(`a visitor's ${action} carries on after signing in`, async ({ page }) => {
    const [couple, vendor] = await Promise.all([newCouple(), addVendor()]);
    await openAsVisitor(page, `/vendor/${vendor.id}`);
    await button(page, new RegExp(`^${action}`)).click();
    await field(page, 'Email').fill(couple.email);
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Sign in').click();
    await expect(button(page, then)).toBeVisible();
  });

test('the wishlist, budget and compare outlive vendors that are unpublished or deleted', async ({
  page,
}) => {
  const [couple, ...vendors] = await Promise.all([newCouple(), addVendor(), addVendor()]);
  await openAs(page, couple, '/vendors');
  for (const vendor of vendors) {
    await hire(couple, vendor);
    await compare(page, [vendor.name]);
    await button(page, `Save ${vendor.name}`).click();
  }
  await expect
    .poll(() => sql`select from wishlist_items where user_id = ${couple.id}`)
    .toHaveLength(2);
  await sql`update vendors set published = false where id = ${vendors[0].id}`;
  await sql`delete from vendors where id = ${vendors[1].id}`;

  for (const path of ['/plan?tool=budget', '/compare', '/plan?tool=wishlist']) {
    await page.goto(path);
    for (const { name } of vendors) await expect(text(page, name)).toBeVisible();
    if (!path.endsWith('budget')) await expect(text(page, 'No longer listed')).toHaveCount(2);
  }
  await button(page, `Remove ${vendors[1].name} from wishlist`).click();
  await expect(tile(page, vendors[1].name)).toBeHidden();
  await button(page, 'Undo').click();
  await tile(page, vendors[1].name).click();
  await expect(text(page, 'This vendor is no longer listed')).toBeVisible();
});

test('signing out empties compare, also when no vendor was opened since launch', async ({
  page,
}) => {
  const [couple, vendor] = await Promise.all([newCouple(), addVendor()]);
  await openAs(page, couple, '/vendors');
  await compare(page, [vendor.name]);
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue browsing')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(vendor.name);
});

test('a review stays text, and its author can edit and delete it', async ({ page }) => {
  const [couple, vendor] = await Promise.all([newCouple(), addVendor()]);
  const words = '<b>Lovely</b> [see](javascript:void(0))';
  await hire(couple, vendor);
  await review(couple, vendor, 5, words);
  await openAs(page, couple, '/vendors');
  await openVendor(page, vendor.name);
  await expect(text(page, words)).toBeVisible();

  await button(page, 'Edit your review').click();
  await page.getByRole('radio', { name: '3 stars' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Rated 3.0 out of 5, from 1 review' })).toBeVisible();
  await button(page, 'Edit your review').click();
  await button(page, 'Delete review').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No reviews yet')).toBeVisible();

  await button(page, 'Booked').click();
  await button(page, 'Open budget').click();
  await expect(tab(page, 'Budget')).toHaveAttribute('aria-selected', 'true');
});

test('a review closed on its way asks first, and is kept if it fails', async ({ page }) => {
  const [couple, vendor] = await Promise.all([newCouple(), addVendor()]);
  await hire(couple, vendor);
  await openAs(page, couple, '/vendors');
  await openVendor(page, vendor.name);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Your review').fill('Kind from the first call.');
  async function postAndClose() {
    let hold;
    const held = new Promise((resolve) => (hold = resolve));
    await page.route(`${API_URL}/rest/v1/rpc/save_review`, hold);
    await button(page, /^(Post review|Save)$/).click();
    const request = await held;
    await button(page, 'Close').click();
    await expect(text(page, 'Still saving')).toBeVisible();
    return request;
  }

  await (await postAndClose()).fulfill({ status: 500, json: { code: 'XX000' } });
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await expect(field(page, 'Your review')).toHaveValue('Kind from the first call.');

  const slow = await postAndClose();
  await button(page, 'Leave anyway').click();
  await expect(field(page, 'Your review')).toBeHidden();
  await slow.continue();
  await expect(text(page, 'Kind from the first call.')).toBeVisible();
  await expect(page).toHaveURL(`/vendor/${vendor.id}`);

  await button(page, 'Edit your review').click();
  await field(page, 'Your review').fill('Kind to the last dance.');
  await (await postAndClose()).continue();
  await expect(button(page, 'Edit your review')).toBeVisible();
  await expect(page).toHaveURL(`/vendor/${vendor.id}`);

  await button(page, 'Edit your review').click();
  await field(page, 'Your review').fill('Kind, and always on time.');
  const doomed = await postAndClose();
  await button(page, 'Leave anyway').click();
  await expect(button(page, 'Edit your review')).toBeVisible();
  await doomed.fulfill({ status: 500, json: { code: 'XX000' } });
  await expect(text(page, /^That wasn't saved\. \w/)).toBeVisible();
});

test('Hire is in sight on a wide window, however long the page', async ({ page }) => {
  const vendor = await addVendor({ description: 'A lawn by the sea.\n'.repeat(60) });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAsVisitor(page, `/vendor/${vendor.id}`);
  await expect(button(page, 'Hire')).toBeInViewport();
});

test('the oldest review can be reached, and reported', async ({ page }) => {
  const [couple, vendor] = await Promise.all([newCouple(), addVendor({ category: 'other' })]);
  await addReviews(vendor, 30);
  const [oldest] =
    await sql`select id, text from reviews where vendor_id = ${vendor.id} order by id`;
  await sql`update users set display_name = 'Pearl' from reviews where reviews.id = ${oldest.id} and users.id = user_id`;
  await openAs(page, couple, `/vendor/${vendor.id}`);
  await button(page, 'See all: Reviews').click();
  await scrollTo(page, text(page, oldest.text));
  await button(page, 'Report the review by Pearl').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  await expect.poll(() => sql`select from reports where target_id = ${oldest.id}`).toHaveLength(1);
});
