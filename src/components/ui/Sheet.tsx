import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RowGroup } from './Card';
import { CloseButton } from './Header';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Row, type RowProps } from './Row';
import type { Option } from './Segments';
import { Tap } from './Tap';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
}

export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose?: () => void;
  children: ReactNode;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Overlay label={title} place="bottom" onClose={onClose}>
      <View className="min-h-16 flex-row items-center gap-2 py-2.5 pl-5 pr-3">
        <Text variant="header" level={1} maxFontSizeMultiplier={1.7} className="flex-1">
          {title}
        </Text>
        {onClose && <CloseButton onPress={onClose} />}
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * 0.75 }}
      >
        <View className="gap-3 px-4" style={{ paddingBottom: bottom + 16 }}>
          {children}
        </View>
      </ScrollView>
    </Overlay>
  );
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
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

export function ActionSheet({
  title,
  actions,
  onClose,
}: SheetProps & { actions: RowProps[] }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <Row
            key={action.title}
            trailing={null}
            {...action}
            onPress={() => {
              onClose();
              action.onPress?.();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
