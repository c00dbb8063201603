import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** A back button unless given. Null shows nothing. */
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left, right }: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-line bg-surface" style={{ paddingTop: top }}>
      <View className="min-h-[58px] w-full max-w-wide flex-row items-center self-center px-3">
        <View className="min-w-11 flex-1 flex-row">
          {left === undefined ? <BackButton /> : left}
        </View>
        <Text
          variant="header"
          level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink px-2"
        >
          {title}
        </Text>
        <View className="min-w-11 flex-1 flex-row justify-end">{right}</View>
      </View>
    </View>
  );
}

export function BackButton({ look }: { look?: 'sunken' | 'surface' }): ReactNode {
  return (
    <IconButton look={look} icon={ArrowLeft} label={t('common.back')} onPress={() => goBack()} />
  );
}

export function CloseButton({ onPress = goBack }: { onPress?: () => void }): ReactNode {
  return <IconButton icon={X} label={t('common.close')} onPress={() => onPress()} />;
}
