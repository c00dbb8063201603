// The adapter's contract. docs/payments.md says how to run it against a real processor's sandbox.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectProcessor } from '../../../supabase/functions/_shared/paying/processor';
import { GATEWAY_KEY } from '../../../dev/outside/gateway';
import { CARDS, payAt, RETURN_URL } from '../../support/payments';

const IN_SANDBOX = Boolean(process.env.PAYMENT_SANDBOX);
const SETTINGS = IN_SANDBOX
  ? process.env
  : {
      PAYMENT_API_URL: `${process.env.TEST_OUTSIDE_URL}/gateway/api`,
      PAYMENT_API_KEY: GATEWAY_KEY,
    };
if (IN_SANDBOX) jest.setTimeout(10 * 60_000);

const connect = (changes) => connectProcessor((name) => ({ ...SETTINGS, ...changes })[name]);
const processor = connect();

async function startCharge(through = processor) {
  const charge = { id: randomUUID(), amountJmd: 1501 };
  const page = await through.start({
    ...charge,
    description: 'Contract test',
    returnUrl: RETURN_URL,
  });
  return { ...charge, ...page };
}

async function resultOfPaying(charge, card) {
  if (IN_SANDBOX) process.stderr.write(`Pay with a card that is ${card}: ${charge.url}\n`);
  else await payAt(charge.url, CARDS[card]);
  for (;;) {
    const result = await processor.result(charge);
    if (!['unpaid', 'processing'].includes(result.status)) return result;
    await sleep(2000);
  }
}

test('without its settings there is no processor', () => {
  expect(connectProcessor(() => undefined)).toBeNull();
});

test('each charge has its own page, and is unpaid until a card is given', async () => {
  const [first, second] = [await startCharge(), await startCharge()];
  expect(first.url).toMatch(/^https?:/);
  expect(first.reference).not.toBe(second.reference);
  expect(await processor.result(first)).toEqual({ status: 'unpaid' });
});

test('an approval gives whole dollars each time it is asked for, and a refund can be repeated', async () => {
  const charge = await startCharge();
  const approved = { status: 'approved', amountJmd: 1501 };
  expect(await resultOfPaying(charge, 'approved')).toEqual(approved);
  expect(await processor.result(charge)).toEqual(approved);
  await processor.refund(charge);
  await expect(processor.refund(charge)).resolves.toBeUndefined();
});

test('a declined card is reported, and has nothing to refund', async () => {
  const charge = await startCharge();
  expect(await resultOfPaying(charge, 'declined')).toEqual({ status: 'declined' });
  await expect(processor.refund(charge)).rejects.toThrow();
});

test('a call that the processor refuses throws, and is never read as a decline', async () => {
  const stranger = connect({ PAYMENT_API_KEY: 'wrong' });
  await expect(startCharge(stranger)).rejects.toThrow();
  await expect(stranger.result(await startCharge())).rejects.toThrow();
});
