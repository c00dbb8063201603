import { eventually, newUser, sql, visitor } from '../../support/backend';
import { addProduct, cartOf, lineOf } from '../../support/payments';

/** A new buyer with `qty` of a new product in their cart. */
export async function shopper({ stock = 3, qty = 2 } = {}) {
  const [buyer, product] = await Promise.all([newUser(), addProduct({ stock })]);
  return { buyer, product, cart: cartOf(buyer, [lineOf(product, qty)]) };
}

/** What staff count, and what a visitor is offered. */
export async function stockOf({ id }) {
  const [{ stock }] = await sql`select stock from products where id = ${id}`;
  const { data } = await visitor().from('shop_products').select('available').eq('id', id).single();
  return { stock, available: data.available };
}

export async function attemptAt(url) {
  const [attempt] =
    await sql`select id, state, refund_reason from payment_attempts where page_url = ${url}`;
  return attempt;
}

/** Any test's sweep may take an attempt, and be still at work when this test's own has ended. */
export const attemptOnce = (state, url) =>
  eventually(
    () => attemptAt(url),
    (attempt) => attempt.state === state,
  );

/** Runs SQL and undoes it, so that no other test sees a shared setting change. */
export async function rolledBack(work) {
  const connection = await sql.reserve();
  await connection`begin`;
  try {
    await work(connection);
  } finally {
    await connection`rollback`;
    connection.release();
  }
}
