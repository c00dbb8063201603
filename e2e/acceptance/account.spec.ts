import { addGuest, newCouple, outside } from '../../tests/support/backend';
import { button, expect, field, openAs, tab, test } from '../support/app';

test('check 12: after deleting the account, the same email starts at an empty first-run form', async ({
  page,
}) => {
  const couple = await newCouple();
  await addGuest(couple);
  await openAs(page, couple);
  await tab(page, 'Profile').click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Continue browsing')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(couple.id);

  await button(page, 'Sign in with email').click();
  await field(page, 'Email').fill(couple.email);
  await button(page, 'Email me a code instead').click();
  await button(page, 'Email me a code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill((await outside(`/codes/to/${couple.email}`)).at(-1));
  await button(page, 'Continue').click();
  await expect(field(page, 'Your name')).toHaveValue('');
  await expect(field(page, "Your partner's name")).toHaveValue('');
});
