import { Image } from 'expo-image';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bucket } from '@/domain/photos';
import { t } from '@/i18n';
import type { TrayPhoto } from '@/store/photoTray';
import { Icon } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { Photo } from '../ui/Photo';
import { Tag } from '../ui/Tag';
import { Tap } from '../ui/Tap';

interface Props {
  bucket: Bucket;
  photo: TrayPhoto;
  number: number;
  isCover: boolean;
  onPress: () => void;
}

export function PhotoTile({ bucket, photo, number, isCover, onPress }: Props): ReactNode {
  const { path, state, files, progress = 0 } = photo;
  return (
    <View className="flex-1 overflow-hidden rounded-input bg-sunken">
      <Tap aria-label={t(`photos.tile.${state}`, { number })} onPress={onPress} className="flex-1">
        {files ? (
          <View aria-hidden className="absolute inset-0">
            <Image alt="" source={files.thumbnail} style={StyleSheet.absoluteFill} />
          </View>
        ) : (
          state === 'stored' && (
            <Photo bucket={bucket} path={path} fallback="bouquet" className="absolute inset-0" />
          )
        )}
        {state !== 'stored' && <View className="absolute inset-0 bg-scrim" />}
        <View className="absolute right-1.5 top-1.5 rounded-full bg-surface p-1">
          <Icon glyph={Ellipsis} size={16} />
        </View>
        <View className="absolute bottom-1.5 left-1.5">
          {state === 'failed' && <Tag tint="danger" label={t('photos.notSent')} />}
          {state === 'stored' && isCover && <Tag tint="accent" label={t('photos.cover')} />}
        </View>
      </Tap>
      {state === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.tile.uploading', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          className="pointer-events-none absolute inset-x-3.5 top-1/2"
        >
          <Meter total={1} parts={{ accent: progress }} />
        </View>
      )}
    </View>
  );
}
