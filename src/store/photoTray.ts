import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import type { Bucket, FormPhoto } from '@/domain/photos';
import { Problem } from '@/domain/problem';
import { PHOTO_FORMAT, pickPhotos, preparePhoto, type PreparedPhoto } from '@/lib/photoLibrary';
import { releasePhotos, uploadPhoto } from '@/services/photos';
import { suspectOutage } from './connection';

export interface TrayPhoto extends FormPhoto {
  /** Only a photo picked in this form has these. */
  files?: PreparedPhoto;
  progress?: number;
  failure?: unknown;
}

export interface TrayRules {
  bucket: Bucket;
  folder: string;
  max: number;
}

export interface PhotoTray {
  photos: TrayPhoto[];
  /** Why the last pick added less than was chosen. */
  refusal: unknown;
  pick: () => Promise<void>;
  retry: () => void;
  remove: (path: string) => void;
  move: (path: string, position: number) => void;
  /** Stops uploading, and deletes each photo it has held that no row uses, but for `spared`. */
  close: (spared: string[]) => Promise<void>;
}

/** The photos of one open form. Each is uploaded as soon as it is picked. */
export function createPhotoTray(
  { bucket, folder, max }: TrayRules,
  initial: FormPhoto[],
): StoreApi<PhotoTray> {
  const everHeld = new Map(initial.map(({ path }) => [path, new AbortController()]));
  // One of each at a time suits a modest phone's memory, and its signal.
  let preparing = Promise.resolve();
  let uploading = Promise.resolve();

  return createStore<PhotoTray>((set, get) => {
    function change(path: string, changes: Partial<TrayPhoto>): void {
      set(({ photos }) => ({
        photos: photos.map((photo) => (photo.path === path ? { ...photo, ...changes } : photo)),
      }));
    }

    function upload(path: string, files: PreparedPhoto): void {
      const signal = everHeld.get(path)?.signal;
      if (!signal || signal.aborted) return;
      change(path, { state: 'uploading', files, progress: 0, failure: undefined });
      uploading = uploading
        .then(() =>
          uploadPhoto(bucket, path, files, (progress) => change(path, { progress }), signal),
        )
        .then(
          () => change(path, { state: 'stored' }),
          (failure: unknown) => {
            change(path, { state: 'failed', failure });
            suspectOutage(failure);
          },
        );
    }

    function add(picked: string): void {
      const path = `${folder}/${randomUUID()}.${PHOTO_FORMAT}`;
      everHeld.set(path, new AbortController());
      set(({ photos }) => ({ photos: [...photos, { path, state: 'uploading' }] }));
      preparing = preparing
        .then(async () => upload(path, await preparePhoto(picked)))
        .catch((refusal: unknown) => {
          get().remove(path);
          set({ refusal });
        });
    }

    return {
      photos: initial,
      refusal: null,
      async pick() {
        set({ refusal: null });
        try {
          const picked = await pickPhotos(max - get().photos.length);
          const room = max - get().photos.length;
          picked.slice(0, room).forEach(add);
          if (picked.length > room) throw new Problem(`photos_too_many:${max}`);
        } catch (refusal) {
          set({ refusal });
        }
      },
      retry() {
        for (const { path, state, files } of get().photos)
          if (state === 'failed' && files) upload(path, files);
      },
      remove(path) {
        everHeld.get(path)?.abort();
        set(({ photos }) => ({
          photos: photos.filter((photo) => photo.path !== path),
          refusal: null,
        }));
      },
      move(path, position) {
        const photos = [...get().photos];
        const from = photos.findIndex((photo) => photo.path === path);
        photos.splice(position, 0, ...photos.splice(from, 1));
        set({ photos });
      },
      async close(spared) {
        for (const controller of everHeld.values()) controller.abort();
        await uploading;
        const paths = [...everHeld.keys()].filter((path) => !spared.includes(path));
        if (everHeld.size > 0) await releasePhotos(bucket, paths);
      },
    };
  });
}
