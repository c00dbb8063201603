import { gown } from './gowns';
import { BRASS, CREAM, FERN, GOLD, LINEN, SHADE, WHITE, type Look } from './looks';
import { bow, flower, FLUTE, hanger, heart, leaf, lights, palm, posy, sparkle } from './motifs';
import { halo, shore, tabletop } from './settings';
import { at, box, disc, line, mirrored, oval, ring, shape, times, type Drawing } from './shapes';

const STRAW = '#E9C581';
const WOOD = '#B8793F';

function flame(y: number): Drawing {
  return [disc(0, y - 12, 18, '#FFD97A55'), shape(`M0 ${y}q-13-9 0-28q13 19 0 28`, '#F59E4B')];
}

function tote(fill: string, badge: Drawing): Drawing {
  return [
    line('M-26-118q0-56 26-56t26 56', BRASS, 6),
    shape('M-56-120h112l8 120H-64z', fill),
    line('M-56-108h112', SHADE, 3),
    badge,
  ];
}

/** Things for the shop, beside the one picture that stands for each of its categories. */
export const WARES = {
  beachDress: (look) => [
    shore(look, 310),
    palm(70, 270, 1.1, 22),
    at(200, 52, gown('sheath', WHITE, look.bold), 0.76),
  ],
  partyDress: (look) => [
    halo(look),
    at(200, 62, gown('teaLength', look.bold, CREAM), 0.86),
    [sparkle(104, 96, 11), sparkle(300, 130, 8, GOLD)],
  ],
  slippers: (look) => [
    halo(look),
    [-1, 1].map((side) =>
      at(
        200 + side * 48,
        152,
        [
          box(-36, -92, 72, 184, WHITE, 36),
          box(-28, -20, 56, 104, LINEN, 28),
          shape('M-39 0v-52q0-44 39-44t39 44v52q-39-18-78 0', look.bold),
          bow(0, -32, 0.85, CREAM),
          heart(0, 52, 11, GOLD),
        ],
        1,
        side * 7,
      ),
    ),
  ],
  totes: (look) => [
    tabletop(look),
    [120, 280].map((x) => at(x, 256, tote(look.bold, heart(0, -58, 24, CREAM)), 0.82)),
    at(200, 268, tote(CREAM, posy(look, 0, -58, 22)), 1.1),
  ],
  lanterns: (look) => [
    tabletop(look),
    lights(16, 34),
    [0.85, 1.3, 1].map((scale, n) =>
      at(
        112 + n * 90,
        264,
        [
          ring(0, -130, 11, BRASS, 3),
          box(-29, -100, 58, 100, look.deep, 4),
          box(-23, -92, 46, 84, '#FFF3CF', 3),
          shape('M-35-98L-10-121h20L35-98z', look.bold),
          box(-10, -44, 20, 36, WHITE, 2),
          flame(-46),
        ],
        scale,
      ),
    ),
  ],
  fan: (look) => [
    halo(look),
    at(200, 226, [
      times(11, (n) =>
        at(
          0,
          0,
          [
            line('M0 14V-70', BRASS, 4),
            shape('M-7-60L-17-146q17-12 34 0L7-60z', n % 2 ? CREAM : look.bold),
            n % 2 === 1 && flower(0, -124, 8, look.petals[0]),
          ],
          1,
          (n - 5) * 13,
        ),
      ),
      bow(0, 4, 0.8, look.deep),
    ]),
  ],
  earrings: (look) => [
    halo(look),
    box(124, 54, 152, 192, look.deep, 14),
    [166, 234].map((x) => [
      line(`M${x} 100v66`, GOLD, 3),
      flower(x, 98, 15, GOLD),
      disc(x, 138, 8, CREAM),
      oval(x, 186, 19, 24, LINEN),
      oval(x - 1.5, 184, 17, 22, WHITE),
    ]),
    [sparkle(100, 104, 11), sparkle(300, 84, 8, GOLD), posy(look, 282, 236, 18)],
  ],
  veil: (look) => [
    halo(look),
    disc(200, 148, 120, look.soft),
    at(200, 62, [
      mirrored(
        shape('M0 0h26q34 84 72 190q-48 24-98 22z', '#FFFFFFB3'),
        shape('M0 0h26q30 56 52 116q-38 22-78 20z', '#FFFFFFCC'),
        line('M10 14q12 90 24 188M22 14q24 90 48 178', LINEN, 1.5),
      ),
      times(5, (n) => flower(n * 16 - 32, Math.abs(n - 2) * 3, 12, n % 2 ? CREAM : look.bold)),
    ]),
  ],
  beachBag: (look) => [
    shore(look, 96),
    palm(340, 266, 1, -24),
    oval(200, 274, 84, 6, SHADE),
    at(
      200,
      274,
      tote(STRAW, [
        times(6, (n) => line(`M-55 ${-94 + n * 16}h110`, n % 2 ? BRASS : look.bold, 4)),
        flower(38, -112, 18, look.petals[2]),
      ]),
      1.12,
    ),
  ],
  cakeBoxes: (look) => [
    tabletop(look),
    [0, 1, 2].map((row) =>
      times(3 - row, (n) =>
        at(116 + row * 42 + n * 84, 264 - row * 58, [
          box(-39, -58, 78, 58, (row + n) % 2 ? look.soft : WHITE, 4),
          box(-39, -44, 78, 3, SHADE),
          box(-5, -58, 10, 58, look.bold),
          bow(0, -32, 0.6, look.deep),
        ]),
      ),
    ),
    posy(look, 200, 78, 14),
  ],
  flutes: (look) => [
    tabletop(look),
    [-1, 1].map((side) =>
      at(200 + side * 42, 262, [FLUTE, bow(0, -26, 0.36, look.bold)], 2, side * -6),
    ),
    [sparkle(200, 56, 14, GOLD), posy(look, 98, 250, 18)],
  ],
  board: (look) => [
    halo(look),
    at(
      194,
      164,
      [
        box(-16, -132, 32, 70, WOOD, 16),
        disc(0, -114, 6, CREAM),
        box(-70, -78, 140, 176, WOOD, 22),
        times(5, (n) => line(`M${n * 26 - 52}-66q10 76 0 152`, SHADE, 3)),
        ring(0, 10, 36, CREAM, 2.5),
        heart(0, 12, 20, CREAM),
      ],
      1,
      14,
    ),
    [leaf(276, 244, 56, -50, FERN), posy(look, 278, 246, 16)],
  ],
  camisole: (look) => [
    halo(look),
    at(200, 66, [
      hanger(44),
      mirrored(
        line('M28 0v28', look.deep, 2.4),
        shape('M-1 48L28 22q18 22 14 42l8 46q-26 8-51 6z', look.bold),
        line('M0 48L28 22', WHITE, 5),
        shape('M-1 126h45l16 62-52 10-9-32z', look.bold),
        line('M59 188l-50 10', WHITE, 6),
      ),
      box(-44, 124, 88, 9, look.deep, 3),
      bow(0, 131, 0.45, WHITE),
    ]),
    [sparkle(112, 100, 10), posy(look, 298, 240, 16)],
  ],
} satisfies Record<string, (look: Look) => Drawing>;
