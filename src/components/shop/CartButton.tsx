import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { unitsIn } from '@/domain/cart';
import { t } from '@/i18n';
import { useCart } from '@/store/cart';
import { CountBadge, IconButton } from '../ui/IconButton';

export function CartButton({ look }: { look?: 'surface' }): ReactNode {
  const count = useCart(({ lines }) => unitsIn(lines));
  return (
    <View>
      <IconButton
        look={look}
        icon={ShoppingBag}
        label={count > 0 ? t('shop.cart.button', { count }) : t('shop.cart.title')}
        onPress={() => router.push('/cart')}
      />
      <View aria-hidden className="pointer-events-none absolute -right-0.5 top-0">
        <CountBadge count={count} />
      </View>
    </View>
  );
}
