import { BRASS, cycle, FERN, FOREST, GOLD, LEAF, WHITE, type Look } from './looks';
import { at, box, disc, flipped, line, shape, times, type Drawing } from './shapes';

const GOLDEN_ANGLE = 137.5;

export function leaf(x: number, y: number, length: number, degrees: number, fill = LEAF): Drawing {
  return at(x, y, shape('M0 0Q45-30 100 0Q45 30 0 0', fill), length / 100, degrees);
}

export function flower(x: number, y: number, radius: number, fill: string, degrees = 0): Drawing {
  const petal = `<ellipse cy="-5" rx="4" ry="5.3" fill="${fill}" stroke="#0000000f" stroke-width=".5"/>`;
  const petals = times(5, (n) => at(0, 0, petal, 1, n * 72));
  return at(x, y, [petals, disc(0, 0, 1.9, '#F5C451')], radius / 10, degrees);
}

export function posy({ petals, random }: Look, x: number, y: number, radius: number): Drawing {
  const count = Math.round(5 + radius / 4);
  const bloom = 4.5 + radius * 0.27;
  return [
    times(count + 4, (n) =>
      leaf(x, y, radius * (1.4 + random() * 0.55), n * GOLDEN_ANGLE, cycle([LEAF, FERN], n)),
    ),
    times(count, (n) => {
      const rank = count - 1 - n;
      const reach = radius * 0.85 * Math.sqrt(rank / count);
      const head = flower(reach, 0, bloom * (0.9 + random() * 0.25), cycle(petals, rank), n * 31);
      return at(x, y, head, 1, rank * GOLDEN_ANGLE);
    }),
  ];
}

function frond(fill: string): Drawing {
  return times(15, (n) => {
    const along = (n + 1) / 15;
    const [x, y] = [80 * along, 80 * along * (0.84 * along - 0.55)];
    const length = 6 + 14 * Math.sin(Math.PI * along);
    return [leaf(x, y, length, 62, fill), leaf(x, y, length * 0.7, -34, fill)];
  });
}

/** Rooted at `x`, `y`. */
export function palm(x: number, y: number, scale: number, lean: number, fill = FOREST): Drawing {
  const side = [-60, -18, 22].map((degrees) => at(0, 0, frond(fill), 1, degrees));
  const trunk = shape(`M-5 0Q-3-85 ${lean - 2}-170h4Q4-85 5 0`, fill);
  return at(x, y, [trunk, at(lean, -170, [side, flipped(side)], 1, lean / 6)], scale);
}

export function heart(x: number, y: number, size: number, fill: string): Drawing {
  return at(x, y, shape('M0 9C-17-2-7-15 0-5C7-15 17-2 0 9', fill), size / 10);
}

export function sparkle(x: number, y: number, size: number, fill = WHITE): Drawing {
  return at(x, y, shape('M0-10Q1-1 10 0Q1 1 0 10Q-1 1-10 0Q-1-1 0-10', fill), size / 10);
}

/** A string hung across the picture, with something at each step along it. */
function swag(y: number, sag: number, count: number, hang: (index: number) => Drawing): Drawing {
  return [
    line(`M0 ${y}Q200 ${y + sag * 2} 400 ${y}`, '#FFFFFF88', 1),
    times(count, (n) => {
      const along = (n + 0.5) / count;
      return at(400 * along, y + 4 * sag * along * (1 - along), hang(n), 1, sag * (0.5 - along));
    }),
  ];
}

export function lights(y: number, sag: number): Drawing {
  return swag(y, sag, 15, () => [disc(0, 4, 9, '#FFD97A30'), disc(0, 4, 3.4, '#FFE3A0')]);
}

export function bunting({ bold, soft }: Look, y: number): Drawing {
  return swag(y, 26, 13, (n) => shape('M-12 0h24L0 24z', cycle([bold, WHITE, GOLD, soft], n)));
}

/** Its bar is centred on the origin. */
export function hanger(reach = 38): Drawing {
  return line(`M-6-32a6 6 0 1 1 6 6v9L${-reach} 0H${reach}L0-17`, BRASS, 2.8);
}

/** Stands on the origin. */
export const FLUTE: Drawing = [
  shape('M-11-92h22q4 44-9 56v32l13 4h-30l13-4v-32q-13-12-9-56', WHITE),
  shape('M-9-76h18q1 28-9 36q-10-8-9-36', GOLD),
  times(3, (n) => disc(n % 2 ? 3 : -2, -69 + n * 8, 1.3, WHITE)),
];

export function bow(x: number, y: number, scale: number, fill: string): Drawing {
  const half = [line('M0 0C10-26 40-16 24-3Q14 2 0 0', fill, 5), line('M0 0q10 8 14 20', fill, 5)];
  return at(x, y, [half, flipped(half), box(-5, -6, 10, 11, fill, 3)], scale);
}
