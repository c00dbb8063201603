// Renders the app's icons and pictures from their drawings.
import sharp from 'sharp';
import { palettes } from '@/theme/tokens';
import { runScript } from './stack/script';

const SCENE_WIDTHS = {
  beach: 1400,
  bouquet: 1400,
  house: 1400,
  cake: 720,
  dress: 720,
  music: 720,
  posy: 560,
};
const HEART =
  'M12 21 5 14C3.5 12.5 2 10.8 2 8.5A5.5 5.5 0 0 1 7.5 3C9.3 3 10.5 3.5 12 5c1.5-1.5 2.7-2 4.5-2A5.5 5.5 0 0 1 22 8.5c0 2.3-1.5 4-3 5.5Z';

const { accent, gold } = palettes.light;
const MARKS = [
  { name: 'icon', size: 1024, margin: 7, heart: gold, ground: accent, corner: 0 },
  { name: 'favicon', size: 96, margin: 5, heart: gold, ground: accent, corner: 8 },
  { name: 'mark', size: 1024, margin: 14, heart: gold, ground: 'none', corner: 0 },
  { name: 'notification', size: 96, margin: 1, heart: 'white', ground: 'none', corner: 0 },
];

runScript(async () => {
  for (const [scene, width] of Object.entries(SCENE_WIDTHS)) {
    await sharp(`dev/art/${scene}.svg`, { density: 300 })
      .resize(width)
      .webp({ quality: 80 })
      .toFile(`assets/art/${scene}.webp`);
  }
  for (const { name, size, margin, heart, ground, corner } of MARKS) {
    const side = 24 + 2 * margin;
    const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
      <rect width="${side}" height="${side}" rx="${corner}" fill="${ground}"/>
      <path transform="translate(${margin} ${margin})" d="${HEART}" fill="${heart}" stroke="${heart}" stroke-linejoin="round"/></svg>`;
    await sharp(Buffer.from(drawing)).toFile(`assets/brand/${name}.png`);
  }
});
