import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Art, type Scene } from './Art';
import { Avatar } from './Avatar';
import type { Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  /** A scene for a tool not yet used; an icon for a passing state, such as no results. */
  picture: Scene | Glyph;
  title: string;
  message: string;
  level?: 1 | 2;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, level = 2, children }: Props): ReactNode {
  return (
    <View className="w-full max-w-[380px] grow items-center justify-center gap-2 self-center px-4 py-8">
      {typeof picture === 'string' ? (
        <Art scene={picture} className="h-[168px] w-[168px] rounded-full" />
      ) : (
        <Avatar icon={picture} tint="accent" size={72} />
      )}
      <Text variant="heading" level={level} className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      <View className="mt-3 w-full gap-3">{children}</View>
    </View>
  );
}
