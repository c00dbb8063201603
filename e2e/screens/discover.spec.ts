import { DEMO_EMAILS } from '../../dev/seed/logins';
import {
  API_URL,
  daysFromNow,
  newCouple,
  newStaff,
  newUser,
  sql,
} from '../../tests/support/backend';
import { button, expect, openAs, openAsVisitor, tab, test, text } from '../support/app';
import { photograph } from '../support/photograph';

const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('deals and real weddings', async ({ page }) => {
  await openAsVisitor(page, '/deals');
  await expect(button(page, 'Copy code FRI15')).toBeVisible();
  await photograph(page, 'deals');
  await page.goto('/real-weddings');
  await expect(button(page, /^Barefoot at sunset/)).toBeVisible();
  await photograph(page, 'real-weddings');
  await button(page, /^A garden party/).click();
  await expect(button(page, /^Pimento Hill/)).toBeVisible();
  await photograph(page, 'real-wedding');
});

test('advice', async ({ page }) => {
  await openAsVisitor(page, '/advice');
  await expect(button(page, /^Black cake/)).toBeVisible();
  await photograph(page, 'advice');
  await button(page, /^Your marriage licence/).click();
  await expect(text(page, 'What to gather')).toBeVisible();
  await photograph(page, 'post');
  await scrollTo(text(page, 'The steps'));
  await photograph(page, 'post-steps');
  await page.goBack();
  await button(page, /^Black cake/).click();
  await scrollTo(text(page, 'When'));
  await photograph(page, 'post-table');
});

test('a catalogue that is loading, failing or empty', async ({ page }) => {
  const lists = new RegExp(`^${API_URL}/rest/v1/.*(deals|weddings|posts|dress|listings)`);
  await page.route(lists, () => undefined);
  await openAsVisitor(page, '/discover');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await photograph(page, 'discover-loading');

  await page.route(lists, (route) => route.fulfill({ status: 500, json: { code: 'XX000' } }));
  await page.reload();
  await expect(text(page, "That didn't load")).toBeVisible();
  await photograph(page, 'discover-failed');
  await page.route(lists, (route) => route.fulfill({ json: [] }));
  await button(page, 'Try again').click();
  await expect(text(page, 'Ideas are on their way')).toBeVisible();
  await photograph(page, 'discover-empty');

  for (const [shortcut, words] of [
    ['Deals', 'No deals just now'],
    ['Weddings', 'The first weddings are on their way'],
    ['Advice', 'Nothing to read here yet'],
  ]) {
    await button(page, shortcut).click();
    await expect(text(page, words)).toBeVisible();
    await button(page, 'Back').click();
  }
  await tab(page, 'Home').click();
  await photograph(page, 'home-empty-catalogue');

  await page.unroute(lists);
  await page.goto('/real-wedding/cut-short');
  await expect(text(page, 'This wedding is no longer shown')).toBeVisible();
  await page.goto('/post/cut-short');
  await expect(text(page, 'This post is no longer here')).toBeVisible();
  await photograph(page, 'post-gone');
});

test('Home for each kind of reader', async ({ page, newWindow }) => {
  await openAsVisitor(page);
  await expect(text(page, 'Featured deals')).toBeVisible();
  await photograph(page, 'home-visitor');

  const married = await newCouple();
  await sql`update weddings set date = ${daysFromNow(-9)} where id = ${married.wedding.id}`;
  const readers = {
    'no-wedding': await newUser(),
    staff: await newStaff(),
    married,
    deals: { email: DEMO_EMAILS.couple },
  };
  for (const [name, account] of Object.entries(readers)) {
    const window = await newWindow();
    await openAs(window, account);
    await expect(text(window, 'Featured deals')).toBeVisible();
    if (name === 'deals') await scrollTo(text(window, 'Featured deals'));
    await photograph(window, `home-${name}`);
    await window.close();
  }
});
