import { useState, type ReactNode } from 'react';
import { CartButton } from '@/components/shop/CartButton';
import { CategoryTabs } from '@/components/shop/CategoryTabs';
import { ProductTile, ProductTileBones } from '@/components/shop/ProductTile';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedGrid } from '@/components/ui/PagedGrid';
import { Screen } from '@/components/ui/Screen';
import { useProducts } from '@/hooks/shop/useShop';
import { t } from '@/i18n';
import type { ProductCategory } from '@/types/shop';

export default function ShopRoute(): ReactNode {
  const [category, setCategory] = useState<ProductCategory | null>(null);
  const products = useProducts(category);
  const none = category ? 'shop.noneInCategory' : 'shop.none';
  return (
    <Screen title={t('shop.title')} right={<CartButton />}>
      <CategoryTabs value={category} onChange={setCategory} />
      <PagedGrid
        key={category}
        query={products}
        renderTile={(product) => <ProductTile product={product} />}
        tileSkeleton={<ProductTileBones />}
        empty={
          <EmptyState picture="bouquet" title={t(`${none}.title`)} message={t(`${none}.message`)}>
            {category && (
              <Button label={t('shop.seeEverything')} onPress={() => setCategory(null)} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
