import { createHash } from 'node:crypto';

export const WHITE = '#FFFFFF';
export const CREAM = '#FFF8EC';
export const LINEN = '#EADFD4';
export const GOLD = '#E8B954';
export const BRASS = '#B98A3A';
export const LEAF = '#4FA37C';
export const FERN = '#1F7A5A';
export const FOREST = '#0E4D3A';
export const INK = '#232838';
export const SHADE = '#00000012';
export const SHINE = '#FFFFFF66';

const CORALS = ['#F47C6B', '#FFE3D6', '#E2506A', '#F9B4A8', WHITE] as const;
const SUNNY = ['#F59E4B', '#FFF3CF', '#F47C6B', '#FFD98A', WHITE] as const;
const ORCHIDS = ['#C565B0', '#F6E1F3', '#8465B8', '#E3AEDD', WHITE] as const;

// prettier-ignore
const PALETTES = [
  { wall: ['#E9D5C3', '#F7ECE0'], floor: '#D6B99C', soft: '#F4B393', bold: '#D9694A', deep: '#B5573F', petals: CORALS },
  { wall: ['#BFE3D2', '#E7F5EA'], floor: '#9CCDB5', soft: '#8CCB9F', bold: '#278A67', deep: '#17624A', petals: CORALS },
  { wall: ['#F8CBC2', '#FDE8E0'], floor: '#E9B9A6', soft: '#F9B4A8', bold: '#E2506A', deep: '#B93553', petals: CORALS },
  { wall: ['#A9DDE6', '#E0F3F1'], floor: '#86BDB6', soft: '#86D5CB', bold: '#2FA7A0', deep: '#1B7C7A', petals: SUNNY },
  { wall: ['#D6C8EB', '#EFE8F7'], floor: '#BFAEDB', soft: '#C9B3EA', bold: '#8465B8', deep: '#5F4691', petals: ORCHIDS },
  { wall: ['#F9DFA4', '#FDF0D2'], floor: '#E5C68A', soft: '#FBBFA0', bold: '#F47C6B', deep: '#D0564B', petals: SUNNY },
] as const;

/** What makes one picture of a subject differ from the next. */
export type Look = (typeof PALETTES)[number] & { variant: number; random: () => number };

export function cycle<const Items extends readonly [unknown, ...unknown[]]>(
  items: Items,
  index: number,
): Items[number] {
  return items[index % items.length];
}

export function lookOf(subject: string, variant: number): Look {
  let draws = 0;
  const random = (): number =>
    createHash('sha1').update(`${subject} ${variant} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
  return { ...cycle(PALETTES, variant), variant, random };
}
