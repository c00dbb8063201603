// Everything that differs between the five editors. Their rules are in domain/catalogueForms.ts.
import type { Href } from 'expo-router';
import { formatDay, jamaicaDayOf } from '@/domain/dates';
import { formatMoney, groupDigits } from '@/domain/money';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { Constants, type Tables } from '@/types/database';
import type { EditorKind, Entry } from '@/types/editor';
import type { Scene } from '../ui/Art';
import type { Option } from '../ui/Segments';
import { PARISH_OPTIONS } from '../wedding/labels';
import type { FieldSpec } from './fieldTypes';

interface Editor<Kind extends EditorKind> {
  scene: Scene;
  /** Where couples see a record. */
  page: (id: string) => Href;
  caption: (facts: Entry<Kind>['facts']) => string;
  /** Why couples can't see or buy a record, though it is published. */
  obstacle?: (facts: Entry<Kind>['facts']) => string | undefined;
  fields: (FieldSpec & { name: keyof Tables<Kind> })[];
}

const { vendor_category, post_topic, product_category } = Constants.public.Enums;

function labelled<Value extends string>(
  values: readonly Value[],
  label: (value: Value) => string,
): Option<string>[] {
  return values.map((value) => ({ value, label: label(value) }));
}

const PHOTOS = { name: 'photo_urls', type: 'photos' } as const;
const PARISH = { name: 'parish', type: 'select', options: PARISH_OPTIONS } as const;

export const EDITORS: { [Kind in EditorKind]: Editor<Kind> } = {
  vendors: {
    scene: 'house',
    page: (id) => `/vendor/${id}`,
    caption: ({ category, parish }) => dotted(t(`vendors.categories.${category}`), parish),
    fields: [
      PHOTOS,
      { name: 'name', type: 'name' },
      {
        name: 'category',
        type: 'select',
        options: labelled(vendor_category, (value) => t(`vendors.categories.${value}`)),
      },
      PARISH,
      { name: 'town', type: 'name', optional: true },
      { name: 'description', type: 'prose', optional: true },
      { name: 'price_min_jmd', type: 'money', optional: true },
      { name: 'price_max_jmd', type: 'money', optional: true },
      { name: 'phone', type: 'phone', optional: true },
      { name: 'whatsapp', type: 'phone', optional: true },
      { name: 'email', type: 'email', optional: true },
      { name: 'website', type: 'link', optional: true },
      { name: 'instagram', type: 'link', optional: true },
    ],
  },
  deals: {
    scene: 'cake',
    page: () => '/deals',
    caption: ({ vendor, starts_at, ends_at }) =>
      dotted(
        vendor,
        [starts_at, ends_at].map((day) => formatDay(day, 'shortWithYear')).join(' – '),
      ),
    obstacle: ({ vendor_published, starts_at, ends_at }) => {
      const today = jamaicaDayOf(Date.now());
      if (ends_at < today) return t('editor.status.ended');
      if (!vendor_published) return t('editor.status.vendorHidden');
      return starts_at > today ? t('editor.status.upcoming') : undefined;
    },
    fields: [
      { name: 'vendor_id', type: 'vendor' },
      { name: 'title', type: 'line' },
      { name: 'terms', type: 'prose', optional: true },
      { name: 'code', type: 'code', optional: true },
      { name: 'starts_at', type: 'dayFromToday' },
      { name: 'ends_at', type: 'day', hint: t('editor.hints.ends_at') },
      { name: 'exclusive', type: 'switch', hint: t('editor.hints.exclusive') },
    ],
  },
  real_weddings: {
    scene: 'beach',
    page: (id) => `/real-wedding/${id}`,
    caption: ({ parish, date }) => dotted(parish, formatDay(date, 'shortWithYear')),
    fields: [
      PHOTOS,
      { name: 'title', type: 'line' },
      PARISH,
      { name: 'date', type: 'day' },
      { name: 'story', type: 'prose', optional: true },
      { name: 'vendor_ids', type: 'vendors', optional: true },
    ],
  },
  posts: {
    scene: 'bouquet',
    page: (id) => `/post/${id}`,
    caption: ({ topic, reading_minutes }) =>
      dotted(t(`advice.topics.${topic}`), t('editor.minutes', { count: reading_minutes })),
    fields: [
      { name: 'cover_url', type: 'cover' },
      { name: 'title', type: 'line' },
      {
        name: 'topic',
        type: 'select',
        options: labelled(post_topic, (value) => t(`advice.topics.${value}`)),
      },
      { name: 'body', type: 'markdown' },
    ],
  },
  products: {
    scene: 'dress',
    page: (id) => `/product/${id}`,
    caption: ({ price_jmd, stock }) =>
      dotted(
        formatMoney(price_jmd),
        stock > 0 && t('editor.inStock', { units: groupDigits(stock) }),
      ),
    obstacle: ({ stock }) => (stock === 0 ? t('editor.status.soldOut') : undefined),
    fields: [
      PHOTOS,
      { name: 'name', type: 'line' },
      {
        name: 'category',
        type: 'select',
        options: labelled(product_category, (value) => t(`shop.categories.${value}`)),
      },
      { name: 'price_jmd', type: 'money' },
      { name: 'stock', type: 'count', hint: t('editor.hints.stock') },
      { name: 'options', type: 'lines', optional: true, hint: t('editor.hints.options') },
      { name: 'description', type: 'prose', optional: true },
    ],
  },
};

export function isEditorKind(name: string): name is EditorKind {
  return Object.keys(EDITORS).includes(name);
}
