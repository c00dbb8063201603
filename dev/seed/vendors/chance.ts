import { createHash } from 'node:crypto';

export interface Chance {
  /** From 0 up to, but not including, 1. */
  next: () => number;
  between: (least: number, most: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
}

/** Draws that are the same every time for one seed. */
export function chanceFrom(seed: string): Chance {
  let draws = 0;
  const next = (): number =>
    createHash('md5').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number): number =>
    least + Math.floor(next() * (most - least + 1));
  return {
    next,
    between,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  };
}
