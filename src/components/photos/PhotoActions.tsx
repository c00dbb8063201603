import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import type { PhotoTray } from '@/store/photoTray';
import { ActionSheet } from '../ui/ActionSheet';

interface Props {
  tray: PhotoTray;
  path: string;
  ordered: boolean;
  onClose: () => void;
}

export function PhotoActions({ tray, path, ordered, onClose }: Props): ReactNode {
  const index = tray.photos.findIndex((photo) => photo.path === path);
  if (index < 0) return null;
  const moves = [
    { title: t('photos.makeCover'), icon: Star, to: 0, possible: index > 0 },
    { title: t('photos.earlier'), icon: ArrowLeft, to: index - 1, possible: index > 1 },
    {
      title: t('photos.later'),
      icon: ArrowRight,
      to: index + 1,
      possible: index < tray.photos.length - 1,
    },
  ].filter(({ possible }) => ordered && possible);
  return (
    <ActionSheet
      title={t('photos.tile.stored', { number: index + 1 })}
      onClose={onClose}
      actions={[
        ...moves.map(({ title, icon, to }) => ({
          title,
          icon,
          onPress: () => tray.move(path, to),
        })),
        {
          title: t('photos.remove'),
          icon: Trash,
          tint: 'danger',
          onPress: () => tray.remove(path),
        },
      ]}
    />
  );
}
