import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import type { RowProps } from '../ui/Row';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const PAIR = 'flex-row flex-wrap items-end justify-between gap-x-3';

interface Props extends Pick<RowProps, 'leading' | 'title' | 'caption' | 'onPress'> {
  tag?: ReactNode;
  amount: number;
}

/** Short of room, the tag and the amount drop under the words instead of squeezing them. */
export function PricedRow({ leading, title, caption, tag, amount, onPress }: Props): ReactNode {
  const Box = onPress ? Tap : View;
  return (
    <Box onPress={onPress} className="flex-row items-center gap-3 px-3.5 py-2.5">
      {leading}
      <View className="flex-1 gap-0.5">
        <View className={PAIR}>
          <Text variant="strong" className="max-w-full">
            {title}
          </Text>
          {tag}
        </View>
        <View className={PAIR}>
          <Text variant="caption" className="grow basis-32">
            {caption}
          </Text>
          <Text variant="mono">{formatMoney(amount)}</Text>
        </View>
      </View>
    </Box>
  );
}
