import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Art, type Scene } from './Art';
import { Avatar } from './Avatar';
import type { Glyph } from './Icon';
import { Text } from './Text';

const ROOMY_FROM = 680;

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
  // The picture gives way, so that the next step stays in sight.
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height / fontScale >= ROOMY_FROM;
  return (
    <View
      className={twJoin(
        'w-full max-w-[358px] grow items-center justify-center gap-2 self-center px-4',
        isRoomy && 'py-8',
      )}
    >
      {typeof picture === 'string' ? (
        <Art
          scene={picture}
          className={twJoin(
            'rounded-full bg-accent-soft',
            isRoomy ? 'h-[168px] w-[168px]' : 'h-24 w-24',
          )}
        />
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
