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
  const disc = twJoin('shrink-0 overflow-hidden rounded-full', TINTS[tint].ground);
  const box = { width: size, height: size };
  return 'icon' in face ? (
    <View aria-hidden className={twJoin(disc, 'items-center justify-center')} style={box}>
      <Icon glyph={face.icon} tone={tone} size={size * 0.48} />
    </View>
  ) : (
    <Text
      aria-hidden
      tone={tone}
      allowFontScaling={false}
      className={twJoin(disc, 'text-center font-bold')}
      style={{ ...box, fontSize: Math.max(10, size * 0.34), lineHeight: size }}
    >
      {initials(face.name)}
    </Text>
  );
});
