import { newCouple } from '../../tests/support/backend';
import { expect, openAs, tab, test } from '../support/app';
import { addItem, itemRow, recordPayment, total } from '../support/spending';

test('check 4: paying 60,000 and 50,000 against 100,000 shows overspent by 10,000 in red', async ({
  page,
}) => {
  await openAs(page, await newCouple());
  await tab(page, 'Plan').click();
  await tab(page, 'Budget').click();
  await addItem(page, 'DJ and sound', 'Music', '100,000');
  await recordPayment(page, '60,000');
  await expect(total(page, 'Remaining: J$40,000')).toBeVisible();
  await recordPayment(page, '50,000');
  await expect(itemRow(page, 'DJ and sound').getByText('Overspent by J$10,000')).toHaveCSS(
    'color',
    'rgb(192, 38, 38)',
  );
});
