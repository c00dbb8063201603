import {
  BRASS,
  CREAM,
  cycle,
  FERN,
  GOLD,
  INK,
  LEAF,
  LINEN,
  SHADE,
  SHINE,
  WHITE,
  type Look,
} from './looks';
import { flower, heart, leaf, lights, palm, posy } from './motifs';
import { hills, shore } from './settings';
import {
  at,
  box,
  disc,
  line,
  mirrored,
  oval,
  ring,
  shape,
  times,
  wash,
  type Drawing,
} from './shapes';

const SHUTTER = '#17624A';
const DRIVE = shape('M184 232h32l44 68H140z', '#F8EBD2');

export function greatHouse(look: Look): Drawing {
  return [
    hills(look),
    DRIVE,
    box(112, 152, 176, 82, '#FFFBF2'),
    shape('M100 154l34-36h132l34 36z', look.deep),
    box(106, 190, 188, 4, '#E4D8BF'),
    times(5, (n) => [
      box(128 + n * 32, 162, 16, 21, SHUTTER, 1),
      shape(`M${127 + n * 32} 234v-24a9 9 0 0 1 18 0v24z`, SHUTTER),
    ]),
    [104, 296].map((x) => posy(look, x, 230, 14)),
    palm(52, 262, 0.77, 13),
    palm(352, 262, 0.72, -11),
  ];
}

export function beachArch(look: Look): Drawing {
  return [
    shore(look),
    shape('M176 262h48l34 38H142z', CREAM),
    line('M148 264V160a52 52 0 0 1 104 0v104', WHITE, 6),
    at(
      200,
      108,
      mirrored(shape('M0 0q44 10 50 84q8 40-8 72h18q-6-50-4-100q-4-52-56-56', '#FFFFFFB8')),
    ),
    posy(look, 163, 124, 18),
    posy(look, 254, 184, 12),
    [146, 255].map((x) => posy(look, x, 261, 11)),
    palm(42, 262, 1, 28),
    palm(372, 256, 0.82, -36, SHUTTER),
  ];
}

export function gazebo(look: Look): Drawing {
  const half = mirrored(
    [26, 64].map((x) => box(x, 140, 6, 94, WHITE)),
    shape('M-1 136h71v30q-6-16-22-16t-19 16q-6-16-30-16z', WHITE),
    line('M30 204h36M39 204v28M48 204v28M57 204v28', WHITE, 2.6),
    shape('M-1 78h2q26 42 85 60H-1z', look.deep),
    box(-1, 136, 87, 5, CREAM),
    box(-1, 230, 79, 9, CREAM),
    box(-1, 239, 34, 6, LINEN),
  );
  return [
    hills(look),
    DRIVE,
    at(200, 0, [half, disc(0, 76, 5, GOLD), line('M0 150v14', BRASS, 1.4), heart(0, 170, 9, GOLD)]),
    [132, 268].map((x) => posy(look, x, 142, 10)),
    [116, 284].map((x) => posy(look, x, 236, 16)),
    palm(40, 268, 0.85, 16),
    palm(362, 260, 0.66, -18, SHUTTER),
  ];
}

export function reception(look: Look): Drawing {
  const lantern = (x: number, y: number, radius: number, fill: string): Drawing => [
    line(`M${x} 0V${y}`, BRASS, 1),
    box(x - 5, y - radius - 2, 10, radius * 2 + 4, BRASS, 2),
    disc(x, y, radius, fill),
    oval(x, y, radius * 0.5, radius, '#FFFFFF38'),
  ];
  const half = mirrored(
    shape('M70 0h130v256h-44q2-56 22-96Q96 110 70 0', '#FFFFFFCC'),
    line('M116 0q12 100 66 158M160 0q2 90 28 158M186 168q-10 40-8 86', SHADE),
    box(174, 156, 30, 8, GOLD, 4),
    lantern(44, 48, 15, GOLD),
    lantern(78, 86, 17, look.soft),
    line('M136 268V166M136 224h-34v44M136 246h-34', BRASS, 4),
    box(98, 216, 38, 8, look.bold, 4),
    [46, 68].map((x, n) => [
      line(`M${x} 194v-24m-6 24h12`, BRASS, 3),
      box(x - 3, 136 + n * 12, 6, 36 - n * 12, WHITE, 1),
      leaf(x, 135 + n * 12, 14, -90, '#F59E4B'),
    ]),
    shape('M-1 194h89l6 76H-1z', WHITE),
    line('M30 226l1 42M66 216l3 52', LINEN),
    times(8, (n) => leaf(n * 11, 222 - n * n * 0.42, 20, n % 2 ? 25 : -55, cycle([LEAF, FERN], n))),
    times(4, (n) => flower(12 + n * 24, 221 - n * n * 2.3, 9, cycle(look.petals, n + 2))),
  );
  return [
    wash(look.wall),
    box(0, 250, 400, 50, look.floor),
    at(200, 0, [
      half,
      lantern(0, 76, 22, look.bold),
      shape('M-12 194l8-8-8-22h24l-8 22 8 8z', GOLD),
    ]),
    posy(look, 200, 152, 19),
  ];
}

