// Each becomes a link, so each is stored in one safe form.
import { z } from 'zod';

export const website: z.ZodType<string, string> = z
  .string()
  .trim()
  .overwrite((typed) => (/^https?:\/\//i.test(typed) ? typed : `https://${typed}`))
  .max(300, { error: 'too_long:300', abort: true })
  .regex(/^https?:\/\/([\w-]+\.)+[a-z]{2,}(:\d+)?([/?#]\S*)?$/i, 'website_invalid');

/** A handle, with or without its @, or the link to a profile. */
export const instagram: z.ZodType<string, string> = z
  .string()
  .trim()
  .overwrite((typed) => /instagram\.com\/([^/?#]+)/i.exec(typed)?.[1] ?? typed.replace(/^@/, ''))
  .regex(/^[\w.]{1,30}$/, 'instagram_invalid');
