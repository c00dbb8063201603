import { cycle, GOLD, LINEN, SHADE, WHITE, type Look } from './looks';
import { bow, flower, hanger, palm, posy } from './motifs';
import { shore } from './settings';
import { at, box, disc, line, mirrored, oval, shape, times, wash, type Drawing } from './shapes';

// Right halves. A gown hangs from the origin, with its waist at 96 and a full hem near 300.
const BODICES = {
  sweetheart: 'M24 0h3v30l5 2q0 36-12 66H-1V42q12-16 25-13z',
  plunge: 'M19-2h12q-3 24 1 40q-2 32-12 60H-1V60q14-26 20-62',
  offShoulder: 'M29 0h1v24l14-2 5 20-18 6q-2 26-11 50H-1V38q16-2 30-13z',
  boat: 'M-1 12q16 0 24-14l17 2 7 20-15 6q1 40-12 72H-1z',
  halter: 'M-1 2q7 0 9-10h5q4 30 19 46q-2 32-12 60H-1z',
  sleeved:
    'M18-2l20 2q16 44 28 106q0 14-8 18l1 9H47l-1-9q-8-8-8-22l-7-52q-3 26-11 48H-1V36q14-12 19-38',
};

const SILHOUETTES = {
  aLine: {
    bodice: BODICES.sweetheart,
    skirt: 'M-1 96h21q54 84 76 196q-48 12-97 12z',
    folds: 'M0 104v196M10 104q22 94 34 194',
  },
  ballGown: {
    bodice: BODICES.offShoulder,
    skirt: 'M-1 96h21C84 112 116 200 122 288q-56 18-123 18z',
    folds: 'M5 104q18 90 20 198M14 104q56 66 62 192',
  },
  mermaid: {
    bodice: BODICES.plunge,
    skirt: 'M-1 96h21C46 132 30 176 22 206q18 54 62 84q-20 14-42 9q-20 10-43 6z',
    folds: 'M0 216v86M10 214q10 48 32 82M0 210q12 0 21-4',
  },
  sheath: {
    bodice: BODICES.halter,
    skirt: 'M-1 96h21q18 30 16 70q-2 80 14 132q-24 8-51 7z',
    folds: 'M10 108q10 90 8 192',
  },
  teaLength: {
    bodice: BODICES.boat,
    skirt: 'M-1 96h21q54 42 76 132q-14 16-34 10q-18 14-40 6q-10 6-23 5z',
    folds: 'M6 104q14 70 16 138M14 104q36 56 48 132',
  },
  tiered: {
    bodice: BODICES.sweetheart,
    skirt: 'M-1 96h21q26 24 38 62l-8 3q22 26 32 64l-9 3q22 28 31 64q-50 14-105 13z',
    folds: 'M0 169q28 0 50-8M0 238q40 0 73-10M12 110l10 46M22 178l9 48M32 248l9 46M0 248v48',
  },
  longSleeved: {
    bodice: BODICES.sleeved,
    skirt: 'M-1 96h21q26 70 54 198q-36 11-75 10z',
    folds: 'M4 104q8 100 10 196M12 104q18 96 32 192',
  },
};

export type Silhouette = keyof typeof SILHOUETTES;

export function gown(silhouette: Silhouette, fabric: string, sash: string): Drawing {
  const { bodice, skirt, folds } = SILHOUETTES[silhouette];
  return [
    hanger(),
    mirrored(shape(bodice, fabric), shape(skirt, fabric)),
    mirrored(line(folds, '#6B4A2A1C')),
    box(-22, 92, 44, 7, sash, 3.5),
  ];
}

function trimmedGown(silhouette: Silhouette, look: Look): Drawing {
  const beads = mirrored(
    times(9, (n) => disc(4 + (n % 3) * 7, 68 + Math.floor(n / 3) * 8 - (n % 3) * 2, 1.2, GOLD)),
  );
  const lace = mirrored(
    times(6, (n) => flower(6 + (n % 2) * 9 + n * 1.6, 86 - n * 6.5, 4.4, LINEN, n * 25)),
  );
  const sash = cycle([GOLD, LINEN, look.soft], look.variant);
  const corsage: Drawing = [lace, flower(13, 96, 9, look.petals[3])];
  const trim = cycle([beads, corsage, bow(0, 96, 0.55, sash)], look.variant);
  return at(150, 64, [gown(silhouette, cycle([WHITE, '#FFFCF5'], look.variant), sash), trim]);
}

/** 300 by 400. */
export function gownIndoors(silhouette: Silhouette, look: Look): Drawing {
  return [
    wash(look.wall, 400),
    shape('M34 400V146a116 116 0 0 1 232 0v254z', `${look.floor}88`),
    box(0, 352, 300, 48, look.floor),
    oval(150, 374, 96, 7, SHADE),
    line('M150 0v26', GOLD, 1.5),
    trimmedGown(silhouette, look),
    posy(look, cycle([254, 46], look.variant), 358, 19),
  ];
}

/** 300 by 400. */
export function gownOutdoors(silhouette: Silhouette, look: Look): Drawing {
  return [
    at(-116, 0, shore(look, 290), 4 / 3),
    palm(20, 340, 0.95, 8),
    line('M0 20q150 12 300 0', WHITE, 1.5),
    oval(150, 376, 90, 7, SHADE),
    trimmedGown(silhouette, look),
  ];
}
