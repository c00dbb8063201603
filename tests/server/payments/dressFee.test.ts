import { newUser, sql, visitor } from '../../support/backend';
import { addListing } from '../../support/catalogue';
import { CARDS, chargeAt, feeOf, payAt, sweepFor } from '../../support/payments';
import { attemptOnce, rolledBack } from './support';

async function unpaidListing() {
  const seller = await newUser();
  const listing = await addListing(seller, { status: 'awaitingFee' });
  const row = async (database = sql) =>
    (
      await database`select status, fee_payment_ref from dress_listings where id = ${listing.id}`
    )[0];
  return { seller, listing, row, fee: feeOf(seller, listing) };
}

test('a declined card leaves the listing awaiting its fee, and a good one sends it to review, once', async () => {
  const { fee, listing, row } = await unpaidListing();
  await payAt((await fee.start()).url, CARDS.declined);
  expect(await fee.check()).toEqual({ state: 'declined' });
  expect((await row()).status).toBe('awaitingFee');

  const [{ url }, again] = await Promise.all([fee.start(), fee.start()]);
  expect(again.url).toBe(url);
  await payAt(url);
  expect(await fee.start()).toEqual({ state: 'paid' });
  const { reference, amountJmd } = await chargeAt(url);
  expect(amountJmd).toBe(1500);
  expect(await row()).toEqual({ status: 'pendingReview', fee_payment_ref: reference });
  expect((await visitor().from('dress_listings').select('id').eq('id', listing.id)).data).toEqual(
    [],
  );
});

test("the fee is the server's, and only the seller, in good standing, can pay it", async () => {
  const { fee, listing, seller, row } = await unpaidListing();
  expect(await fee.start({ feeJmd: 0 })).toEqual({ state: 'changed', feeJmd: 1500 });
  expect(await feeOf(await newUser(), listing).start()).toEqual({ error: 'listing_not_found' });
  await sql`update users set suspended = true where id = ${seller.id}`;
  expect(await fee.start()).toEqual({ error: 'account_suspended' });
  expect((await row()).status).toBe('awaitingFee');
});

test('a fee of 0 skips payment, with or without a processor', async () => {
  const { seller, listing, row } = await unpaidListing();
  await rolledBack(async (database) => {
    await database`update shop_settings set listing_fee_jmd = 0`;
    const [{ opened }] =
      await database`select open_payment(${seller.id}, 'listing', ${listing.id}, false, 0) as opened`;
    expect(opened).toEqual({ answer: { state: 'paid' } });
    expect(await row(database)).toEqual({ status: 'pendingReview', fee_payment_ref: null });
  });
});

test.each([
  ['removed', ({ id }) => sql`update dress_listings set status = 'removed' where id = ${id}`],
  ['deleted', ({ id }) => sql`delete from dress_listings where id = ${id}`],
])('a fee for a listing since %s is refunded', async (_how, takeDown) => {
  const { fee, listing } = await unpaidListing();
  const { url } = await fee.start();
  await takeDown(listing);
  await payAt(url);
  await sql`update payment_attempts set due_at = '-infinity' where page_url = ${url} and due_at is not null`;
  await sweepFor(listing);
  expect((await attemptOnce('refunded', url)).refund_reason).toBe('deleted');
  expect((await chargeAt(url)).refunded).toBe(true);
});
