import { newStaff } from '../../tests/support/backend';
import { chargeAt } from '../../tests/support/payments';
import { button, expect, openAsVisitor, test, text } from '../support/app';
import { expectOnSale, feeButton, openFromQueue, reachFee } from '../support/selling';
import { payByCard } from '../support/shop';

test('check 7: a declined card leaves a listing awaiting its fee, and not public', async ({
  page,
  newWindow,
}) => {
  const { title, statuses } = await reachFee(page);
  await feeButton(page).click();
  await payByCard(page, 'declined');
  await expect(text(page, 'Your card was declined')).toBeVisible();
  await button(page, 'Pay later').click();
  await expect(text(page, 'Fee not paid')).toBeVisible();
  await expect(feeButton(page)).toBeVisible();
  expect(await statuses()).toEqual(['awaitingFee']);

  const buyer = await newWindow();
  await openAsVisitor(buyer);
  await expectOnSale(buyer, title, false);
});

test('check 8: a paid listing is reviewed, goes live, and leaves the marketplace once sold', async ({
  page,
  newWindow,
}) => {
  const { title, statuses } = await reachFee(page);
  await feeButton(page).click();
  const cardPage = await payByCard(page, 'approved');
  await expect(text(page, 'Your dress is in review')).toBeVisible();
  expect(await statuses()).toEqual(['pendingReview']);
  expect(await chargeAt(cardPage)).toMatchObject({ amountJmd: 1500, status: 'approved' });

  const [desk, buyer] = [await newWindow(), await newWindow()];
  await openFromQueue(desk, await newStaff(), title);
  await button(desk, 'Approve').click();
  await expect(text(desk, 'Listing approved')).toBeVisible();
  expect(await statuses()).toEqual(['live']);
  await openAsVisitor(buyer);
  await expectOnSale(buyer, title, true);

  await button(page, 'My listings').click();
  await expect(text(page, 'Live')).toBeVisible();
  await button(page, 'Mark sold').click();
  await button(page, "Yes, it's sold").click();
  await expect(text(page, 'Sold')).toBeVisible();
  await expectOnSale(buyer, title, false);
});
