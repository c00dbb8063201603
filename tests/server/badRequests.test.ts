import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { API_URL, newUser, sql } from '../support/backend';
import { addListing } from '../support/catalogue';
import { addProduct, ADDRESS, cartOf, lineOf } from '../support/payments';

const BODY_LIMIT = 64 * 1024;
const PUBLIC_KEY = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;

const [orderId, listingId, productId] = [randomUUID(), randomUUID(), randomUUID()];
const line = { productId, option: null, qty: 1, priceJmd: 4500 };
const link = { token: 'unknown', key: 'unknown' };

// `sound` is a well-formed request about something that isn't the caller's, and `stranger` is the
// answer to it. Each of `flaws` spoils it in one way.
const FUNCTIONS = {
  checkout: {
    sound: { action: 'check', orderId },
    stranger: '404 order_not_found',
    flaws: [{ orderId: undefined }, { action: 'pay' }, { action: 'start', returnUrl: 'back' }],
  },
  'delete-account': {
    sound: { account: randomUUID() },
    stranger: '401 signed_out',
    flaws: [{ account: 'mine' }, { account: null }],
  },
  'dress-fee': {
    sound: { action: 'check', listingId },
    stranger: '404 listing_not_found',
    flaws: [{ listingId: undefined }, { listingId: 7 }, { action: 'start' }],
  },
  'push-send': {
    sound: {},
    // Anyone signed in may hurry along what is already due.
    stranger: '200',
    flaws: [{ title: 'Hello' }],
  },
  'release-stock': {
    sound: { orderId },
    stranger: '404 order_not_found',
    flaws: [{ orderId: '1001' }, { order: orderId }],
  },
  'reserve-stock': {
    sound: { orderId, lines: [line], deliveryJmd: 0, address: ADDRESS },
    stranger: '404 order_not_found',
    flaws: [
      { address: undefined },
      { lines: [] },
      { lines: [{ ...line, qty: -1 }] },
      { deliveryJmd: 2 ** 31 },
      { address: { ...ADDRESS, town: 'Ocho\0Rios' } },
      { address: { ...ADDRESS, directions: 'Half an emoji \ud83c' } },
    ],
  },
  'rsvp-get': {
    sound: link,
    signedOut: '404 invitation_not_found',
    stranger: '404 invitation_not_found',
    flaws: [{ key: undefined }, { token: 7 }, { token: '\0' }],
  },
  'rsvp-submit': {
    sound: { ...link, attending: true, partyCount: 1 },
    signedOut: '404 invitation_not_found',
    stranger: '404 invitation_not_found',
    flaws: [{ attending: undefined }, { partyCount: 1.5 }, { dietary: 'x'.repeat(301) }],
  },
  'send-invitations': {
    sound: { guestIds: [randomUUID()] },
    stranger: '422 record_missing',
    flaws: [
      { guestIds: undefined },
      { guestIds: ['Aunt Pearl'] },
      { guestIds: Array.from({ length: 201 }, () => randomUUID()) },
    ],
  },
};

/** The status, and the code of a refusal. */
async function answerTo(name, body, headers, method = 'POST') {
  const response = await fetch(`${API_URL}/functions/v1/${name}`, {
    method,
    headers: { apikey: PUBLIC_KEY, 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  return [response.status, (await response.json()).error].filter(Boolean).join(' ');
}

const bearer = (token) => ({ Authorization: `Bearer ${token}` });
const sessionOf = async ({ api }) =>
  bearer((await api.auth.getSession()).data.session.access_token);

let asStranger, asDeleted;
beforeAll(async () => {
  const [owner, stranger, deleted] = await Promise.all([newUser(), newUser(), newUser()]);
  [asStranger, asDeleted] = await Promise.all([stranger, deleted].map(sessionOf));
  await sql`delete from auth.users where id = ${deleted.id}`;
  await addListing(owner, { id: listingId, status: 'awaitingFee' });
  await cartOf(owner, [lineOf(await addProduct({ id: productId }))], orderId).reserve();
});

test('every Edge Function is in the table', () => {
  const folders = readdirSync('supabase/functions');
  const served = folders.filter((name) => existsSync(`supabase/functions/${name}/index.ts`));
  expect(Object.keys(FUNCTIONS).sort()).toEqual(served.sort());
});

describe.each(Object.entries(FUNCTIONS))('%s', (name, rules) => {
  const { sound, flaws, stranger, signedOut = '401 signed_out' } = rules;

  test('refuses missing and malformed input', async () => {
    const spoiled = flaws.map((flaw) => ({ ...sound, ...flaw }));
    for (const body of [undefined, '{"cut": "sho', 'null', '[]', ...spoiled]) {
      expect([body, await answerTo(name, body, asStranger)]).toEqual([body, '400 invalid_input']);
    }
    expect(await answerTo(name, undefined, asStranger, 'GET')).toBe('405 post_only');
  });

  test('refuses a body one byte over the limit', async () => {
    const padded = (bytes) => JSON.stringify(sound).padEnd(bytes);
    expect(await answerTo(name, padded(BODY_LIMIT), asStranger)).toBe(stranger);
    expect(await answerTo(name, padded(BODY_LIMIT + 1), asStranger)).toBe('413 too_large');
  });

  test('refuses the wrong caller', async () => {
    for (const caller of [{}, bearer(PUBLIC_KEY), asDeleted, { 'X-Schedule-Secret': 'wrong' }]) {
      expect([caller, await answerTo(name, sound, caller)]).toEqual([caller, signedOut]);
    }
    expect(await answerTo(name, sound, asStranger)).toBe(stranger);
  });
});
