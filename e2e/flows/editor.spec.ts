import { randomUUID } from 'node:crypto';
import { API_URL, daysFromNow, newStaff, sql } from '../../tests/support/backend';
import { addVendor } from '../../tests/support/catalogue';
import {
  button,
  choose,
  expect,
  field,
  openAs,
  openAsVisitor,
  pickDate,
  tab,
  test,
  text,
} from '../support/app';
import { addPhotos } from '../support/photos';

const unique = (words) => `${words} ${randomUUID().slice(0, 6)}`;

async function openEditor(page, path) {
  await openAs(page, await newStaff(), `/staff/catalogue/${path}`);
}

/** Gives the record that it made. */
async function publish(page, table) {
  await expect(page.getByRole('progressbar', { name: /uploading/ })).toHaveCount(0);
  const request = page.waitForRequest(`${API_URL}/rest/v1/${table}`);
  await button(page, 'Publish').click();
  await expect(text(page, 'Now published')).toBeVisible();
  return (
    await sql`select * from ${sql(table)} where id = ${(await request).postDataJSON().id}`
  )[0];
}

async function addPhoto(page, scene, label) {
  await addPhotos(page, [scene], label);
  await expect(button(page, 'Photo 1').last()).toBeVisible();
}

async function pickVendor(page, action, { name }) {
  await button(page, action).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await button(page, new RegExp(`^${name}`)).click();
}

async function visit(newWindow, path) {
  const page = await newWindow();
  await openAsVisitor(page, path);
  return page;
}

const picture = (page, path) => page.locator(`img[src$="${path}"]`);

test('staff publish a vendor, a visitor sees it, and unpublishing takes it down', async ({
  page,
  newWindow,
}) => {
  const name = unique('Breadfruit Terrace');
  await openAs(page, await newStaff(), '/staff');
  await button(page, /^Vendors/).click();
  await page.getByRole('searchbox').fill(name);
  await expect(text(page, 'Nothing found')).toBeVisible();
  await button(page, 'New vendor').click();
  await addPhoto(page, 'house');
  await field(page, 'Name').fill(name);
  await choose(page, 'Category', 'Venue');
  await choose(page, 'Parish', 'Portland');
  await field(page, 'Lowest price').fill('150k');
  await field(page, 'Highest price').fill('90,000');
  await field(page, 'Phone').fill('555 0142');
  await field(page, 'Website').fill('example.com/terrace');
  await button(page, 'Publish').click();
  await expect(text(page, "The highest price can't be below the lowest.")).toBeVisible();
  await field(page, 'Highest price').fill('400k');
  const vendor = await publish(page, 'vendors');
  expect(vendor).toMatchObject({ phone: '+18765550142', website: 'https://example.com/terrace' });

  const visitor = await visit(newWindow, `/vendor/${vendor.id}`);
  await expect(text(visitor, 'J$150,000–400,000')).toBeVisible();
  await expect(picture(visitor, vendor.photo_urls[0])).toBeVisible();

  await button(page, `More: ${name}`).click();
  await button(page, 'Unpublish').click();
  await button(page, new RegExp(`^${name}.*Unpublished`)).click();
  await expect(page.getByRole('switch', { name: /^Published/ })).not.toBeChecked();
  await visitor.reload();
  await expect(text(visitor, 'This vendor is no longer listed')).toBeVisible();

  await button(page, 'Delete vendor').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Nothing found')).toBeVisible();
});

