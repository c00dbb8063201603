import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import type { Deal } from '@/types/content';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { DealOffer, DealPhoto } from './DealParts';

export function DealCard({ deal }: { deal: Deal }): ReactNode {
  return (
    <Card className="grow">
      <Row
        leading={<DealPhoto deal={deal} className="h-16 w-20 rounded-xl" />}
        title={deal.vendor_name}
        caption={dotted(t(`vendors.categories.${deal.category}`), deal.parish)}
        onPress={() => router.push(`/vendor/${deal.vendor_id}`)}
        className="border-b border-line py-3"
      />
      <DealOffer deal={deal} />
    </Card>
  );
}
