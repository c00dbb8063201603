// The only file that knows the card processor. docs/payments.md says how to connect yours.
import { z } from 'zod';

// A function makes up to three calls in turn, and the app waits 40 seconds.
const TIMEOUT_MS = 8_000;

export interface Charge {
  /** Ours, and unique. Send it as the idempotency key or merchant reference. */
  id: string;
  amountJmd: number;
}

/** `reference` is the processor's name for it. */
export type StartedCharge = Charge & { reference: string };

/** Give `declined` or `cancelled` only once the page can no longer be paid. */
export type Result =
  | { status: 'unpaid' | 'processing' | 'declined' | 'cancelled'; amountJmd?: undefined }
  | { status: 'approved'; amountJmd: number };

/** Each call throws unless the processor gave a clear answer, and may be made again. */
export interface Processor {
  start: (
    charge: Charge & { description: string; returnUrl: string },
  ) => Promise<{ reference: string; url: string }>;
  result: (charge: StartedCharge) => Promise<Result>;
  /** In full. One that was already made counts as a success. */
  refund: (charge: StartedCharge) => Promise<void>;
}

const cardPage = z.object({ reference: z.string().min(1), url: z.url({ protocol: /^https?$/ }) });
const result = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['unpaid', 'processing', 'declined', 'cancelled']) }),
  z.object({ status: z.literal('approved'), amountJmd: z.int().positive() }),
]);
const refund = z.object({ refunded: z.literal(true) });

/** Null while its settings are missing. */
export function connectProcessor(setting: (name: string) => string | undefined): Processor | null {
  const apiUrl = setting('PAYMENT_API_URL');
  const apiKey = setting('PAYMENT_API_KEY');
  if (!apiUrl || !apiKey) return null;

  async function call(method: string, path: string, body?: object): Promise<unknown> {
    const response = await fetch(`${apiUrl}/${path}`, {
      method,
      headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return response.json();
    throw new Error(`The processor answered ${response.status}: ${await response.text()}`);
  }

  return {
    start: async (charge) => cardPage.parse(await call('POST', 'charges', charge)),
    result: async ({ reference }) => result.parse(await call('GET', `charges/${reference}`)),
    refund: async ({ reference }) => {
      refund.parse(await call('POST', `charges/${reference}/refund`));
    },
  };
}
