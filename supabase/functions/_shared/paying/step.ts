import { z } from 'zod';
import { Refusal } from '../http.ts';
import { setting } from '../settings.ts';

const APP_SCHEME = 'iriedo:';

// `URL.origin` is "null" for every scheme but the web's.
function originOf(address: string): string {
  const { protocol, host } = new URL(address);
  return `${protocol}//${host}`;
}

/** A card page sends its payer back only to the app or its site. */
function ownAddress(address: string): string {
  const url = new URL(address);
  const others = Deno.env.get('PAYMENT_RETURN_ORIGINS')?.split(',').filter(Boolean) ?? [];
  const isOwn =
    url.protocol === APP_SCHEME ||
    [setting('SITE_URL'), ...others].map(originOf).includes(originOf(address));
  if (!isOwn || url.username || url.password) throw new Refusal(400, 'return_url_refused');
  // As parsed here, so that the processor can't read it another way.
  return url.href;
}

export const step = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('start'),
    returnUrl: z.url().max(500).transform(ownAddress),
    feeJmd: z.int32().optional(),
  }),
  z.object({ action: z.literal('check') }),
]);
export type Step = z.infer<typeof step>;
