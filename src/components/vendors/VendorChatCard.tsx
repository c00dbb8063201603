import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useVendor } from '@/hooks/vendors/useVendors';
import { t } from '@/i18n';
import type { VendorSummary } from '@/types/catalogue';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Bone } from '../ui/Skeleton';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { categoryAndParish } from './labels';
import { Rating } from './Rating';
import { VendorPhoto } from './VendorPhoto';

function Listed({ vendor }: { vendor: VendorSummary }): ReactNode {
  return (
    <Tap onPress={() => router.push(`/vendor/${vendor.id}`)}>
      <VendorPhoto vendor={vendor} className="h-[150px]" />
      <View className="flex-row items-center gap-2 px-3.5 py-2.5">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {vendor.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption">{categoryAndParish(vendor)}</Text>
            <Rating vendor={vendor} />
          </View>
        </View>
        <Icon glyph={ChevronRight} tone="muted" size={18} />
      </View>
    </Tap>
  );
}

function Unlisted(): ReactNode {
  return <Row icon={Store} title={t('vendors.gone.title')} />;
}

/** As tall as the card, so that the chat doesn't jump when it arrives. */
function Loading(): ReactNode {
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="h-[209px] gap-3">
      <Bone className="h-[150px] rounded-none" />
      <Bone className="mx-3 h-3.5 w-2/3" />
      <Bone className="mx-3 h-3 w-1/2" />
    </View>
  );
}

function Contents({ vendorId }: { vendorId: string }): ReactNode {
  const { data: vendor, isLoading, refetch } = useVendor(vendorId);
  if (vendor !== undefined) return vendor?.published ? <Listed vendor={vendor} /> : <Unlisted />;
  if (isLoading) return <Loading />;
  return (
    <Row
      icon={CloudOff}
      title={t('vendors.cardFailed')}
      caption={t('common.tryAgain')}
      trailing={null}
      onPress={() => void refetch()}
    />
  );
}

/** A vendor attached to a message. The id is null once that vendor has been deleted. */
export function VendorChatCard({ vendorId }: { vendorId: string | null }): ReactNode {
  return (
    <Card className="w-64 max-w-full">
      {vendorId ? <Contents vendorId={vendorId} /> : <Unlisted />}
    </Card>
  );
}
