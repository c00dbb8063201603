import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what is shown below; radios choose a value. */
  role?: 'tab' | 'radio';
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: Props<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-full bg-sunken"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role={role}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen }}
            onPress={() => onChange(option.value)}
            className="shrink grow p-1"
          >
            <View
              className={twJoin(
                'grow items-center justify-center rounded-full border px-1',
                chosen ? 'border-line bg-raised' : 'border-transparent',
              )}
            >
              <Text
                variant="control"
                tone={chosen ? 'ink' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
