import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Opens a screen by saying what it is for. */
export function Intro({ heading, message }: { heading: string; message: string }): ReactNode {
  return (
    <View className="gap-1 py-2">
      <Text variant="title" level={2}>
        {heading}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
