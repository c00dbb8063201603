import { newStaff, sql } from '../../tests/support/backend';
import { shopSettings } from '../../tests/support/payments';
import { button, expect, field, openAs, test, text } from '../support/app';
import { payButton, reachCheckout } from '../support/shop';

test('staff change the charges, and a buyer at checkout is told', async ({ page, newWindow }) => {
  const before = await shopSettings();
  const { statuses } = await reachCheckout(page);
  const desk = await newWindow();
  await openAs(desk, await newStaff(), '/staff/shop-settings');
  await field(desk, 'Delivery charge').fill('2m');
  await button(desk, 'Save').click();
  await expect(text(desk, 'Enter J$1,000,000 or less.')).toBeVisible();
  await field(desk, 'Delivery charge').fill('850');
  await field(desk, 'Delivery time').fill('Arrives by Friday');
  await field(desk, 'Dress listing fee').fill('2k');
  try {
    await button(desk, 'Save').click();
    await expect(text(desk, 'Shop settings saved')).toBeVisible();
    expect((await shopSettings()).listing_fee_jmd).toBe(2000);

    await payButton(page).click();
    await expect(text(page, /^Delivery is now J\$850/)).toBeVisible();
    await expect(button(page, 'Pay J$9,850')).toBeVisible();
    await expect(text(page, /Jamaica. Arrives by Friday/)).toBeVisible();
    expect(await statuses()).toEqual([]);
  } finally {
    await sql`update shop_settings set ${sql(before)}`;
  }
});
