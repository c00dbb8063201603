import { newCouple, sql } from '../../tests/support/backend';
import { newTitle } from '../../tests/support/selling';
import { button, choose, expect, field, openAs, text } from './app';
import { addPhotos } from './photos';

export const feeButton = (page) => button(page, 'Pay J$1,500 listing fee');
export const searchBox = (page) => page.getByRole('searchbox', { name: 'Search dresses' });

export async function fillListing(page, title) {
  await addPhotos(page, ['dress', 'bouquet']);
  await field(page, 'Title').fill(title);
  await field(page, 'Designer').fill('Handmade');
  await field(page, 'Size').fill('10');
  await page.getByRole('radio', { name: 'Like new' }).click();
  await field(page, 'Price').fill('65k');
  await choose(page, 'Parish', 'St Ann');
  await field(page, 'Description').fill('Worn once, dry-cleaned.');
  await expect(button(page, 'Photo 2')).toBeVisible();
}

/** Takes a new couple from the marketplace as far as the fee's button. */
export async function reachFee(page) {
  const [seller, title] = [await newCouple(), newTitle()];
  await openAs(page, seller, '/dresses');
  await button(page, 'Sell dress').click();
  await fillListing(page, title);
  const statuses = async () =>
    (await sql`select status from dress_listings where seller_id = ${seller.id}`).map(
      ({ status }) => status,
    );
  return { seller, title, statuses };
}

/** Looks for a dress in a marketplace loaded afresh. */
export async function expectOnSale(page, title, onSale) {
  await page.goto('/dresses');
  await searchBox(page).fill(title);
  await expect(text(page, onSale ? title : 'No dresses match')).toBeVisible();
}

/** The queue is oldest first and every test shares it. */
export async function moveToHeadOfQueue(title) {
  await sql`update dress_listings set submitted_at = (select min(submitted_at) - interval '1 hour' from dress_listings)
    where title = ${title}`;
}

export async function openFromQueue(page, staff, title) {
  await moveToHeadOfQueue(title);
  await openAs(page, staff, '/staff/moderation');
  await text(page, title).click();
}

export async function filterBy(page, label, option) {
  await button(page, label).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}
