import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Icon, type Glyph } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, it makes the chip a filter that is on or off. */
  selected?: boolean;
  icon?: Glyph;
  trailingIcon?: Glyph;
}

export function Chip({ label, onPress, selected, icon, trailingIcon }: Props): ReactNode {
  const tone = selected ? 'on-accent' : 'ink';
  return (
    <Tap
      onPress={onPress}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
    >
      <View
        className={twJoin(
          'flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1.5',
          selected ? 'border-accent bg-accent' : 'border-line bg-surface',
        )}
      >
        {icon && <Icon glyph={icon} tone={tone} size={15} />}
        <Text variant="control" tone={tone} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} tone={tone} size={15} />}
      </View>
    </Tap>
  );
}

/** Scrolls sideways, out to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="items-center gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
