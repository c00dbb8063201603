import { newCouple, sql } from '../../tests/support/backend';
import { button, expect, field, openAs, test } from '../support/app';

test('Tab goes down a long list in order, from a row that was just added', async ({ page }) => {
  const couple = await newCouple();
  const names = Array.from({ length: 30 }, (_, index) => `Guest ${10 + index}`);
  await sql`insert into guests ${sql(names.map((name) => ({ wedding_id: couple.wedding.id, name })))}`;
  await openAs(page, couple, '/plan?tool=guests');
  await expect(button(page, /^Guest 10/)).toBeVisible();
  await button(page, 'Add a guest').click();
  await field(page, 'Name').fill('Aunt Pearl');
  await button(page, 'Save').click();
  await expect(button(page, /^Aunt Pearl/)).toBeVisible();

  const rows = page.getByRole('checkbox', { name: /^Select / });
  await expect(rows.first()).toHaveAccessibleName('Select Aunt Pearl');
  await button(page, /^Aunt Pearl/).focus();
  for (const name of names) {
    const below = page.locator(':focus').locator('xpath=following::*[@role="checkbox"][1]');
    await expect(below).toHaveAccessibleName(`Select ${name}`);
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(button(page, new RegExp(`^${name}`))).toBeFocused();
  }
});

test('a refused form puts the cursor in its first faulty field, and drops each error once mended', async ({
  page,
}) => {
  await openAs(page, await newCouple(), '/guest/new');
  await field(page, 'Email').fill('pearl@');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Aunt Pearl');
  await expect(page.getByRole('alert')).toHaveCount(1);
  await expect(field(page, 'Name')).toHaveValue('Aunt Pearl');
});

test('Enter in a faulty field leaves the cursor there', async ({ page }) => {
  await page.goto('/ask-code');
  await field(page, 'Email').fill('pearl@');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  // Enter takes the focus away on a timer, and the form brings it back on another.
  await page.evaluate(() => new Promise((resume) => setTimeout(resume)));
  await expect(field(page, 'Email')).toBeFocused();
});
