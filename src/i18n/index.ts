import { createInstance } from 'i18next';
import { Problem } from '@/domain/problem';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React already treats what it draws as text.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;

const errorWords = new Map<string, string>(
  Object.values(en).flatMap((area) => ('errors' in area ? Object.entries(area.errors) : [])),
);

/** Words for a `Problem` or a bare code. In `too_long:120`, 120 fills the words' `{{value}}`. */
export function describeError(error: unknown): string {
  const coded = error instanceof Problem ? error.code : error;
  const [code = '', ...value] = typeof coded === 'string' ? coded.split(':') : [];
  return (errorWords.get(code) ?? en.common.errors.server).replace('{{value}}', () =>
    value.join(':'),
  );
}
