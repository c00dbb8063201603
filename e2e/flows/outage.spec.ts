// The device keeps its signal here and only the backend goes, so nothing tells the app but its own requests.
import { addGuest, API_URL, newCouple, newStaff, sql } from '../../tests/support/backend';
import { addVendor } from '../../tests/support/catalogue';
import { hire, newMark } from '../../tests/support/directory';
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
import { searchFor, tile } from '../support/directory';
import { addPhotos } from '../support/photos';
import { feeButton, reachFee } from '../support/selling';
import { cardPage, payButton, reachCheckout } from '../support/shop';

const BACKEND = `${API_URL}/**`;
const WILL_LOAD = 'This will load by itself when your connection is back.';
const NOT_SENT = /^(We can't reach Irie Do just now|You're offline\. Connect and try again)/;

async function withBackendDown(page, meanwhile) {
  const banner = page
    .getByRole('status')
    .getByText(/^You're offline(?!\. Connect)/)
    .first();
  await page.route(BACKEND, (route) => route.abort('connectionrefused'));
  await meanwhile();
  await expect(banner).toBeVisible();
  await page.unroute(BACKEND);
  await expect(banner).toBeHidden();
}

/** Submits a form during an outage, and again after it with nothing typed twice. */
async function submitThroughOutage(page, submit, label) {
  const typed = await field(page, label).inputValue();
  await withBackendDown(page, async () => {
    await submit.click();
    await expect(text(page, NOT_SENT)).toBeVisible();
  });
  await expect(field(page, label)).toHaveValue(typed);
  await submit.or(button(page, 'Try again')).click();
}

test("a visitor's search says that it can't load, then loads by itself", async ({ page }) => {
  const vendor = await addVendor();
  await openAsVisitor(page, '/vendors');
  await expect(text(page, /^[\d,]+ vendors$/)).toBeVisible();
  await withBackendDown(page, async () => {
    await searchFor(page, vendor.name);
    await expect(text(page, WILL_LOAD)).toBeVisible();
  });
  await expect(tile(page, vendor.name)).toBeVisible();
});

test("each list says that it can't load, then loads by itself", async ({ page }) => {
  const lists = {
    '/deals': /^Ends /,
    '/shop': /^J\$/,
    '/dresses': /^J\$/,
    '/real-weddings': /\d vendors?/,
    '/advice': /\d min/,
    '/messages': 'No dress messages yet',
  };
  await openAs(page, await newCouple(), '/profile');
  await expect(button(page, 'Sign out')).toBeVisible();
  for (const [path, content] of Object.entries(lists)) {
    await withBackendDown(page, async () => {
      await page.goto(path);
      await expect(text(page, WILL_LOAD), path).toBeVisible();
    });
    await expect(text(page, content).first(), path).toBeVisible();
  }
});

test('Home loads by itself after an outage, and carries on through the next', async ({ page }) => {
  const couple = await newCouple();
  await withBackendDown(page, async () => {
    await openAs(page, couple);
    await expect(text(page, WILL_LOAD)).toBeVisible();
  });
  await expect(text(page, /^Ends /).first()).toBeVisible();

  await withBackendDown(page, async () => {
    await page.getByRole('checkbox', { name: 'Done: Book your marriage officer' }).click();
    await addGuest(couple, { attending: true, party_count: 2 });
    await expect(text(page, '100 days')).toBeVisible();
  });
  await expect(button(page, /^RSVPs.*2 attending/)).toBeVisible();
  await expect
    .poll(() => sql`select title from tasks where wedding_id = ${couple.wedding.id} and done`)
    .toEqual([{ title: 'Book your marriage officer' }]);
});

test("a visitor's Home says that it is offline, then fills by itself", async ({ page }) => {
  await withBackendDown(page, () => openAsVisitor(page));
  await expect(text(page, /^Ends /).first()).toBeVisible();
});

test('a guest added during an outage shows at once, and syncs by itself', async ({ page }) => {
  const couple = await newCouple();
  await openAs(page, couple, '/plan');
  await tab(page, 'Guests').click();
  await button(page, 'Add a guest').first().click();
  await field(page, 'Name').fill('Aunt Pearl');
  await withBackendDown(page, async () => {
    await button(page, 'Save').click();
    await expect(text(page, 'Aunt Pearl')).toBeVisible();
  });
  await expect
    .poll(() => sql`select name from guests where wedding_id = ${couple.wedding.id}`)
    .toEqual([{ name: 'Aunt Pearl' }]);
});

test('a review outlasts an outage', async ({ page }) => {
  const [couple, vendor] = await Promise.all([newCouple(), addVendor()]);
  await hire(couple, vendor);
  await openAs(page, couple, `/review/${vendor.id}`);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Your review').fill('A lovely lawn, and kind people.');
  await submitThroughOutage(page, button(page, 'Post review'), 'Your review');
  await expect
    .poll(() => sql`select rating, text from reviews where vendor_id = ${vendor.id}`)
    .toEqual([{ rating: 4, text: 'A lovely lawn, and kind people.' }]);
});

test('checkout outlasts an outage', async ({ page }) => {
  const { statuses } = await reachCheckout(page);
  await submitThroughOutage(page, payButton(page), 'Street or district');
  await cardPage(page);
  expect(await statuses()).toEqual(['pending']);
});

test('Sell dress outlasts an outage, and sends a stranded photo by itself', async ({ page }) => {
  const { statuses } = await reachFee(page);
  await withBackendDown(page, async () => {
    await addPhotos(page, ['cake']);
    await expect(button(page, 'Photo 3, not sent')).toBeVisible();
  });
  await expect(button(page, 'Photo 3')).toBeVisible();
  await submitThroughOutage(page, feeButton(page), 'Description');
  await cardPage(page);
  expect(await statuses()).toEqual(['awaitingFee']);
});

test("the staff's editor outlasts an outage", async ({ page }) => {
  const name = `Breadfruit Terrace ${newMark()}`;
  await openAs(page, await newStaff(), '/staff/catalogue/vendors/new');
  await field(page, 'Name').fill(name);
  await choose(page, 'Category', 'Venue');
  await choose(page, 'Parish', 'Portland');
  await submitThroughOutage(page, button(page, 'Publish'), 'Name');
  await expect(text(page, 'Now published')).toBeVisible();
  expect(await sql`select parish from vendors where name = ${name}`).toEqual([
    { parish: 'Portland' },
  ]);
});
