import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import type { FormPhoto } from '@/domain/photos';
import { useConnection } from '@/store/connection';
import { createPhotoTray, type PhotoTray, type TrayRules } from '@/store/photoTray';

interface FormLink {
  value: FormPhoto[];
  onChange: (photos: FormPhoto[]) => void;
  saving: boolean;
}

/** A tray that keeps its form told, and clears up after itself when the form goes. */
export function usePhotoTray(rules: TrayRules, { value, onChange, saving }: FormLink): PhotoTray {
  const [store] = useState(() => createPhotoTray(rules, value));
  const tray = useStore(store);

  const tellForm = useEffectEvent(() => {
    const photos = tray.photos.map(({ path, state }) => ({ path, state }));
    if (JSON.stringify(photos) !== JSON.stringify(value)) onChange(photos);
  });
  useEffect(() => tellForm(), [tray.photos]);

  const online = useConnection((connection) => connection.online);
  useEffect(() => {
    if (online) store.getState().retry();
  }, [online, store]);

  // A save that is still on its way is about to use the form's photos.
  const close = useEffectEvent(() => tray.close(saving ? value.map(({ path }) => path) : []));
  useEffect(() => () => void close(), []);

  return tray;
}
