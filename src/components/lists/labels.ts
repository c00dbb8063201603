import { groupDigits } from '@/domain/money';

/** For words that choose their plural by `count` and show it as `total`. */
export function counted(count: number): { count: number; total: string } {
  return { count, total: groupDigits(count) };
}
