import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import type { ListField } from '@/domain/lists/kind';
import type { Column } from '@/domain/lists/layout';
import { t } from '@/i18n';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { OptionSheet } from '../ui/OptionSheet';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { TINTS } from '../ui/tints';

interface Props {
  column: Column;
  number: number;
  fields: readonly ListField[];
  onChange: (field: ListField | null) => void;
}

function fieldLabel(field: ListField | null): string {
  return t(field ? `lists.fields.${field}` : 'lists.notRead');
}

/** The top of one column, and what it is read as. */
export function ColumnChoice({ column, number, fields, onChange }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const heading = column.heading || t('lists.column', { number });
  const { ground, tone } = TINTS[column.field ? 'accent' : 'neutral'];
  return (
    <>
      <Tap aria-label={`${heading}: ${fieldLabel(column.field)}`} onPress={() => setChoosing(true)}>
        <Card className="w-40">
          <View className="px-3 py-2.5">
            <Text variant="control" numberOfLines={1}>
              {heading}
            </Text>
            {[0, 1].map((index) => (
              <Text key={index} variant="caption" numberOfLines={1}>
                {column.samples[index] ?? '\u00a0'}
              </Text>
            ))}
          </View>
          <View className={twJoin('flex-row items-center gap-1 px-3 py-2', ground)}>
            <Text variant="control" tone={tone} className="flex-1">
              {fieldLabel(column.field)}
            </Text>
            <Icon glyph={ChevronDown} tone={tone} size={16} />
          </View>
        </Card>
      </Tap>
      {choosing && (
        <OptionSheet
          title={t('lists.readAs', { column: heading })}
          options={[null, ...fields].map((value) => ({ value, label: fieldLabel(value) }))}
          value={column.field}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
