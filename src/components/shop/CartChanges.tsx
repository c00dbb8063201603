import { useState, type ReactNode } from 'react';
import type { CartChange } from '@/domain/cart';
import { formatMoney } from '@/domain/money';
import { t } from '@/i18n';
import { useCart } from '@/store/cart';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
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

/** For changes found at checkout, where a notice could be scrolled out of sight. */
export function NewCartChanges(): ReactNode {
  const changes = useCart((cart) => cart.changes);
  const [seen, setSeen] = useState(changes);
  if (changes === seen || changes.length === 0) return null;
  const close = (): void => setSeen(changes);
  return (
    <Dialog
      title={t('shop.changes.title')}
      message={changes.map(describe).join('\n\n')}
      onClose={close}
    >
      <Button label={t('shop.changes.review')} onPress={close} />
    </Dialog>
  );
}
