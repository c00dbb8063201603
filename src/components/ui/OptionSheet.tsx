import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from './Card';
import { Icon } from './Icon';
import type { Option } from './Segments';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map((option) => (
            <Tap
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              className="min-h-12 flex-row items-center gap-3 px-4"
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            >
              <Text variant={option.value === value ? 'strong' : 'body'} className="flex-1">
                {option.label}
              </Text>
              {option.value === value && <Icon glyph={Check} tone="accent" />}
            </Tap>
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
