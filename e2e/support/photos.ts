import sharp from 'sharp';
import { button } from './app';

/** One of the app's own drawings, as a file to choose. */
async function drawing(scene) {
  const buffer = await sharp(`assets/art/${scene}.webp`).jpeg().toBuffer();
  return { name: `${scene}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Chooses files, or drawings by name, in the photo field with that label. */
export async function addPhotos(page, files, label = 'Photos') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, `Add: ${label}`).click();
  const chosen = files.map((file) => (typeof file === 'string' ? drawing(file) : file));
  await (await chooser).setFiles(await Promise.all(chosen));
}
