import type { ReactNode } from 'react';
import { EmptyCart } from '@/components/shop/Cart';
import { CheckoutForm } from '@/components/shop/CheckoutForm';
import { QueryPage } from '@/components/ui/QueryPage';
import { Screen } from '@/components/ui/Screen';
import { useShopSettings } from '@/hooks/shop/useShop';
import { t } from '@/i18n';
import { useCart } from '@/store/cart';

export default function CheckoutRoute(): ReactNode {
  const isEmpty = useCart(({ lines }) => lines.length === 0);
  const settings = useShopSettings();
  if (settings.data && !isEmpty) return <CheckoutForm settings={settings.data} />;
  return (
    <Screen title={t('shop.checkout.title')}>
      {isEmpty ? <EmptyCart /> : <QueryPage query={settings} />}
    </Screen>
  );
}
