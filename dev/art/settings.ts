// The backgrounds that subjects stand in, 400 by 300.
import { cycle, LEAF, SHINE, type Look } from './looks';
import { box, disc, shape, times, wash, type Drawing } from './shapes';

const SKIES = [
  ['#A9DDE6', '#EAF7EA'],
  ['#F79D84', '#FFE7B8'],
  ['#F3B5C4', '#FFEEDD'],
  ['#7CC8E3', '#E4F6F2'],
  ['#A996D6', '#FBD9CF'],
  ['#F8C877', '#FFF3CF'],
] as const;

export function halo({ wall }: Look): Drawing {
  return [wash(wall), disc(200, 148, 120, SHINE)];
}

export function tabletop(look: Look): Drawing {
  return [halo(look), box(0, 250, 400, 50, look.floor)];
}

export function shore({ variant }: Look, sunX = 200): Drawing {
  return [
    wash(cycle(SKIES, variant)),
    disc(sunX, 176, 62, '#FFF3CF66'),
    disc(sunX, 176, 38, '#FFF7DE'),
    shape(
      sunX > 200 ? 'M150 186q-40-34-80-22t-70-14v36z' : 'M250 186q40-34 80-22t70-14v36z',
      '#5F46912E',
    ),
    box(0, 184, 400, 60, '#2FA7A0'),
    box(0, 205, 400, 40, '#5CC5B8'),
    times(4, (n) => box(sunX - 32 + n * 6, 190 + n * 7.5, 64 - n * 12, 2.4, '#FFF3CFCC', 1)),
    shape('M0 232q100-14 200-4t200-6v80H0z', '#FFFFFF99'),
    shape('M0 238q100-14 200-4t200-6v80H0z', '#F8E3BF'),
  ];
}

export function hills({ variant }: Look): Drawing {
  return [
    wash(cycle(SKIES, variant)),
    variant > 0 && disc(290, 84, 24, '#FFF7DE'),
    shape('M0 170L70 92l52 44 70-70 84 74 54-36 70 56v80H0z', '#86BDB6'),
    shape('M0 200q80-70 180-36t220-18v100H0z', LEAF),
    box(0, 226, 400, 80, '#8CCB8F'),
  ];
}
