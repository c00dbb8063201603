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

interface ShelfProps {
  category: ProductCategory | null;
  onSeeEverything: () => void;
}

function Shelf({ category, onSeeEverything }: ShelfProps): ReactNode {
  const none = category ? 'shop.noneInCategory' : 'shop.none';
  return (
    <PagedGrid
      query={useProducts(category)}
      renderTile={(product) => <ProductTile product={product} />}
      tileSkeleton={<ProductTileBones />}
      empty={
        <EmptyState picture="bouquet" title={t(`${none}.title`)} message={t(`${none}.message`)}>
          {category && <Button label={t('shop.seeEverything')} onPress={onSeeEverything} />}
        </EmptyState>
      }
    />
  );
}

export default function ShopRoute(): ReactNode {
  const [category, setCategory] = useState<ProductCategory | null>(null);
  return (
    <Screen title={t('shop.title')} right={<CartButton />}>
      <CategoryTabs value={category} onChange={setCategory} />
      {/* Keyed, so that the last tab's products don't stand in while this one's load. */}
      <Shelf key={category} category={category} onSeeEverything={() => setCategory(null)} />
    </Screen>
  );
}