test('a deal is published once, though the first answer is lost', async ({ page, newWindow }) => {
  const vendor = await addVendor();
  await openEditor(page, 'deals/new');
  await pickVendor(page, 'Choose a vendor', vendor);
  await field(page, 'Title').fill('A free hour of steel pan');
  await pickDate(page, 'Last day', daysFromNow(95));
  await page.route(`${API_URL}/rest/v1/deals`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Publish').click();
  await button(page, 'Try again').click();
  await expect(text(page, 'Now published')).toBeVisible();
  await expect(
    text(await visit(newWindow, `/vendor/${vendor.id}`), 'A free hour of steel pan'),
  ).toHaveCount(1);
});

test("a last day's error goes when the first day is corrected", async ({ page }) => {
  const dayOfMonth = (day) => daysFromNow(35).slice(0, 8) + day;
  await openEditor(page, 'deals/new');
  await pickVendor(page, 'Choose a vendor', await addVendor());
  await field(page, 'Title').fill('A free hour of steel pan');
  await pickDate(page, 'Last day', dayOfMonth(15));
  await pickDate(page, 'First day', dayOfMonth(20));
  await button(page, 'Publish').click();
  await expect(text(page, 'Please check: Last day.')).toBeVisible();
  await pickDate(page, 'First day', dayOfMonth(10));
  await expect(text(page, /^Please check/)).toBeHidden();
});

test('a real wedding credits vendors, and a visitor sees the published ones', async ({
  page,
  newWindow,
}) => {
  const [shown, hidden] = await Promise.all([addVendor(), addVendor({ published: false })]);
  await openEditor(page, 'real_weddings/new');
  await addPhoto(page, 'beach');
  await field(page, 'Title').fill(unique('Sunrise at Long Bay'));
  await choose(page, 'Parish', 'Portland');
  await pickDate(page, 'Wedding date', daysFromNow(1));
  await pickVendor(page, 'Credit a vendor', shown);
  await pickVendor(page, 'Credit a vendor', hidden);
  const wedding = await publish(page, 'real_weddings');
  expect(wedding.vendor_ids).toEqual([shown.id, hidden.id]);

  const visitor = await visit(newWindow, `/real-wedding/${wedding.id}`);
  await expect(text(visitor, shown.name)).toBeVisible();
  await expect(text(visitor, hidden.name)).toBeHidden();
});

test('a post with a picture is previewed, published and read', async ({ page, newWindow }) => {
  await openEditor(page, 'posts/new');
  await field(page, 'Title').fill(unique('If it rains'));
  await choose(page, 'Topic', 'Planning');
  await field(page, 'Post').fill('## Hire a tent\n\nIt is **worth** it.');
  await addPhoto(page, 'house', 'Pictures in the post');
  await tab(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'Hire a tent' })).toBeVisible();
  const post = await publish(page, 'posts');
  const [, path] = /it\.\n\n!\[\]\((posts\/.+)\)$/.exec(post.body);

  const visitor = await visit(newWindow, `/post/${post.id}`);
  await expect(visitor.getByRole('heading', { name: 'Hire a tent' })).toBeVisible();
  await expect(picture(visitor, path)).not.toHaveJSProperty('naturalWidth', 0);
});

test('a product goes on sale, and editing it never undoes a sale', async ({ page, newWindow }) => {
  const name = unique('Straw fan');
  await openEditor(page, 'products/new');
  await field(page, 'Name').fill(name);
  await choose(page, 'Category', 'Gifts');
  await field(page, 'Price').fill('1,250');
  await field(page, 'Stock').fill('10');
  await field(page, 'Sizes or options').fill('Natural\nGold');
  const { id, options } = await publish(page, 'products');
  expect(options).toEqual(['Natural', 'Gold']);

  const stock = async () => (await sql`select stock from products where id = ${id}`)[0].stock;
  async function editWhileTwoSell(label, value) {
    await button(page, new RegExp(`^${name}`)).click();
    await field(page, label).fill(value);
    await sql`update products set stock = stock - 2 where id = ${id}`;
    await button(page, 'Save').click();
  }
  await editWhileTwoSell('Price', '1,400');
  await expect(button(page, new RegExp(`^${name}.*1,400 · 8 in stock`))).toBeVisible();
  await editWhileTwoSell('Stock', '28');
  await expect(text(page, /^Stock changed to 6/)).toBeVisible();
  expect(await stock()).toBe(6);
  await field(page, 'Stock').fill('26');
  await button(page, 'Save').click();
  await expect.poll(stock).toBe(26);

  await expect(text(await visit(newWindow, `/product/${id}`), name).first()).toBeVisible();
});
