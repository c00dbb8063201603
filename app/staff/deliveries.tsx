import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { DeliveryLog } from '@/components/deliveries/DeliveryLog';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { refreshDeliveries } from '@/hooks/deliveries/useDeliveries';
import { t } from '@/i18n';

export default function Deliveries(): ReactNode {
  return (
    <Screen
      title={t('deliveries.title')}
      right={
        <IconButton icon={RefreshCw} label={t('deliveries.refresh')} onPress={refreshDeliveries} />
      }
    >
      <DeliveryLog />
    </Screen>
  );
}
