import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { t } from '@/i18n';
import type { Product } from '@/types/shop';
import { Card } from '../ui/Card';
import { Photo } from '../ui/Photo';
import { Bone } from '../ui/Skeleton';
import { Tag } from '../ui/Tag';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const FEW_LEFT = 5;

/** Says nothing while there is plenty. */
export function StockTag({ stock }: { stock: number }): ReactNode {
  if (stock === 0) return <Tag label={t('shop.soldOut')} />;
  return stock <= FEW_LEFT && <Tag tint="warning" label={t('shop.fewLeft', { stock })} />;
}

export function ProductTile({ product }: { product: Product }): ReactNode {
  return (
    <Tap onPress={() => router.push(`/product/${product.id}`)} className="grow">
      <Card className="grow">
        <Photo
          bucket="catalogue"
          path={product.photo_urls[0]}
          fallback="bouquet"
          className="aspect-[9/8] w-full"
        />
        <View className="grow justify-between gap-0.5 px-3 py-2.5">
          <Text variant="strong" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="mono" tone="muted">
            {formatMoney(product.price_jmd)}
          </Text>
        </View>
        <View className="absolute left-2.5 top-2.5">
          <StockTag stock={product.available} />
        </View>
      </Card>
    </Tap>
  );
}

export function ProductTileBones(): ReactNode {
  return (
    <Card>
      <Bone className="aspect-[9/8] w-full rounded-none" />
      <Bone className="mx-3 mt-3 h-3.5 w-3/4" />
      <Bone className="m-3 h-3 w-1/3" />
    </Card>
  );
}
