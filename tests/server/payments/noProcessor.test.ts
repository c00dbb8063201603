import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { API_URL, sql } from '../../support/backend';
import { addListing } from '../../support/catalogue';
import { ADDRESS, lineOf, RETURN_URL } from '../../support/payments';
import { shopper, stockOf } from './support';

/** The stack's functions have the test gateway, so this runs one by itself, with no processor's settings. */
async function callWithoutProcessor(name, body, { api }) {
  const server = spawn(
    'deno',
    [
      'run',
      '--allow-all',
      '--config',
      'supabase/functions/deno.json',
      `supabase/functions/${name}/index.ts`,
    ],
    {
      // The command is a wrapper, so the whole group has to be ended.
      detached: true,
      env: {
        ...process.env,
        NO_COLOR: '1',
        DENO_NO_PACKAGE_JSON: '1',
        DENO_TLS_CA_STORE: 'mozilla,system',
        DENO_SERVE_ADDRESS: 'tcp:127.0.0.1:0',
        SUPABASE_URL: API_URL,
        SUPABASE_SERVICE_ROLE_KEY: process.env.TEST_SERVICE_KEY,
        PAYMENT_API_URL: '',
      },
    },
  );
  try {
    for await (const line of createInterface(server.stderr)) {
      const [, url] = /Listening on (\S+)/.exec(line) ?? [];
      if (!url) continue;
      const { data } = await api.auth.getSession();
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${data.session.access_token}` },
        body: JSON.stringify(body),
      });
      return await response.json();
    }
    throw new Error(`${name} did not start.`);
  } finally {
    if (server.exitCode === null) process.kill(-server.pid);
  }
}

test('with no processor, paying says so and reserves nothing', async () => {
  const { buyer, cart, product } = await shopper();
  const listing = await addListing(buyer, { status: 'awaitingFee' });
  const answers = await Promise.all([
    callWithoutProcessor(
      'reserve-stock',
      { orderId: cart.id, lines: [lineOf(product)], deliveryJmd: 0, address: ADDRESS },
      buyer,
    ),
    callWithoutProcessor(
      'dress-fee',
      { action: 'start', listingId: listing.id, returnUrl: RETURN_URL, feeJmd: 1500 },
      buyer,
    ),
  ]);

  expect(answers).toEqual(Array(2).fill({ error: 'payments_not_set_up' }));
  expect(await stockOf(product)).toEqual({ stock: 3, available: 3 });
  expect(await sql`select from payment_attempts where user_id = ${buyer.id}`).toHaveLength(0);
});
