import { router } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { keyOf, roomFor, subtotalOf, type CartLine } from '@/domain/cart';
import { formatMoney } from '@/domain/money';
import { dotted } from '@/domain/text';
import { useFreshCart, useShopSettings } from '@/hooks/shop/useShop';
import { t } from '@/i18n';
import { addToCart, takeFromCart, useCart } from '@/store/cart';
import { attempt, dismissToast, offer } from '@/store/feedback';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { Photo } from '../ui/Photo';
import { Page, StickyBar } from '../ui/Screen';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { BackToShop } from './BackToShop';
import { Sums } from './Bill';
import { CartChanges } from './CartChanges';

async function remove(line: CartLine): Promise<void> {
  await takeFromCart(line);
  if (await offer(t('shop.cart.removed', { name: line.name }), t('common.undo')))
    await addToCart(line);
}

function CartRow({ line, room }: { line: CartLine; room: number }): ReactNode {
  const label = dotted(line.name, line.option);
  const one = { ...line, qty: 1 };
  return (
    <View className="flex-row items-center gap-3 py-2 pl-3 pr-1.5">
      <Photo
        bucket="catalogue"
        path={line.photoUrl}
        fallback="bouquet"
        className="h-16 w-16 rounded-xl"
      />
      <View className="flex-1">
        <View className="flex-row items-start">
          <Tap onPress={() => router.push(`/product/${line.productId}`)} className="flex-1">
            <Text variant="strong">{line.name}</Text>
            <Text variant="caption">
              {dotted(
                line.option,
                t('shop.cart.each', { amount: formatMoney(line.priceJmd) }),
                room === 0 && t('shop.cart.noMore'),
              )}
            </Text>
          </Tap>
          <IconButton
            look="bare"
            icon={X}
            label={t('shop.cart.remove', { label })}
            onPress={() => attempt(remove(line))}
          />
        </View>
        <View className="flex-row flex-wrap items-center justify-between">
          <Text variant="mono">{formatMoney(subtotalOf([line]))}</Text>
          <View className="ml-auto flex-row items-center">
            <IconButton
              icon={Minus}
              label={t('common.fewer', { label })}
              disabled={line.qty === 1}
              onPress={() => attempt(takeFromCart(one))}
            />
            <LiveText variant="mono" className="min-w-7 text-center text-[16px]">
              {line.qty}
            </LiveText>
            <IconButton
              icon={Plus}
              label={t('common.more', { label })}
              disabled={room === 0}
              onPress={() => attempt(addToCart(one))}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

export function EmptyCart(): ReactNode {
  return (
    <Page>
      <CartChanges />
      <BackToShop why="shop.cart.empty" />
    </Page>
  );
}

export function Cart(): ReactNode {
  const lines = useCart((cart) => cart.lines);
  const settings = useShopSettings().data;
  useFreshCart();
  if (lines.length === 0) return <EmptyCart />;
  return (
    <>
      <Page>
        <CartChanges />
        <RowGroup>
          {lines.map((line) => (
            <CartRow
              key={keyOf(line)}
              line={line}
              room={roomFor(lines, line.productId, line.available)}
            />
          ))}
        </RowGroup>
        {settings && (
          <Card>
            <Sums lines={lines} deliveryJmd={settings.delivery_jmd} />
          </Card>
        )}
      </Page>
      <StickyBar>
        <Button
          label={t('shop.cart.checkOut')}
          onPress={() => {
            dismissToast();
            router.push('/checkout');
          }}
        />
      </StickyBar>
    </>
  );
}
