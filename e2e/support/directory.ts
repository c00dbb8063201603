import { API_URL } from '../../tests/support/backend';
import { button, expect } from './app';

export const SEARCHES = `${API_URL}/rest/v1/rpc/search_vendors*`;

export const tile = (page, name) => button(page, new RegExp(`^${name}`));
export const searchFor = (page, words) => page.getByRole('searchbox').fill(words);

/** From the Vendors tab. */
export async function openVendor(page, name) {
  await searchFor(page, name);
  await tile(page, name).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

/** From the Vendors tab, and back to it. */
export async function compare(page, names) {
  for (const name of names) {
    await openVendor(page, name);
    await button(page, `Add to compare: ${name}`).click();
    await button(page, 'Back').click();
  }
}
