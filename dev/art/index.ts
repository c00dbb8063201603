import type { VendorCategory } from '@/types/catalogue';
import { dressRail, robe, slip, squadShirts } from './clothes';
import { balloons, favours, luggage, presents, tiara } from './goods';
import { gownIndoors, gownOutdoors, type Silhouette } from './gowns';
import { cycle, lookOf, type Look } from './looks';
import { beachArch, gazebo, greatHouse, reception, soundSystem, weddingCar } from './places';
import { at, flipped, markup, type Drawing } from './shapes';
import { cake, camera, clipboard, cosmetics, feast, flowers, vows } from './trades';
import { WARES } from './wares';

type Artist = (look: Look) => Drawing;

const VENDORS: Record<VendorCategory, Artist> = {
  // Slips by one each time the colours come round, so that every place gets every sky.
  venue: (look) =>
    cycle([greatHouse, beachArch, gazebo], look.variant + Math.floor(look.variant / 6))(look),
  catering: feast,
  music: soundSystem,
  cake,
  decor: reception,
  makeup: cosmetics,
  planner: clipboard,
  minister: vows,
  florist: flowers,
  photographer: camera,
  other: weddingCar,
};

const PRODUCTS = {
  dresses: dressRail,
  robes: robe,
  brideSquad: squadShirts,
  partySupplies: balloons,
  accessories: tiara,
  honeymoon: luggage,
  favours,
  gifts: presents,
  lingerie: slip,
};

const SUBJECTS = { ...VENDORS, ...PRODUCTS, ...WARES };
export type Subject = keyof typeof SUBJECTS;

/** Ticks and notes read wrongly in a mirror. */
const ONE_WAY: Subject[] = ['planner', 'music'];

function svg(width: number, height: number, viewBox: number[], drawing: Drawing): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}" width="${width}" height="${height}">${markup(drawing)}</svg>`;
}

/** A 4:3 picture. Each variant has its own colours and crop, the same every time. */
export function drawSubject(subject: Subject, variant: number): string {
  const look = lookOf(subject, variant);
  const trim = variant === 0 ? 0 : look.random() * 0.12;
  const crop = [400 * trim * look.random(), 300 * trim * 0.6, 400 * (1 - trim), 300 * (1 - trim)];
  const turned = look.random() < 0.5 && !ONE_WAY.includes(subject);
  const drawing = SUBJECTS[subject](look);
  return svg(1200, 900, crop, turned ? at(400, 0, flipped(drawing)) : drawing);
}

/** Three 3:4 pictures of one dress: whole, close up and outdoors. */
export function drawDress(silhouette: Silhouette, variant: number): string[] {
  const look = lookOf(silhouette, variant);
  const indoors = gownIndoors(silhouette, look);
  return [
    svg(900, 1200, [0, 0, 300, 400], indoors),
    svg(900, 1200, [75, 18, 150, 200], indoors),
    svg(900, 1200, [0, 0, 300, 400], gownOutdoors(silhouette, look)),
  ];
}
