import type { ReactNode } from 'react';
import { View } from 'react-native';
import { keyOf, subtotalOf } from '@/domain/cart';
import { formatMoney } from '@/domain/money';
import type { OrderLine } from '@/domain/payments';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { RowGroup } from '../ui/Card';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { PricedRow } from './PricedRow';

interface Props {
  lines: OrderLine[];
  deliveryJmd: number;
}

export function LinePhoto({ line }: { line?: OrderLine }): ReactNode {
  return (
    <Photo
      bucket="catalogue"
      path={line?.photoUrl}
      fallback="bouquet"
      className="h-12 w-12 rounded-xl"
    />
  );
}

function Sum({
  label,
  value,
  final,
}: {
  label: string;
  value: string;
  final?: boolean;
}): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant={final ? 'section' : 'body'} tone={final ? 'ink' : 'muted'}>
        {label}
      </Text>
      <Text variant="mono" className={final ? 'text-[20px] leading-[28px]' : undefined}>
        {value}
      </Text>
    </View>
  );
}

export function Sums({ lines, deliveryJmd }: Props): ReactNode {
  const subtotal = subtotalOf(lines);
  return (
    <View className="gap-1.5 p-3.5">
      <Sum label={t('shop.sums.items')} value={formatMoney(subtotal)} />
      <Sum
        label={t('shop.sums.delivery')}
        value={deliveryJmd > 0 ? formatMoney(deliveryJmd) : t('shop.sums.free')}
      />
      <Sum final label={t('shop.sums.total')} value={formatMoney(subtotal + deliveryJmd)} />
    </View>
  );
}

/** What is being bought, and what it comes to. */
export function Bill({ lines, deliveryJmd }: Props): ReactNode {
  return (
    <RowGroup>
      {lines.map((line) => (
        <PricedRow
          key={keyOf(line)}
          leading={<LinePhoto line={line} />}
          title={line.name}
          caption={dotted(line.option, `${line.qty} × ${formatMoney(line.priceJmd)}`)}
          amount={subtotalOf([line])}
        />
      ))}
      <Sums lines={lines} deliveryJmd={deliveryJmd} />
    </RowGroup>
  );
}
