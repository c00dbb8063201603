import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { lineOf, roomFor } from '@/domain/cart';
import { formatMoney } from '@/domain/money';
import { useShopSettings } from '@/hooks/shop/useShop';
import { t } from '@/i18n';
import { addToCart, useCart } from '@/store/cart';
import { attempt, offer } from '@/store/feedback';
import { gate } from '@/store/gate';
import type { Product } from '@/types/shop';
import { Gallery } from '../gallery/Gallery';
import { GalleryScreen } from '../gallery/GalleryScreen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';
import { Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { CartButton } from './CartButton';
import { StockTag } from './ProductTile';

function DeliveryCard(): ReactNode {
  const settings = useShopSettings().data;
  if (!settings) return null;
  const { delivery_jmd: charge, delivery_note: note } = settings;
  return (
    <Card>
      <Row
        icon={Truck}
        tint="accent"
        title={
          charge > 0
            ? t('shop.deliveryCosts', { amount: formatMoney(charge) })
            : t('shop.deliveryFree')
        }
        caption={note}
      />
    </Card>
  );
}

export function ProductDetail({ product }: { product: Product }): ReactNode {
  const { options, available: stock } = product;
  const room = useCart(({ lines }) => roomFor(lines, product.id, stock));
  const [chosen, setChosen] = useState<string | null>(null);
  const [asking, setAsking] = useState(false);
  const [wanted, setWanted] = useState(1);
  const qty = Math.min(wanted, room);
  const option = options.find((each) => each === chosen || options.length === 1) ?? null;

  async function add(choice: string | null): Promise<void> {
    await addToCart(lineOf(product, choice, qty));
    setWanted(1);
    if (await offer(t('shop.added'), t('shop.viewCart'))) router.push('/cart');
  }
  function addOnceSignedIn(choice: string | null): void {
    setChosen(choice);
    gate('account', () => attempt(add(choice)));
  }

  const noRoom = stock === 0 ? 'shop.soldOut' : 'shop.allInCart';
  return (
    <GalleryScreen
      gallery={
        <Gallery
          title={product.name}
          bucket="catalogue"
          paths={product.photo_urls}
          fallback="bouquet"
        />
      }
      aspectRatio={9 / 8}
      label={t(`shop.categories.${product.category}`)}
      title={product.name}
      figures={
        <>
          <Text variant="figure">{formatMoney(product.price_jmd)}</Text>
          <StockTag stock={stock} />
        </>
      }
      tools={<CartButton look="surface" />}
      actions={
        <Button
          icon={ShoppingBag}
          label={t(room > 0 ? 'shop.add' : noRoom)}
          disabled={room === 0}
          onPress={() =>
            options.length > 0 && !option ? setAsking(true) : addOnceSignedIn(option)
          }
          className="flex-1"
        />
      }
    >
      {!!product.description && (
        <Text tone="muted" selectable>
          {product.description}
        </Text>
      )}
      {options.length > 0 && (
        <View role="group" aria-label={t('shop.option')}>
          <Text variant="label">{t('shop.option')}</Text>
          <View className="flex-row flex-wrap gap-x-1.5">
            {options.map((each) => (
              <Chip
                key={each}
                label={each}
                selected={each === option}
                onPress={() => setChosen(each)}
              />
            ))}
          </View>
        </View>
      )}
      {room > 0 && (
        <Stepper label={t('shop.quantity')} value={qty} max={room} onChange={setWanted} />
      )}
      <DeliveryCard />
      {asking && (
        <OptionSheet
          title={t('shop.chooseOption')}
          options={options.map((value) => ({ value, label: value }))}
          value={option}
          onChange={addOnceSignedIn}
          onClose={() => setAsking(false)}
        />
      )}
    </GalleryScreen>
  );
}
