import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { fitWithin, LONGEST_SIDE } from '@/domain/photos';
import { Problem } from '@/domain/problem';

/** WebP is lighter to send, but Safari cannot write it. */
export const PHOTO_FORMAT = Platform.OS === 'web' ? SaveFormat.JPEG : SaveFormat.WEBP;

/** Files on this device. */
export interface PreparedPhoto {
  full: string;
  thumbnail: string;
}

/** The chosen files. A browser, and some Android galleries, can give more than `limit`. */
export async function pickPhotos(limit: number): Promise<string[]> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) throw new Problem('photos_denied');
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  }).catch(unreadable);
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Draws the picture afresh, which stands it upright and leaves its EXIF data behind. */
export async function preparePhoto(uri: string): Promise<PreparedPhoto> {
  // A camera's picture takes some 50 MB, which is too much to leave to the garbage collector.
  const held: { release: () => void }[] = [];

  async function draw(source: string | ImageRef, longestSide = Infinity): Promise<ImageRef> {
    const context = ImageManipulator.manipulate(source);
    held.push(context);
    if (typeof source !== 'string') {
      const size = fitWithin(source, longestSide);
      if (size.width < source.width || size.height < source.height) context.resize(size);
      // JPEG would turn a logo's clear ground black.
      if (Platform.OS === 'web') context.extent({ ...size, backgroundColor: 'white' });
    }
    const image = await context.renderAsync();
    held.push(image);
    return image;
  }

  try {
    const full = await draw(await draw(uri), LONGEST_SIDE.full);
    const thumbnail = await draw(full, LONGEST_SIDE.thumbnail);
    return {
      full: (await full.saveAsync({ format: PHOTO_FORMAT, compress: 0.8 })).uri,
      thumbnail: (await thumbnail.saveAsync({ format: PHOTO_FORMAT, compress: 0.7 })).uri,
    };
  } catch (cause) {
    return unreadable(cause);
  } finally {
    for (const object of held) object.release();
  }
}

function unreadable(cause: unknown): never {
  throw new Problem('photo_unreadable', { cause });
}
