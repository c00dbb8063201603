import {
  BRASS,
  CREAM,
  cycle,
  FERN,
  GOLD,
  INK,
  LEAF,
  LINEN,
  SHINE,
  WHITE,
  type Look,
} from './looks';
import { bow, flower, FLUTE, heart, leaf, posy, sparkle } from './motifs';
import { halo, tabletop } from './settings';
import { at, box, disc, line, mirrored, oval, ring, shape, times, type Drawing } from './shapes';

export function cake(look: Look): Drawing {
  const tiers = cycle([3, 4], look.variant);
  const height = 150 / tiers;
  const tier = (n: number): Drawing => {
    const width = 140 - (n * 80) / (tiers - 1);
    const [left, top] = [200 - width / 2, 232 - (n + 1) * height];
    const scallops = Math.round(width / 18);
    const step = width / scallops;
    const icing = [
      times(scallops, (k) =>
        shape(`M${left + k * step} ${top}v5a1 1 0 0 0 ${step} 0v-5z`, look.soft),
      ),
      times(scallops, (k) => disc(left + (k + 0.5) * step, top + 11 + (k % 2) * 9, 2, GOLD)),
      false,
    ] as const;
    return [
      box(left, top, width, height, WHITE, 5),
      box(left + width * 0.78, top, width * 0.22, height, '#F3E9E2', 5),
      cycle(icing, look.variant),
      box(left, top + height - 7, width, 4, GOLD),
    ];
  };
  return [
    tabletop(look),
    shape('M176 262l14-24h20l14 24z', '#D9A441'),
    box(116, 232, 168, 8, GOLD, 4),
    times(tiers, tier),
    posy(look, 200, 72, 15),
    posy(look, 146, 184, 14),
    posy(look, 256, 222, 11),
  ];
}

export function flowers(look: Look): Drawing {
  if (look.variant % 2)
    return [
      halo(look),
      times(5, (n) => line(`M${214 - n * 7} 180L${186 + n * 7} 272`, FERN, 4)),
      posy(look, 200, 130, 56),
      box(189, 216, 22, 24, GOLD, 4),
      bow(200, 230, 0.9, GOLD),
    ];
  return [
    tabletop(look),
    [92, 308].map((x) => [
      line(`M${x} 230v-44`, FERN, 2.5),
      leaf(x, 212, 22, -40),
      flower(x, 180, 17, look.petals[x > 200 ? 0 : 2]),
      shape(`M${x - 5} 220h10v12q18 18 6 32h-22q-12-14 6-32z`, WHITE),
    ]),
    shape('M178 170h44q34 56 4 96h-52q-30-40 4-96', look.bold),
    line('M164 232h72M167 242h66', CREAM, 2.5),
    posy(look, 200, 122, 48),
  ];
}

export function feast(look: Look): Drawing {
  const pineapple = [
    [-140, -40, -118, -62, -90].map((degrees, n) =>
      leaf(0, -66, 34 + n * 5, degrees, n < 2 || n > 3 ? FERN : LEAF),
    ),
    box(-27, -72, 54, 72, '#F2A93B', 25),
    times(5, (row) =>
      times(row % 2 ? 3 : 2, (n) =>
        line(`M${n * 15 - (row % 2 ? 19 : 11.5)} ${row * 11 - 60}l4 4 4-4`, BRASS),
      ),
    ),
  ];
  return [
    tabletop(look),
    at(82, 258, pineapple, 1.1),
    [176, 204, 232].map((x, n) => line(`M${x} ${112 - (n % 2) * 12}q-10-12 0-24t0-24`, WHITE, 5)),
    disc(204, 140, 10, BRASS),
    shape('M116 236a88 88 0 0 1 176 0z', GOLD),
    shape('M204 148a88 88 0 0 1 88 88h-30q0-66-58-88', '#D9A441'),
    line('M138 212q8-32 38-44', SHINE, 6),
    box(110, 232, 188, 8, BRASS, 4),
    shape('M96 240h216q-8 22-40 22H136q-32 0-40-22', WHITE),
    at(332, 260, FLUTE, 1.1),
    [leaf(284, 266, 30, 195), leaf(290, 268, 30, -15, FERN), flower(286, 264, 15, look.petals[2])],
    at(124, 262, [
      shape('M-20 0a20 18 0 0 0 40 0z', FERN),
      shape('M-16 0a16 14 0 0 0 32 0z', '#CDE89A'),
      line('M0 1v11M0 1l-9 8M0 1l9 8', CREAM, 1),
    ]),
  ];
}

