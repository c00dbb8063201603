import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PayStep } from '@/components/payments/PayStep';
import { WithAccount } from '@/components/shell/WithAccount';
import { CloseButton } from '@/components/ui/Header';
import { Page, Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import type { Payable } from '@/types/shop';

export default function PayRoute(): ReactNode {
  const { purpose, id, fee } = useLocalSearchParams<{
    purpose: string;
    id: string;
    fee?: string;
  }>();
  const payable: Payable =
    purpose === 'listing' ? { purpose, id, feeJmd: Number(fee) || 0 } : { purpose: 'order', id };
  return (
    <Screen title={t('payments.title')} left={<CloseButton />}>
      <WithAccount>
        {() => (
          <Page>
            <View aria-live="polite" className="grow">
              <PayStep key={id} payable={payable} />
            </View>
          </Page>
        )}
      </WithAccount>
    </Screen>
  );
}
