import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { MyListings } from '@/components/selling/MyListings';
import { WithAccount } from '@/components/shell/WithAccount';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function MyListingsRoute(): ReactNode {
  return (
    <Screen
      title={t('selling.mine')}
      right={
        <IconButton
          look="accent"
          icon={Plus}
          label={t('selling.add')}
          onPress={() => router.push('/sell')}
        />
      }
    >
      <WithAccount>{(id) => <MyListings sellerId={id} />}</WithAccount>
    </Screen>
  );
}
