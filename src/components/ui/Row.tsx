import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Avatar } from './Avatar';
import { Icon, type Glyph } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import type { Tint } from './tints';

export interface RowProps {
  title: string;
  caption?: string | null;
  icon?: Glyph;
  tint?: Tint;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given. Null shows nothing. */
  trailing?: ReactNode;
  captionLines?: number;
  onPress?: () => void;
  className?: string;
}

export function Row({
  title,
  caption,
  icon,
  tint,
  leading,
  trailing,
  captionLines,
  onPress,
  className,
}: RowProps): ReactNode {
  const Box = onPress ? Tap : View;
  return (
    <Box
      onPress={onPress}
      className={twMerge('min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5', className)}
    >
      {icon ? <Avatar icon={icon} tint={tint} size={38} /> : leading}
      <View className="flex-1">
        <Text variant="strong" tone={tint === 'danger' ? 'danger' : 'ink'}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" numberOfLines={captionLines}>
            {caption}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon glyph={ChevronRight} tone="muted" size={18} />
      ) : (
        trailing
      )}
    </Box>
  );
}
