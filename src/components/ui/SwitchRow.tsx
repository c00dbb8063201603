import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Row, type RowProps } from './Row';
import { Tap } from './Tap';

interface Props extends Pick<RowProps, 'title' | 'caption' | 'icon' | 'tint'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <Tap role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row
        {...row}
        trailing={
          <View
            className={twJoin(
              'h-7 w-12 justify-center rounded-full px-[3px]',
              value ? 'items-end bg-accent' : 'items-start bg-outline',
            )}
          >
            <View className="h-[22px] w-[22px] rounded-full bg-surface" />
          </View>
        }
      />
    </Tap>
  );
}