export function cosmetics(look: Look): Drawing {
  const brush = (degrees: number, scale: number): Drawing =>
    at(
      118,
      250,
      [
        box(-4, -110, 8, 104, INK, 4),
        shape('M-6-120q-20-36 6-40q26 4 6 40z', look.soft),
        box(-6, -122, 12, 22, GOLD, 2),
      ],
      scale,
      degrees,
    );
  return [
    tabletop(look),
    [brush(-14, 0.86), brush(13, 0.76), brush(0, 1.05)],
    box(92, 196, 52, 66, WHITE, 8),
    box(92, 208, 52, 5, GOLD),
    disc(210, 166, 56, look.deep),
    disc(210, 166, 46, '#E3F3F5'),
    ring(210, 166, 46, GOLD, 3),
    line('M186 168l28-28M198 180l34-34', WHITE, 5),
    oval(210, 246, 58, 20, look.deep),
    oval(210, 238, 58, 20, look.bold),
    oval(210, 237, 46, 14, GOLD),
    oval(210, 237, 42, 12, '#A9683F'),
    shape('M287 190v-30q2-12 22-22v52z', '#D2334F'),
    box(283, 186, 30, 32, GOLD, 2),
    box(279, 214, 38, 48, INK, 4),
    line('M289 192v16M287 222v32', SHINE, 3),
    [sparkle(286, 98, 12), sparkle(262, 76, 7, GOLD), sparkle(166, 84, 8)],
    posy(look, 338, 254, 13),
  ];
}

export function clipboard(look: Look): Drawing {
  const list = [
    box(-68, -96, 136, 192, look.deep, 10),
    box(-58, -82, 116, 168, WHITE, 4),
    ring(0, -101, 7, GOLD, 4),
    box(-26, -96, 52, 20, GOLD, 5),
    times(5, (n) =>
      at(-38, n * 29 - 52, [
        n < 3 ? [disc(0, 0, 9, FERN), line('M-4 0l3 3 5-6', WHITE)] : ring(0, 0, 8, LINEN, 2),
        box(18, -3, cycle([62, 46, 56], n), 6, LINEN, 3),
      ]),
    ),
  ];
  const calendar = [
    box(-52, -50, 104, 104, WHITE, 8),
    shape('M-52-24v-18q0-8 8-8h88q8 0 8 8v18z', look.bold),
    line('M-26-56v14M26-56v14', GOLD, 5),
    times(
      12,
      (n) => n !== 6 && box((n % 4) * 22 - 39, Math.floor(n / 4) * 20 - 11, 12, 11, LINEN, 3),
    ),
    heart(11, 15, 12, '#E2506A'),
  ];
  const pen = [
    box(-4, -44, 8, 76, GOLD, 3),
    shape('M-4 31h8l-4 13z', INK),
    box(-4, -22, 8, 4, BRASS),
  ];
  return [
    halo(look),
    at(160, 154, list, 1, -6),
    at(280, 124, calendar, 0.95, 8),
    at(258, 222, pen, 1, 38),
    posy(look, 98, 238, 19),
    flower(312, 222, 11, look.petals[0]),
  ];
}

export function vows(look: Look): Drawing {
  const book = mirrored(
    shape('M-1 178h110l14 78H14q-6 7-15 6z', look.deep),
    shape('M-1 176l104-4 12 76q-66-8-116 4z', LINEN),
    shape('M-1 172q44-28 98-10l12 76q-60-16-110 12z', WHITE),
    times(4, (n) => line(`M16 ${181 + n * 14}q32-15 ${68 + n * 2}-6`, LINEN, 3)),
  );
  return [
    tabletop(look),
    at(200, 0, [book, line('M0 172v78', LINEN), shape('M-4 246h10v32l-5-6-5 6z', GOLD)]),
    ring(181, 108, 27, '#D9A441', 7),
    ring(219, 108, 27, GOLD, 7),
    line('M194 84a27 27 0 0 1 12 14', '#D9A441', 7),
    shape('M219 80l-14-15 7-9h14l7 9z', WHITE),
    line('M206 65h26M214 65l5 13 5-13', '#A9DDE6', 1.2),
    [sparkle(256, 62, 9, GOLD), sparkle(140, 78, 8)],
    posy(look, 84, 244, 18),
    posy(look, 320, 250, 13),
  ];
}

export function camera(look: Look): Drawing {
  const print = (picture: Drawing): Drawing => [box(-40, -46, 80, 94, WHITE, 3), picture];
  const sunset = [
    box(-33, -39, 66, 66, '#F9B08F'),
    disc(0, 2, 15, '#FFF7DE'),
    box(-33, 4, 66, 23, '#2FA7A0'),
  ];
  return [
    tabletop(look),
    at(148, 92, print(sunset), 1, -14),
    at(250, 86, print([box(-33, -39, 66, 66, look.soft), heart(0, -6, 20, WHITE)]), 1, 11),
    line('M112 170q-44 30-34 72t50 24', BRASS, 6),
    box(128, 136, 24, 14, GOLD, 3),
    shape('M164 150l12-24h48l12 24z', INK),
    box(108, 146, 184, 114, INK, 14),
    box(108, 176, 184, 62, look.bold),
    box(254, 155, 26, 14, CREAM, 3),
    disc(200, 204, 49, CREAM),
    disc(200, 204, 42, INK),
    ring(200, 204, 32, GOLD, 2.5),
    disc(200, 204, 24, '#3B4A7A'),
    disc(200, 204, 11, INK),
    disc(190, 194, 6, '#FFFFFFBB'),
    posy(look, 302, 246, 18),
  ];
}
