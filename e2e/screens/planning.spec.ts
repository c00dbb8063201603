import { DEMO_EMAILS } from '../../dev/seed/logins';
import { addGuest, newCouple } from '../../tests/support/backend';
import { button, expect, field, goOffline, openAs, tab, test, text } from '../support/app';
import { photograph } from '../support/photograph';

const tanya = { email: DEMO_EMAILS.couple };

test('home and profile', async ({ page }) => {
  await openAs(page, tanya);
  await expect(text(page, 'Up next')).toBeVisible();
  await photograph(page, 'home');
  await tab(page, 'Profile').click();
  await photograph(page, 'profile');
  await button(page, /^Wedding details/).click();
  await photograph(page, 'wedding-details');
  await field(page, 'Venue').fill('Pimento Hill');
  await button(page, 'Close').click();
  await expect(button(page, 'Keep editing')).toBeVisible();
  await photograph(page, 'discard-question');
});

test('the checklist', async ({ page }) => {
  await openAs(page, tanya, '/plan');
  await button(page, 'Hide done').click();
  await photograph(page, 'checklist');
  await button(page, 'Add a task').click();
  await photograph(page, 'task-new');
  await button(page, 'Close').click();
  await button(page, /^Book your marriage officer/).click();
  await goOffline(page);
  await photograph(page, 'task-offline');
});

test('guests', async ({ page }) => {
  await openAs(page, tanya, '/plan?tool=guests');
  await page.getByRole('checkbox', { name: 'Select Devon Campbell' }).click();
  await photograph(page, 'guests');
  await button(page, 'Add a guest').click();
  await photograph(page, 'guest-new');
  await button(page, 'Close').click();
  await button(page, /^Aunt Pearl/).click();
  await photograph(page, 'guest');
  await button(page, /^Change their answer/).click();
  await photograph(page, 'guest-answer');
  await button(page, 'Close').click();
  await button(page, 'Edit').click();
  await photograph(page, 'guest-form');
});

test('a first guest list and its invitations', async ({ page }) => {
  const couple = await newCouple();
  const tables = '**/rest/v1/**';
  await page.route(tables, (route) => route.fulfill({ status: 500, json: { code: 'XX000' } }));
  await openAs(page, couple, '/plan?tool=guests');
  await expect(text(page, "That didn't load")).toBeVisible();
  await photograph(page, 'plan-failed');
  await page.unroute(tables);
  await page.reload();
  await expect(text(page, "Who's coming?")).toBeVisible();
  await photograph(page, 'guests-empty');

  await addGuest(couple);
  await addGuest(couple, { name: 'Miss Ivy', email: null });
  await addGuest(couple, { name: 'Kemar Reid', email: 'kemar@nowhere.invalid' });
  await page.reload();
  await button(page, 'Select all').click();
  await button(page, 'Send invitations').click();
  await expect(button(page, 'Done')).toBeVisible();
  await photograph(page, 'invitations-report');

  await page.goto('/guest/cut-short');
  await expect(page.getByRole('heading', { level: 2 })).toBeVisible();
  await photograph(page, 'guest-gone');
});
