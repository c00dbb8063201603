import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CloseButton } from './Header';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose?: () => void;
  children: ReactNode;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Overlay label={title} place="bottom" onClose={onClose}>
      <View className="min-h-16 flex-row items-center gap-2 py-2.5 pl-5 pr-3">
        <Text variant="header" level={1} maxFontSizeMultiplier={1.7} className="flex-1">
          {title}
        </Text>
        {onClose && <CloseButton onPress={onClose} />}
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * 0.75 }}
      >
        <View className="gap-3 px-4" style={{ paddingBottom: bottom + 16 }}>
          {children}
        </View>
      </ScrollView>
    </Overlay>
  );
}
