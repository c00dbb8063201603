import { daysFromNow, sql } from '../../tests/support/backend';
import { addVendor } from '../../tests/support/catalogue';
import { addDeal } from '../../tests/support/content';
import { button, expect, openAsVisitor, tab, test, text } from '../support/app';

test('check 10: a deal whose end date has passed does not appear on the Deals screen', async ({
  page,
}) => {
  const vendor = await addVendor();
  const ended = await addDeal(vendor, { ends_at: daysFromNow(-1) });
  const running = await addDeal(vendor, { ends_at: daysFromNow(1) });
  await openAsVisitor(page);
  await tab(page, 'Discover').click();
  await button(page, 'Deals').click();
  // The list is in order of end date, so the ended deal would come before this one.
  await expect(page.getByRole('heading', { name: running.title })).toBeVisible();
  await expect(text(page, ended.title)).toHaveCount(0);

  await sql`update deals set ends_at = ${daysFromNow(-1)} where id = ${running.id}`;
  await page.reload();
  await expect(button(page, /^Copy code/).first()).toBeVisible();
  await expect(text(page, running.title)).toHaveCount(0);
});
