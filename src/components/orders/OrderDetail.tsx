import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Address } from '@/domain/payments';
import { formatPhone } from '@/domain/phone';
import { dotted } from '@/domain/text';
import { useShopSettings } from '@/hooks/shop/useShop';
import { useBackButton } from '@/hooks/useBackButton';
import { useProfile } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { finishPaying } from '@/store/cart';
import { formatDayOf } from '@/store/clock';
import { useDevice } from '@/store/device';
import { attempt } from '@/store/feedback';
import type { OrderWithRefunds } from '@/types/shop';
import { Bill } from '../shop/Bill';
import { Art } from '../ui/Art';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { CloseButton } from '../ui/Header';
import { Row } from '../ui/Row';
import { Page, Screen, StickyBar } from '../ui/Screen';
import { GroupLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { Fulfilment } from './Fulfilment';
import { RefundRow } from './OrderRows';

function Progress({ order }: { order: OrderWithRefunds }): ReactNode {
  const deliveryNote = useShopSettings().data?.delivery_note;
  const { status, paid_at: paid, shipped_at: shipped, cancelled_at: cancelled } = order;
  const title = t(`orders.statuses.${status}`);
  return (
    <RowGroup>
      {status === 'pending' && (
        <Row icon={Hourglass} tint="warning" title={title} caption={t('orders.held')} />
      )}
      {status === 'failed' && (
        <Row
          icon={CircleX}
          tint="danger"
          title={title}
          caption={t(order.refunds.length > 0 ? 'orders.notFilled' : 'orders.notPlaced')}
        />
      )}
      {paid && (
        <Row
          icon={Check}
          tint="accent"
          title={t('orders.statuses.paid')}
          caption={formatDayOf(paid)}
        />
      )}
      {status === 'paid' && (
        <Row icon={Package} title={t('orders.packing')} caption={deliveryNote} />
      )}
      {shipped && <Row icon={Truck} tint="accent" title={title} caption={formatDayOf(shipped)} />}
      {cancelled && (
        <Row
          icon={CircleX}
          title={title}
          caption={dotted(formatDayOf(cancelled), order.cancel_reason)}
        />
      )}
      {order.refunds.map((refund) => (
        <RefundRow key={refund.id} refund={refund} />
      ))}
    </RowGroup>
  );
}

function AddressCard({ address }: { address: Address }): ReactNode {
  const { recipient, street, town, parish, phone, directions } = address;
  return (
    <Card className="flex-row gap-3 p-3.5">
      <Avatar icon={MapPin} size={38} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" selectable>
          {recipient}
        </Text>
        <Text selectable>{`${street}\n${town}, ${parish}\n${formatPhone(phone)}`}</Text>
        {!!directions && (
          <Text variant="caption" selectable>
            {directions}
          </Text>
        )}
      </View>
    </Card>
  );
}

function Thanks(): ReactNode {
  return (
    <View className="items-center gap-1 pb-2">
      <Art scene="bouquet" className="mb-2 h-24 w-24 rounded-full" />
      <Text variant="heading" level={2} className="text-center">
        {t('orders.thanks.title')}
      </Text>
      <Text tone="muted" className="text-center">
        {t('orders.thanks.message')}
      </Text>
    </View>
  );
}

function backToShop(): void {
  router.dismissTo('/shop');
}

interface Props {
  order: OrderWithRefunds;
  /** Come to straight from paying. */
  justPlaced: boolean;
}

export function OrderDetail({ order, justPlaced }: Props): ReactNode {
  const isStaff = useProfile()?.role === 'staff';
  const isMine = useDevice((device) => device.identity?.id === order.user_id);
  const confirming = justPlaced && order.status === 'paid';
  useBackButton(confirming, backToShop);

  return (
    <Screen
      title={t('orders.numbered', { number: order.number })}
      left={confirming ? <CloseButton onPress={backToShop} /> : undefined}
    >
      <Page>
        {confirming && <Thanks />}
        <Progress order={order} />
        <GroupLabel label={t('shop.sums.items')} />
        <Bill lines={order.lines} deliveryJmd={order.delivery_jmd} />
        {order.address && <GroupLabel label={t('shop.checkout.deliverTo')} />}
        {order.address && <AddressCard address={order.address} />}
        {!!order.payment_ref && (
          <Text variant="caption" selectable className="text-center">
            {t('orders.reference', { reference: order.payment_ref })}
          </Text>
        )}
      </Page>
      {confirming && (
        <StickyBar>
          <Button label={t('orders.thanks.action')} onPress={backToShop} />
        </StickyBar>
      )}
      {isMine && order.status === 'pending' && (
        <StickyBar>
          <Button label={t('orders.finishPaying')} onPress={() => attempt(finishPaying(order))} />
        </StickyBar>
      )}
      {isStaff && !confirming && <Fulfilment order={order} />}
    </Screen>
  );
}
