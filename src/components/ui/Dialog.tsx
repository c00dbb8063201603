import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  /** Its buttons. */
  children: ReactNode;
}

export function Dialog({ title, message, onClose, children }: Props): ReactNode {
  return (
    <Overlay label={title} place="centre" onClose={onClose}>
      <ScrollView contentContainerClassName="gap-2 p-6">
        <Text variant="header" level={1}>
          {title}
        </Text>
        {!!message && <Text tone="muted">{message}</Text>}
        <View className="mt-3 gap-2">{children}</View>
      </ScrollView>
    </Overlay>
  );
}
