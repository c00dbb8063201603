import { newCouple } from '../../tests/support/backend';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  openAs,
  tab,
  test,
  text,
} from '../support/app';
import { addItem, itemRow, recordPayment, total } from '../support/spending';

const paidOnServer = async ({ api }) =>
  (await api.from('payments').select('amount_jmd')).data.map(({ amount_jmd }) => amount_jmd);

test('a budget made and corrected offline survives a restart, and shows on Home', async ({
  page,
}) => {
  const couple = await newCouple();
  await openAs(page, couple);
  await button(page, /^Budget.*Plan your first cost/).click();
  await goOffline(page);
  await addItem(page, 'Bands', 'Rings', '80k');
  await recordPayment(page, '2,000', 'Deposit');
  await button(page, /Deposit/).click();
  await field(page, 'Amount').fill('20,000');
  await button(page, 'Save').click();
  await button(page, 'Edit item').click();
  await field(page, 'Planned amount').fill('90,000');
  await button(page, 'Save').click();
  await expect(text(page, 'J$1,410,000 still to plan')).toBeVisible();

  await page.reload();
  await expect(total(page, 'Remaining: J$70,000')).toBeVisible();
  await tab(page, 'Home').click();
  await expect(button(page, /^Budget.*J\$20k paid.*of J\$90,000/)).toBeVisible();
  await goOnline(page);
  await expect.poll(() => paidOnServer(couple)).toEqual([20_000]);
});

test('deleting a payment can be undone, and deleting an item asks and takes its payments', async ({
  page,
}) => {
  const couple = await newCouple();
  await openAs(page, couple, '/plan?tool=budget');
  await addItem(page, 'Black cake', 'Cake', '50,000');
  await recordPayment(page, '15,000', 'Deposit');
  await button(page, /Deposit/).click();
  await button(page, 'Delete payment').click();
  await expect(total(page, 'Paid: J$0')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(total(page, 'Paid: J$15,000')).toBeVisible();
  await expect.poll(() => paidOnServer(couple)).toEqual([15_000]);

  await button(page, 'Edit item').click();
  await button(page, 'Delete item').click();
  await expect(text(page, /^Its payment of J\$15,000 will be deleted too/)).toBeVisible();
  await button(page, 'Delete').click();
  await expect(text(page, 'Where will it go?')).toBeVisible();
  await expect(itemRow(page, 'Black cake')).toBeHidden();
  await expect.poll(() => paidOnServer(couple)).toEqual([]);
});
