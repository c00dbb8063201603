import sharp from 'sharp';
import { thumbnailPath } from '@/domain/photos';
import { API_URL, newStaff, sql } from '../../tests/support/backend';
import { addPhoto, addVendor } from '../../tests/support/catalogue';
import { button, expect, field, openAs, test, text } from '../support/app';
import { addPhotos } from '../support/photos';

const UPLOADS = `${API_URL}/storage/v1/object/catalogue/`;

async function editVendor(page, columns, staff) {
  const vendor = await addVendor({ published: false, ...columns });
  await openAs(page, staff ?? (await newStaff()), `/staff/catalogue/vendors/${vendor.id}`);
  return vendor;
}

async function save(page, { id }) {
  await button(page, 'Save draft').click();
  await expect(text(page, 'Draft saved')).toBeVisible();
  return (await sql`select photo_urls from vendors where id = ${id}`)[0].photo_urls;
}

async function stored(path) {
  const response = await fetch(`${API_URL}/storage/v1/object/public/catalogue/${path}`);
  return sharp(await response.arrayBuffer());
}

const pixel = async (image, left, top) => [
  ...(await image.extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];
const plain = (width, height, background) => ({
  create: { width, height, channels: 4, background },
});
const fileCount = async (path) =>
  (await sql`select from storage.objects where private.photo_of(name) = ${path}`).count;

test('a sideways 4,000 px photo is stored upright at 2,048 px without its GPS data', async ({
  page,
}) => {
  // Orientation 6 shows the file's left side, which is red, at the top.
  const camera = await sharp(plain(4000, 3000, 'blue'))
    .composite([{ input: plain(2000, 3000, 'red'), gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSMapDatum: 'WGS-84', GPSLatitudeRef: 'N', GPSLatitude: '18/1 24/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  const { exif, orientation } = await sharp(camera).metadata();
  expect([exif.includes('WGS-84'), orientation]).toEqual([true, 6]);
  const logo = await sharp(plain(300, 200, '#0000'))
    .png()
    .toBuffer();

  const vendor = await editVendor(page);
  await addPhotos(page, [
    { name: 'camera.jpg', mimeType: 'image/jpeg', buffer: camera },
    { name: 'logo.png', mimeType: 'image/png', buffer: logo },
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a picture') },
  ]);
  await button(page, 'Photo 2').waitFor();
  await expect(text(page, /isn't a picture/)).toBeVisible();
  const [big, small, ...others] = await save(page, vendor);
  expect(others).toEqual([]);

  const metadata = await (await stored(big)).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([1536, 2048, undefined]);
  const [red, , blue] = await pixel(await stored(big), 1500, 50);
  expect(red - blue).toBeGreaterThan(200);
  expect(await (await stored(thumbnailPath(big))).metadata()).toMatchObject({ height: 440 });
  expect(await (await stored(small)).metadata()).toMatchObject({ width: 300, height: 200 });
  expect(await pixel(await stored(small), 0, 0)).toEqual([255, 255, 255]);
});

test('an upload whose answer is lost blocks saving, and a retry keeps the form', async ({
  page,
}) => {
  const vendor = await editVendor(page);
  await field(page, 'Town').fill('Runaway Bay');
  await addPhotos(page, [
    { name: 'a.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') },
  ]);
  await expect(text(page, /isn't a picture/)).toBeVisible();

  await page.route(`${UPLOADS}**`, (route) => route.fetch().then(() => route.abort()));
  await addPhotos(page, ['house']);
  await expect(text(page, 'Not sent')).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(text(page, /^A photo wasn't sent/)).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry upload').click();
  await expect(button(page, 'Photo 1')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(field(page, 'Town')).toHaveValue('Runaway Bay');
  expect(await fileCount((await save(page, vendor))[0])).toBe(2);
});

test('a discarded form deletes its uploads, and keeps a saved photo that it removed', async ({
  page,
}) => {
  const staff = await newStaff();
  const saved = await addPhoto(staff, 'catalogue');
  await editVendor(page, { photo_urls: [saved] }, staff);
  await button(page, 'Photo 1').click();
  await button(page, 'Remove photo').click();
  const request = page.waitForRequest(/object\/catalogue\/vendors\/[\w-]+\.jpeg/);
  await addPhotos(page, ['cake']);
  const uploaded = (await request).url().replace(UPLOADS, '');
  await expect(button(page, 'Photo 1')).toBeVisible();
  expect(await fileCount(uploaded)).toBe(2);

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect.poll(() => fileCount(uploaded)).toBe(0);
  expect(await fileCount(saved)).toBe(2);
});

test('photos reorder, and removing or deleting clears only the files that no one shares', async ({
  page,
}) => {
  const staff = await newStaff();
  const [removed, own, shared] = await Promise.all(
    [1, 2, 3].map(() => addPhoto(staff, 'catalogue')),
  );
  await addVendor({ photo_urls: [shared], published: false });
  const vendor = await editVendor(page, { photo_urls: [removed, own, shared] }, staff);
  await button(page, 'Photo 1').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Photo 2').click();
  await button(page, 'Make it the cover').click();
  expect(await save(page, vendor)).toEqual([shared, own]);
  await expect.poll(() => fileCount(removed)).toBe(0);
  expect(await fileCount(own)).toBe(2);

  await page.getByRole('searchbox').fill(vendor.name);
  await expect(text(page, '1 vendor')).toBeVisible();
  await button(page, `More: ${vendor.name}`).click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(text(page, 'Nothing found')).toBeVisible();
  await expect.poll(() => fileCount(own)).toBe(0);
  expect(await fileCount(shared)).toBe(2);
});

test('closing a form while its save is on the way keeps the new photo', async ({ page }) => {
  const vendor = await editVendor(page);
  await addPhotos(page, ['cake']);
  await expect(button(page, 'Photo 1')).toBeVisible();
  const cleared = page.waitForResponse(/unused_photo_files/);
  await page.route(`${API_URL}/rest/v1/vendors*`, (route) => cleared.then(() => route.continue()));
  await button(page, 'Save draft').click();
  await button(page, 'Close').click();
  await button(page, 'Leave anyway').click();
  expect(await (await cleared).json()).toEqual([]);
  await expect(text(page, 'Draft saved')).toBeVisible();
  const [{ photo_urls }] = await sql`select photo_urls from vendors where id = ${vendor.id}`;
  expect(await fileCount(photo_urls[0])).toBe(2);
});
