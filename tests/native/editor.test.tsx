import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { thumbnailPath } from '@/domain/photos';
import { API_URL, newStaff, sql } from '../support/backend';
import { addVendor, PICTURE } from '../support/catalogue';
import { openApp, press, rememberSignIn, type } from '../support/phone';
import { library } from '../support/photoLibrary';

test('a denied permission offers Settings; once allowed, the photo is resized and sent', async () => {
  const { id } = await addVendor({ published: false });
  const name = randomUUID();
  await rememberSignIn(await newStaff());
  await openApp(`/staff/catalogue/vendors/${id}`);
  await type('Name', name);

  library.allowed = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('Add: Photos');
  await screen.findByText(/isn't allowed to see your photos/);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  let sendTheRest;
  const held = new Promise((resolve) => (sendTheRest = resolve));
  Object.assign(library, {
    allowed: true,
    chosen: [{ width: 3000, height: 4000 }],
    beforeSecondHalf: () => held,
  });
  await press('Add: Photos');
  await screen.findByRole('progressbar', { value: { now: 25 } });
  await press('Save draft');
  await screen.findByText('Wait for the photos to finish uploading.');
  sendTheRest();
  await screen.findByLabelText('Photo 1');
  await press('Save draft');
  await screen.findByText('Draft saved');

  expect(library.saved).toEqual([
    { width: 1536, height: 2048, format: 'webp' },
    { width: 330, height: 440, format: 'webp' },
  ]);
  const [{ path }] = await sql`select photo_urls[1] as path from vendors where name = ${name}`;
  for (const file of [path, thumbnailPath(path)]) {
    const stored = await fetch(`${API_URL}/storage/v1/object/public/catalogue/${file}`);
    expect(Buffer.from(await stored.arrayBuffer()).equals(PICTURE)).toBe(true);
  }
});
