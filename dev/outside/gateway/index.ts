// A card processor in miniature: the API that the shipped adapter speaks, and a hosted card page.
import { setTimeout as sleep } from 'node:timers/promises';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { html } from 'hono/html';
import { HTTPException } from 'hono/http-exception';
import { formatMoney } from '@/domain/money';
import type { StandIn } from '../standIn';
import { cardPage } from './cardPage';
import { cardNumbered } from './cards';
import { chargeRequest, ledger, openCharge, presentCard, steering, steeringFor } from './ledger';
import type { Call, Charge, Steering } from './ledger';

export const GATEWAY_KEY = 'the-test-gateway';
const STALL_MS = 60_000;

let pagesOrigin = '';

/** Where buyers reach the gateway, which is not where functions do. */
export function showCardPagesAt(origin: string): void {
  pagesOrigin = origin;
}

function chargeNamed(reference: string): Charge {
  const charge = ledger.get(reference);
  if (!charge) throw new HTTPException(404, { message: 'There is no such payment.' });
  return charge;
}

async function answer(fault: Steering[Call], work: () => object): Promise<Response> {
  if (fault === 'fail') throw new HTTPException(503, { message: 'The gateway is down.' });
  const body = work();
  if (fault === 'stall') await sleep(STALL_MS);
  return Response.json(body);
}

const api = new Hono()
  .use(bearerAuth({ token: GATEWAY_KEY }))
  .post('/charges', async ({ req }) => {
    const { data: request, error } = chargeRequest.safeParse(await req.json());
    if (!request) throw new HTTPException(400, { message: error.message });
    return answer(steeringFor(request).start, () => {
      const { reference } = openCharge(request);
      return { reference, url: `${pagesOrigin}/gateway/pay/${reference}` };
    });
  })
  .get('/charges/:reference', ({ req }) => {
    const charge = ledger.get(req.param('reference'));
    // The demo's database outlives the ledger, and a forgotten page can't be paid.
    if (!charge) return Response.json({ status: 'cancelled' });
    return answer(steeringFor(charge).result, () => charge);
  })
  .post('/charges/:reference/refund', ({ req }) => {
    const charge = chargeNamed(req.param('reference'));
    if (charge.status !== 'approved')
      throw new HTTPException(409, { message: 'Nothing was paid.' });
    return answer(steeringFor(charge).refund, () => Object.assign(charge, { refunded: true }));
  });

const pages = new Hono()
  .get('/:reference', (context) =>
    context.html(cardPage(chargeNamed(context.req.param('reference')))),
  )
  .post('/:reference', async (context) => {
    const charge = chargeNamed(context.req.param('reference'));
    const { number = '' } = await context.req.parseBody<Record<string, string>>();
    const card = cardNumbered(number);
    if (!card) return context.html(cardPage(charge, 'Use one of the test cards below.'), 422);
    presentCard(charge, card);
    return context.redirect(charge.returnUrl, 303);
  })
  .get('/:reference/cancel', (context) => {
    const charge = chargeNamed(context.req.param('reference'));
    if (charge.status === 'unpaid') charge.status = 'cancelled';
    return context.redirect(charge.returnUrl, 303);
  });

export const gateway: StandIn = {
  title: 'Card payments',
  routes: new Hono()
    .route('/gateway/api', api)
    .route('/gateway/pay', pages)
    .get('/gateway/ledger', () => Response.json([...ledger.values()]))
    .patch('/gateway/ledger/:reference', async ({ req }) =>
      Response.json(
        Object.assign(chargeNamed(req.param('reference')), await req.json<Partial<Charge>>()),
      ),
    )
    .put('/gateway/steering/:key', async ({ req }) => {
      steering.set(req.param('key'), await req.json<Steering>());
      return Response.json({});
    }),
  cards: () =>
    [...ledger.values()].map(
      ({ description, amountJmd, status, refunded, reference }) =>
        html`<strong>${formatMoney(amountJmd)}, ${refunded ? 'refunded' : status}</strong
          ><br />${description}<small>${reference}</small>`,
    ),
};
