import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BudgetLine } from '@/domain/budget';
import { formatDay } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import type { BudgetItem, Payment } from '@/types/plan';
import { TextButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { planLabel } from './labels';
import { PaidMeter } from './PaidMeter';

interface Props {
  line: BudgetLine<BudgetItem, Payment>;
  expanded: boolean;
  onToggle: () => void;
}

function Payments({ line: { item, payments } }: Pick<Props, 'line'>): ReactNode {
  return (
    <View className="mx-3.5 mb-3 rounded-input bg-background px-3">
      {payments.length === 0 && (
        <Text variant="caption" className="pt-3">
          {t('budget.noPayments')}
        </Text>
      )}
      {payments.map(({ id, paid_on, note, amount_jmd }) => (
        <Tap
          key={id}
          accessibilityHint={t('budget.payment.edit')}
          onPress={() => router.push(`/budget/payment/${id}`)}
          className="flex-row items-center gap-3 border-b border-line py-1"
        >
          <Text variant="caption" tone="ink" className="flex-1">
            {dotted(formatDay(paid_on, 'short'), note)}
          </Text>
          <Text variant="mono" className="text-[13px]">
            {formatMoney(amount_jmd)}
          </Text>
        </Tap>
      ))}
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <TextButton
          label={t('budget.payment.record')}
          onPress={() => router.push(`/budget/${item.id}/pay`)}
        />
        {!!item.vendor_id && (
          <TextButton
            label={t('budget.viewVendor')}
            onPress={() => router.push(`/vendor/${item.vendor_id}`)}
          />
        )}
        <TextButton
          label={t('budget.item.edit')}
          onPress={() => router.push(`/budget/${item.id}`)}
        />
      </View>
    </View>
  );
}

export function ItemRow({ line, expanded, onToggle }: Props): ReactNode {
  const warning = line.remaining < 0 ? 'danger' : undefined;
  return (
    <>
      <Tap aria-expanded={expanded} onPress={onToggle} className="gap-1.5 px-3.5 py-3">
        <View className="flex-row items-start gap-3">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="strong" className="max-w-full">
              {line.item.label}
            </Text>
            {!!line.item.vendor_id && <Tag tint="accent" label={t('budget.booked')} />}
          </View>
          <Text variant="mono" tone={warning} maxFontSizeMultiplier={1.3} className="text-[15px]">
            {formatMoney(line.paid)}
          </Text>
        </View>
        <PaidMeter sums={line} />
        <View className="flex-row items-center gap-3">
          <Text variant="caption" tone={warning} className="flex-1">
            {planLabel(line)}
          </Text>
          <Icon glyph={expanded ? ChevronUp : ChevronDown} tone="muted" size={16} />
        </View>
      </Tap>
      {expanded && <Payments line={line} />}
    </>
  );
}