const NIGHTS = [
  ['#10243C', '#3A3566'],
  ['#08251F', '#1B6157'],
  ['#2A1535', '#8A3A5E'],
  ['#0B2140', '#1F6488'],
] as const;

export function soundSystem(look: Look): Drawing {
  const cone = (x: number, y: number, radius: number, rim: string): Drawing => [
    disc(x, y, radius, '#2D2F52'),
    ring(x, y, radius, rim, 2),
    disc(x, y, radius / 3, '#0D101E'),
  ];
  const stack = mirrored(
    box(58, 196, 96, 60, '#0D101E', 5),
    [83, 129].map((x) => cone(x, 226, 19, GOLD)),
    box(76, 116, 60, 78, '#0D101E', 5),
    cone(106, 168, 19, GOLD),
    cone(106, 133, 9, look.soft),
  );
  const notes = [
    line('M0 0v-22l18-5v22', GOLD, 2.6),
    oval(-4, 0, 5.5, 4, GOLD),
    oval(14, -5, 5.5, 4, GOLD),
  ];
  return [
    wash(cycle(NIGHTS, look.variant)),
    lights(18, 30),
    lights(56, 24),
    box(0, 250, 400, 50, '#1A182D'),
    at(200, 0, stack),
    disc(200, 178, 40, '#0D101E'),
    [32, 24].map((radius) => ring(200, 178, radius, '#FFFFFF26', 1)),
    disc(200, 178, 13, look.bold),
    disc(200, 178, 2, CREAM),
    box(152, 198, 96, 58, '#FFF3DF', 5),
    posy(look, 200, 227, 13),
    at(160, 134, notes, 0.8, -12),
    at(226, 124, notes, 0.9, 10),
  ];
}

export function weddingCar(look: Look): Drawing {
  const paint = cycle([WHITE, '#F9B4A8'], look.variant);
  return [
    shore(look, 310),
    palm(36, 250, 0.95, 22),
    oval(205, 270, 128, 6, SHADE),
    line('M92 242q-20 22-40 22M92 242q-8 28-24 34', BRASS, 1),
    [
      at(46, 264, box(-7, -4, 14, 9, look.bold, 2), 1, -15),
      at(64, 278, box(-7, -4, 14, 9, GOLD, 2), 1, -30),
    ],
    shape('M90 246q-4-42 30-50q14-50 62-50h26q30 0 48 46q62 2 66 32v22z', paint),
    shape('M136 194q10-36 44-37h4v37zM192 157h14q22 0 36 37h-50z', '#BFE6EA'),
    line('M188 200v42M250 200v30', SHADE),
    line('M196 206h10M108 214h200', GOLD, 2.4),
    [138, 276].map((x) => [
      shape(`M${x - 34} 248a34 34 0 0 1 68 0z`, look.deep),
      disc(x, 247, 23, INK),
      disc(x, 247, 14, CREAM),
      disc(x, 247, 7, GOLD),
    ]),
    [82, 308].map((x) => box(x, 238, 22, 8, GOLD, 4)),
    oval(317, 216, 5, 8, '#FFE3A0'),
    line('M204 186l12-20', SHINE, 4),
    posy(look, 280, 190, 12),
    [heart(150, 118, 10, WHITE), heart(176, 96, 14, '#E2506A'), heart(204, 120, 8, WHITE)],
  ];
}
