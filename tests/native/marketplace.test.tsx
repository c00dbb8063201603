import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking, Modal, View } from 'react-native';
import { PhotoPager } from '@/components/gallery/PhotoPager';
import { thumbnailPath } from '@/domain/photos';
import { useDevice } from '@/store/device';
import { newUser } from '../support/backend';
import { addListing, addVendor } from '../support/catalogue';
import { openApp, press } from '../support/phone';

test("each of a vendor's contacts opens its app, or says that there is none", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const vendor = await addVendor({
    phone: '+18765550101',
    whatsapp: '+18765550102',
    email: 'lawn@example.com',
    website: 'https://example.com/lawn',
    instagram: 'lignum.lawn',
  });
  await openApp(`/vendor/${vendor.id}`);
  for (const contact of ['Call', 'WhatsApp', 'Email', 'Website', 'Instagram']) await press(contact);
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+18765550101',
    expect.stringContaining('https://wa.me/18765550102?text=Hello'),
    'mailto:lawn@example.com',
    'https://example.com/lawn',
    'https://www.instagram.com/lignum.lawn/',
  ]);

  openURL.mockRejectedValue(new Error('No activity found'));
  await press('Email');
  await screen.findByText('No app here can open lawn@example.com.');
});

test("a dress's thumbnail comes by a signed link, and is cached by its path", async () => {
  const listing = await addListing(await newUser(), { created_at: new Date() });
  const cacheKey = `dresses/${thumbnailPath(listing.photo_urls[0])}`;
  useDevice.setState({ welcomed: true });
  await openApp('/discover');
  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source)).toContainEqual({
      cacheKey,
      uri: expect.stringContaining(`${cacheKey}?token=`),
    }),
  );
  await press(new RegExp(listing.title));
  await press('Message seller');
  await screen.findByLabelText('Email');
});

test("a swipe moves the gallery, and the system's Back closes it where it was left", async () => {
  const vendor = await addVendor({ photo_urls: ['a.webp', 'b.webp', 'c.webp'] });
  await openApp(`/vendor/${vendor.id}`);
  await screen.findByText(vendor.name);
  fireEvent(screen.UNSAFE_getByType(PhotoPager).findByType(View), 'layout', {
    nativeEvent: { layout: { width: 390, height: 280 } },
  });
  fireEvent.scroll(screen.getByLabelText('Enlarge photo 1 of 3'), {
    nativeEvent: { contentOffset: { x: 390 } },
  });
  await press('Enlarge photo 2 of 3');
  await press('Next photo');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByLabelText('Next photo')).toBeNull();
  expect(screen.getByLabelText('Enlarge photo 3 of 3')).toBeOnTheScreen();
});
