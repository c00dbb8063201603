import type { ReactNode } from 'react';
import { Cart } from '@/components/shop/Cart';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function CartRoute(): ReactNode {
  return (
    <Screen title={t('shop.cart.title')}>
      <Cart />
    </Screen>
  );
}
