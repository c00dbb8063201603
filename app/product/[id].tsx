import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WithFetched } from '@/components/shell/WithFetched';
import { BackToShop } from '@/components/shop/BackToShop';
import { ProductDetail } from '@/components/shop/ProductDetail';
import { useProduct } from '@/hooks/shop/useShop';
import { t } from '@/i18n';

export default function ProductRoute(): ReactNode {
  const query = useProduct(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithFetched query={query} screenTitle={t('shop.title')} gone={<BackToShop why="shop.gone" />}>
      {(product) => <ProductDetail product={product} />}
    </WithFetched>
  );
}
