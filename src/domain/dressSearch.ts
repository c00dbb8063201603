// The patterns here are Postgres regular expressions.
import { fold } from './text';

export const PRICE_CEILINGS = [25_000, 50_000, 75_000, 100_000, 150_000, 250_000, 500_000];

const LETTER_SIZES: Record<string, string> = {
  XS: 'x+s|(x|extra)[ -]?small',
  S: 's|small',
  M: 'm|med|medium',
  L: 'l|large',
  'XL+': '\\d?x+l?|(x+|extra)[ -]?large',
};

export const SIZES = [
  ...Array.from({ length: 16 }, (_, index) => String(index * 2)),
  ...Object.keys(LETTER_SIZES),
];

/** Finds one of `SIZES` in what a seller typed: "US10", "10-12", "S/M". An odd size goes with both neighbours. */
export function sizePattern(size: string): string {
  const spellings = LETTER_SIZES[size];
  if (spellings) return `(?<!(?:x|extra)[ -]|u\\.)\\y(${spellings})\\y`;
  const number = Number(size);
  return `(?<!\\d)0?(${Math.abs(number - 1)}|${number}|${number + 1})(?![\\dx])`;
}

/** One for each word typed, which `***=` makes Postgres take as plain text. */
export function wordPatterns(typed: string): string[] {
  const words = fold(typed).match(/[^\s\0.,"“”]+/g) ?? [];
  return words.map((word) => `***=${word}`);
}
