// What staff may save in each of the catalogue's tables. The limits are the tables' own.
import { z } from 'zod';
import { amount, email, optional, optionalText, phone, requiredText } from './fields';
import { photoList } from './photos';
import { instagram, website } from './webAddresses';

export type Columns = Record<string, unknown>;

/** The most photos, credits or options that one record holds. */
export const LONGEST_LIST = 30;

const name = requiredText(120, 'name_required');
const title = requiredText(120, 'headline_required');
const photo_urls = photoList();
const published = z.boolean();
const parish = z.string('parish_required');
const category = z.string('choice_required');
const day = z.string('day_required');

function prose(maxLength: number): z.ZodType<string, string> {
  return optionalText(maxLength).transform((text) => text ?? '');
}

const vendors = z
  .object({
    photo_urls,
    name,
    category,
    parish,
    town: optionalText(80),
    description: prose(4000),
    price_min_jmd: optional(amount),
    price_max_jmd: optional(amount),
    phone: optional(phone),
    whatsapp: optional(phone),
    email: optional(email),
    website: optional(website),
    instagram: optional(instagram),
    published,
  })
  .refine(({ price_min_jmd: min, price_max_jmd: max }) => (min ?? 0) <= (max ?? Infinity), {
    error: 'price_range_reversed',
    path: ['price_max_jmd'],
  });

const deals = z
  .object({
    vendor_id: z.string('vendor_required'),
    title,
    terms: prose(1000),
    code: optionalText(30),
    starts_at: day,
    ends_at: day,
    exclusive: z.boolean(),
    published,
  })
  .refine((deal) => deal.starts_at <= deal.ends_at, {
    error: 'deal_dates_reversed',
    path: ['ends_at'],
  });

const real_weddings = z.object({
  photo_urls,
  title,
  parish,
  date: day,
  story: prose(4000),
  vendor_ids: z.array(z.string()),
  published,
});

const posts = z.object({
  cover_url: photo_urls.transform(([cover]) => cover ?? null),
  title,
  topic: category,
  body: z
    .object({ text: requiredText(30_000, 'body_required'), pictures: photo_urls })
    .transform(({ text }) => text),
  published,
});

const products = z.object({
  photo_urls,
  name,
  category,
  description: prose(4000),
  price_jmd: amount.refine((price) => price >= 1 && price <= 10_000_000, 'product_price_range'),
  stock: z
    .string()
    .trim()
    .regex(/^(\d{1,6}|\d{1,3},\d{3})$/, 'stock_invalid')
    .transform((typed) => Number(typed.replace(',', ''))),
  options: prose(4000)
    .transform((typed) =>
      [...new Set(typed.split('\n').map((line) => line.trim()))].filter(Boolean),
    )
    .refine((options) => options.length <= LONGEST_LIST, `options_too_many:${LONGEST_LIST}`)
    .refine((options) => options.every((option) => option.length <= 40), 'option_too_long:40'),
  published,
});

export const catalogueForms = { vendors, deals, real_weddings, posts, products };

/** Only these are sent, so a save leaves alone whatever else changed while the form was open. */
export function changedColumns(opened: Columns, edited: Columns): Columns {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([column, value]) => JSON.stringify(value) !== JSON.stringify(opened[column]),
    ),
  );
}
