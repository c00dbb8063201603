import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { initials } from '@/domain/text';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

type Props = { tint?: Tint; size?: number } & ({ name: string } | { icon: Glyph });

/** A disc with a person's initials or an icon. */
export const Avatar = memo(function Avatar({
  tint = 'neutral',
  size = 40,
  ...face
}: Props): ReactNode {
  const tone = tint === 'neutral' ? 'ink' : TINTS[tint].tone;
  return (
    <View
      aria-hidden
      className={twJoin('items-center justify-center rounded-full', TINTS[tint].ground)}
      style={{ width: size, height: size }}
    >
      {'icon' in face ? (
        <Icon glyph={face.icon} tone={tone} size={size * 0.48} />
      ) : (
        <Text
          tone={tone}
          allowFontScaling={false}
          className="font-bold"
          style={{ fontSize: Math.max(10, size * 0.34), lineHeight: size * 0.6 }}
        >
          {initials(face.name)}
        </Text>
      )}
    </View>
  );
});
