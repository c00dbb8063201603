import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { ThemeScope } from '@/theme/ThemeScope';
import { CloseButton } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';
import { PhotoPager } from './PhotoPager';

interface Props extends ComponentProps<typeof PhotoPager> {
  title: string;
  onClose: () => void;
}

/** Photos across the whole screen, which is dark in either theme. */
export function PhotoViewer({ title, onClose, ...pager }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { count, index, onIndex } = pager;
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeScope scheme="dark" role="none">
        <StatusBar style="light" />
        <View
          onAccessibilityEscape={onClose}
          className="flex-1 bg-background"
          style={{ paddingTop: top, paddingBottom: bottom }}
        >
          <View className="min-h-[58px] flex-row items-center gap-2 pl-3 pr-16">
            <CloseButton onPress={onClose} />
            <Text
              variant="header"
              level={1}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              className="flex-1 text-center"
            >
              {title}
            </Text>
          </View>
          <PhotoPager {...pager} />
          <View className="flex-row items-center justify-center gap-6 p-3">
            <IconButton
              icon={ChevronLeft}
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() => onIndex(index - 1)}
            />
            <LiveText variant="mono">
              {t('photos.counter', { number: index + 1, total: count })}
            </LiveText>
            <IconButton
              icon={ChevronRight}
              label={t('photos.next')}
              disabled={index === count - 1}
              onPress={() => onIndex(index + 1)}
            />
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
