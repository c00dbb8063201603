import type { ReactNode } from 'react';
import type { CartChange } from '@/domain/cart';
import { formatMoney } from '@/domain/money';
import { t } from '@/i18n';
import { useCart } from '@/store/cart';
import { Notice } from '../ui/Notice';

function describe(change: CartChange): string {
  const { name } = change;
  if (change.kind === 'price')
    return t('shop.changes.price', {
      name,
      from: formatMoney(change.from),
      to: formatMoney(change.to),
    });
  if (change.kind === 'fewer') return t('shop.changes.fewer', { name, left: change.left });
  return t(`shop.changes.${change.kind}`, { name });
}

export function CartChanges(): ReactNode {
  const changes = useCart((cart) => cart.changes);
  return changes.map(describe).map((message) => <Notice key={message} message={message} />);
}
