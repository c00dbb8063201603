import { DEMO_EMAILS } from '../../dev/seed/logins';
import { newCouple, sql } from '../../tests/support/backend';
import { button, expect, field, openAs, test, text } from '../support/app';
import { photograph } from '../support/photograph';
import { itemRow } from '../support/spending';

test('the budget and its forms', async ({ page }) => {
  await openAs(page, { email: DEMO_EMAILS.couple }, '/plan?tool=budget');
  await itemRow(page, 'Seagrape Lawn').click();
  await photograph(page, 'budget');
  await button(page, 'Edit item').click();
  await photograph(page, 'budget-item');
  await button(page, 'Close').click();
  await button(page, /Deposit/).click();
  await photograph(page, 'budget-payment-edit');
  await button(page, 'Close').click();
  await button(page, 'Record a payment').click();
  await field(page, 'Amount').fill('0');
  await button(page, 'Save').click();
  await expect(text(page, 'A payment must be more than J$0.')).toBeVisible();
  await photograph(page, 'budget-payment');
});

test('an empty budget, and a lavish one overspent', async ({ page }) => {
  const couple = await newCouple();
  await openAs(page, couple, '/plan?tool=budget');
  await expect(text(page, 'Where will it go?')).toBeVisible();
  await photograph(page, 'budget-empty');
  await text(page, 'Add a budget item').click();
  await photograph(page, 'budget-item-new');
  await button(page, 'Close').click();
  await expect(page).toHaveURL('/plan?tool=budget');

  await sql`insert into budget_items (wedding_id, category, label, planned_jmd)
    select ${couple.wedding.id}, category, 'The great house, its lawns and the beach for a whole weekend', 9000000
    from unnest(enum_range(null, 'minister'::budget_category)) category`;
  await sql`insert into payments (wedding_id, budget_item_id, amount_jmd, paid_on)
    select wedding_id, id, case category when 'venue' then 99000000 else 8000000 end, '2027-01-05'
    from budget_items where wedding_id = ${couple.wedding.id}`;
  await page.reload();
  await expect(text(page, 'The rest')).toBeVisible();
  await photograph(page, 'budget-overspent');
});
