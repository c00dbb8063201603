import { gown } from './gowns';
import { BRASS, CREAM, GOLD, SHADE, SHINE, WHITE, type Look } from './looks';
import { bow, bunting, flower, hanger, heart, posy, sparkle } from './motifs';
import { halo } from './settings';
import { at, box, disc, line, mirrored, ring, shape, times, wash, type Drawing } from './shapes';

export function dressRail(look: Look): Drawing {
  return [
    wash(look.wall),
    box(0, 250, 400, 50, look.floor),
    line('M56 272V58q0-14 14-14h260q14 0 14 14v214M42 272h28M330 272h28', BRASS, 4),
    at(112, 68, gown('sheath', look.bold, GOLD), 0.62),
    at(286, 68, gown('mermaid', look.soft, WHITE), 0.62),
    at(198, 68, gown('aLine', WHITE, GOLD), 0.64),
    posy(look, 62, 52, 14),
  ];
}

export function robe(look: Look): Drawing {
  const cloth = [
    hanger(),
    shape('M-16-4h32L0 50z', look.deep),
    mirrored(
      shape('M16-5l26 5q28 26 52 72l-34 22-24-40-4 30q16 50 22 112q-28 8-55 7V46z', look.bold),
      line('M92 73L62 92', CREAM, 6),
      line('M36 54l2-26M20 104l12 90', SHADE),
      [flower(62, 52, 8, look.soft), flower(36, 176, 9, look.soft), flower(26, 142, 6, CREAM)],
    ),
    line('M-16-3L2 48M16-3L-10 80', CREAM, 7),
    line('M-8 90l-2 110', look.deep),
    box(-34, 80, 68, 9, CREAM, 4),
    bow(-6, 86, 0.8, CREAM),
  ];
  return [
    halo(look),
    at(200, 66, cloth),
    posy(look, 296, 246, 18),
    sparkle(108, 88, 10),
    sparkle(104, 214, 7, GOLD),
  ];
}

export function squadShirts(look: Look): Drawing {
  const shirt = (fill: string, badge: Drawing): Drawing => [
    hanger(34),
    mirrored(shape('M-1 10q14 0 17-14l22 4 28 30-20 18-10-10 3 88H-1z', fill)),
    line('M-16-2q4 14 16 14t16-14M-36 119h72', SHADE, 3),
    badge,
  ];
  const solitaire = [ring(0, 66, 14, GOLD, 4), shape('M0 52l-10-11 5-6h10l5 6z', look.soft)];
  return [
    halo(look),
    bunting(look, 14),
    line('M0 76H400', BRASS, 3),
    [104, 296].map((x) => at(x, 110, shirt(look.bold, heart(0, 56, 18, CREAM)), 0.92)),
    at(200, 118, shirt(WHITE, solitaire), 1.12),
    posy(look, 248, 256, 14),
  ];
}

export function slip(look: Look): Drawing {
  const silk = [
    hanger(44),
    mirrored(
      line('M28 0v38', look.deep, 2.4),
      times(6, (n) => [
        disc(5.5 + n * 11, 182 - n * n * 0.3, 9, WHITE),
        disc(5.5 + n * 11, 186 - n * n * 0.3, 1.6, look.soft),
      ]),
      shape('M-1 62L28 32q18 20 14 42q-6 18-4 32q16 32 28 66q-32 10-67 9z', look.bold),
      shape('M-1 62L28 32q18 20 14 42q-22 8-43-2z', look.deep),
      times(6, (n) => disc(2 + n * 5.2, 60 - n * 5.3, 3.4, WHITE)),
    ),
    line('M-24 96q-4 36-18 66', SHINE, 4),
    line('M18 100q4 40 12 70', SHADE, 3),
    bow(0, 74, 0.42, WHITE),
  ];
  return [
    halo(look),
    at(200, 68, silk),
    posy(look, 106, 238, 18),
    heart(290, 110, 11, look.soft),
    heart(306, 142, 7, look.bold),
    sparkle(112, 104, 9),
  ];
}
