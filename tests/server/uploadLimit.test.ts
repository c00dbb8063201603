import { newUser } from '../support/backend';
import { addPhoto, upload } from '../support/catalogue';
import { call, storePhotos } from '../support/selling';

test('a seller stores up to 300 photos, is told why the next is refused, and can make room', async () => {
  const [seller, other] = await Promise.all([newUser(), newUser()]);
  await storePhotos(seller, 299);
  const last = await addPhoto(seller, 'dresses');
  const uploadAnother = () => upload(seller, 'dresses', `${seller.id}/another.webp`);

  expect((await uploadAnother()).error).toMatchObject({ statusCode: '403' });
  expect(await call(seller, 'dress_upload_refusal')).toBe('photo_store_full:300');
  await addPhoto(other, 'dresses');

  await seller.api.storage.from('dresses').remove([last]);
  expect((await uploadAnother()).error).toBeNull();
});
