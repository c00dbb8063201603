import { BRASS, CREAM, cycle, GOLD, INK, LINEN, SHADE, SHINE, WHITE, type Look } from './looks';
import { bow, bunting, flower, FLUTE, heart, palm, posy, sparkle } from './motifs';
import { shore, tabletop } from './settings';
import { at, box, disc, line, mirrored, oval, shape, times, type Drawing } from './shapes';

export function balloons(look: Look): Drawing {
  const balloon = (x: number, y: number, fill: string): Drawing => [
    line(`M${x} ${y + 36}Q${x} 210 156 254`, BRASS, 1),
    shape(`M${x} ${y + 32}l5 9h-10z`, fill),
    oval(x, y, 29, 35, fill),
    line(`M${x - 18} ${y - 8}q2-13 12-17`, SHINE, 4),
  ];
  const confetti = times(26, (n) =>
    at(
      30 + look.random() * 340,
      70 + look.random() * 170,
      box(-3, -1.5, 7, 3, cycle([GOLD, look.bold, WHITE], n), 1),
      1,
      n * 47,
    ),
  );
  return [
    tabletop(look),
    confetti,
    bunting(look, 8),
    balloon(130, 104, GOLD),
    balloon(184, 100, look.soft),
    balloon(104, 154, look.deep),
    balloon(208, 154, WHITE),
    balloon(156, 146, look.bold),
    box(145, 250, 22, 16, GOLD, 4),
    at(264, 264, FLUTE, 1.15, 6),
    at(314, 264, FLUTE, 1.15, -6),
    sparkle(289, 142, 11, GOLD),
  ];
}

export function tiara(look: Look): Drawing {
  const pearl = (x: number, y: number, radius: number): Drawing => [
    disc(x, y + 0.8, radius, LINEN),
    disc(x, y, radius - 0.4, WHITE),
  ];
  const crown = [
    mirrored(
      line('M0-8Q34-44 0-84M18-6Q58-30 42-62Q22-50 20-36M46-2Q80-14 74-40Q58-34 50-26', GOLD, 4),
      line('M0-6Q50-6 82 6', '#D9A441', 8),
      [pearl(42, -67, 6), pearl(75, -45, 5), pearl(35, -32, 4)],
      times(5, (n) => pearl(8 + n * 16, n * n * 0.55 - 6, 3)),
    ),
    pearl(0, -90, 7),
    shape('M0-62l10 17-10 17-10-17z', look.bold),
  ];
  return [
    tabletop(look),
    shape('M84 190q116-26 232 0q-12 34 0 68q-116 18-232 0q12-34 0-68', look.bold),
    shape('M90 226q110 22 220 0q0 16 6 32q-116 18-232 0q6-16 6-32', look.deep),
    at(200, 0, mirrored([190, 258].map((y) => disc(117, y, 6, GOLD)))),
    at(200, 186, crown, 1.1),
    at(200, 246, mirrored(times(8, (n) => pearl(5 + n * 9.6, -n * n * 0.62, 5.4)))),
    heart(200, 260, 10, GOLD),
    [sparkle(122, 98, 11), sparkle(282, 84, 13), sparkle(302, 114, 6, GOLD)],
    posy(look, 66, 256, 14),
  ];
}

export function luggage(look: Look): Drawing {
  const hat = [
    oval(0, 0, 56, 13, '#E9C581'),
    shape('M-28-2q0-36 28-36t28 36q-28 8-56 0', '#F3D79B'),
    shape('M-27-13q27 8 54 0l1 11q-28 8-56 0z', look.deep),
    flower(20, -9, 11, WHITE),
  ];
  const sunglasses = mirrored(shape('M3-7h24q2 18-12 18T3-7', INK), line('M0-5l4-2h26', GOLD, 2.4));
  return [
    shore(look, 300),
    palm(48, 262, 1, 26),
    oval(196, 272, 92, 6, SHADE),
    line('M174 162v-12q0-8 8-8h28q8 0 8 8v12', BRASS, 6),
    box(116, 160, 160, 110, cycle([look.bold, look.petals[0]], look.variant), 14),
    [138, 244].map((x) => [box(x, 160, 10, 110, CREAM), box(x - 2, 190, 14, 12, GOLD, 2)]),
    disc(180, 204, 18, WHITE),
    heart(180, 205, 11, '#E2506A'),
    at(214, 240, [box(-19, -12, 38, 24, GOLD, 4), line('M-11-3h22M-11 4h14', CREAM, 2.5)], 1, -10),
    at(306, 264, hat, 0.95, 5),
    at(96, 274, sunglasses, 0.9, -6),
  ];
}

export function favours(look: Look): Drawing {
  const rum = [
    box(-8, -142, 16, 14, BRASS, 3),
    shape('M-9-130h18v30q22 10 22 32v60q0 8-8 8h-46q-8 0-8-8v-60q0-22 22-32z', '#B8642B'),
    box(-23, -64, 46, 46, CREAM, 4),
    heart(0, -40, 13, look.bold),
    bow(0, -106, 0.7, look.bold),
  ];
  const jam = [
    box(-32, -68, 64, 68, '#F2A93B', 12),
    shape('M-28-82h56l12 30-16-5-12 7-12-6-12 6-12-7-16 5z', look.bold),
    line('M-31-69h62', CREAM, 3),
    disc(0, -25, 17, CREAM),
    flower(0, -25, 11, look.petals[0]),
  ];
  const pouch = [
    shape(
      'M-12-66l-14-28q14 6 26-2q12 8 26 2l-14 28q34 24 26 54q-4 12-38 12t-38-12q-8-30 26-54',
      WHITE,
    ),
    line('M-8-58q-14 20-14 44M8-58q14 20 14 44', LINEN),
    bow(0, -66, 0.65, GOLD),
    heart(0, -24, 10, look.soft),
  ];
  return [
    tabletop(look),
    at(200, 260, rum, 1.3),
    at(112, 264, jam, 1.1),
    at(292, 264, pouch, 1.15),
    [flower(156, 268, 11, look.petals[2]), flower(244, 272, 9, look.petals[0])],
    [sparkle(128, 118, 10), sparkle(274, 100, 8, GOLD)],
  ];
}

export function presents(look: Look): Drawing {
  const present = (width: number, height: number, paper: string, ribbon: string): Drawing => [
    box(-width / 2, -height, width, height, paper, 4),
    box(-width / 2, 18 - height, width, 5, SHADE),
    box(-width / 2 - 5, -height, width + 10, 18, paper, 4),
    box(-7, -height, 14, height, ribbon),
  ];
  return [
    tabletop(look),
    at(186, 262, present(136, 96, look.bold, CREAM)),
    times(12, (n) =>
      disc(132 + (n % 4) * 28 + (n % 4 > 1 ? 24 : 0), 204 + Math.floor(n / 4) * 21, 3.4, look.soft),
    ),
    at(186, 166, [present(92, 68, WHITE, GOLD), bow(0, -72, 1.3, GOLD)]),
    at(296, 266, [present(62, 60, GOLD, look.deep), bow(0, -63, 0.85, look.deep)]),
    posy(look, 104, 250, 18),
    [sparkle(278, 112, 12), sparkle(108, 132, 8)],
  ];
}
