import { daysFromNow, newCouple, newStaff, sql } from '../../tests/support/backend';
import { addVendor } from '../../tests/support/catalogue';
import { addDeal, addPost, addRealWedding, UNSAFE_LINES } from '../../tests/support/content';
import { button, expect, openAs, openAsVisitor, test, text } from '../support/app';

test('a visitor goes from a real wedding to its vendor, and copies the code of their deal', async ({
  page,
}) => {
  await openAsVisitor(page, '/discover');
  await button(page, 'Weddings').click();
  await button(page, /^A garden party above Ocho Rios/).click();
  await expect(button(page, 'Enlarge photo 1 of 5')).toBeVisible();
  await button(page, /^Pimento Hill/).click();
  await button(page, 'Copy code FRI15').click();
  await expect(text(page, /^Code copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('FRI15');
  await expect(text(page, 'Early-bird garden rate')).toBeHidden();

  await button(page, 'See all: Real weddings here').click();
  await expect(page).toHaveURL(/real-weddings\?vendor=/);
  await expect(button(page, /vendors$/)).toHaveText([/^A garden party/]);
});

test.describe('in London, where it is already tomorrow', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('a deal still ends today at 11 pm in Jamaica, and leaves the screen at midnight', async ({
    page,
  }) => {
    const vendor = await addVendor();
    const deal = await addDeal(vendor);
    await page.clock.install({ time: `${deal.ends_at}T23:00-05:00` });
    await openAsVisitor(page, `/vendor/${vendor.id}`);
    await expect(text(page, 'Ends today')).toBeVisible();

    // The database keeps the real time, so its midnight is made by moving the deal.
    await sql`update deals set ends_at = ${daysFromNow(-1)} where id = ${deal.id}`;
    await page.clock.fastForward('01:01:00');
    await expect(text(page, deal.title)).toBeHidden();
  });
});

test('advice narrows by topic, and one post leads to the next', async ({ page }) => {
  await openAsVisitor(page, '/advice');
  await page.getByRole('checkbox', { name: 'Paperwork' }).click();
  await expect(button(page, /^A rain plan/)).toBeHidden();
  await button(page, /^Your marriage licence/).click();
  await expect(page.getByRole('link', { name: 'Ministry of Justice' })).toHaveAttribute(
    'href',
    'https://moj.gov.jm',
  );
  await button(page, /^A rain plan/).click();
  await expect(page.getByRole('heading', { name: 'Hurricane season' })).toBeVisible();
});

test('HTML and unsafe links in a post stay text', async ({ page }) => {
  const post = await addPost({ body: UNSAFE_LINES.join('\n\n') });
  await openAsVisitor(page, `/post/${post.id}`);
  for (const line of UNSAFE_LINES) await expect(text(page, line)).toBeVisible();
  await expect(page.locator('a, b, img[src*="example.com"]')).toHaveCount(0);
});

for (const [path, source, add] of [
  ['/deals', '/running_deals', addDeal],
  ['/real-weddings', '/published_weddings', () => addRealWedding()],
  ['/advice', '/posts?', () => addPost()],
]) {
  test(`scrolling ${path} fetches each of 30 with the same date once`, async ({ page }) => {
    const vendor = await addVendor();
    const added = await Promise.all(Array.from({ length: 30 }, () => add(vendor)));
    const ids = added.map(({ id }) => id).sort();
    const fetched = [];
    page.on('response', async (response) => {
      if (response.url().includes(source)) fetched.push(...(await response.json().catch(() => [])));
    });
    await openAsVisitor(page, path);
    await page.mouse.move(195, 500);
    await expect
      .poll(async () => {
        await page.mouse.wheel(0, 4000);
        return fetched
          .map(({ id }) => id)
          .filter((id) => ids.includes(id))
          .sort();
      })
      .toEqual(ids);
  });
}

test('Home suggests selling the dress only after the wedding', async ({ page }) => {
  const couple = await newCouple({ date: daysFromNow(0) });
  await openAs(page, couple);
  await expect(text(page, 'Featured deals')).toBeVisible();
  await expect(button(page, /^Sell dress/)).toBeHidden();

  await sql`update weddings set date = ${daysFromNow(-1)} where id = ${couple.wedding.id}`;
  await page.reload();
  await expect(text(page, 'Married!')).toBeVisible();
  await button(page, /^Sell dress/).click();
  await expect(page).toHaveURL('/sell');
});

test('Home leads a visitor to sign in, and staff to their console', async ({ page, newWindow }) => {
  await openAsVisitor(page);
  await button(page, 'Sign in to start').click();
  await expect(page).toHaveURL('/sign-in');

  const desk = await newWindow();
  await openAs(desk, await newStaff());
  await button(desk, 'Open the console').click();
  await button(desk, /^Reports/).click();
  await expect(desk).toHaveURL('/staff/reports');
});
