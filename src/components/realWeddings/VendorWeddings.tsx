import type { ReactNode } from 'react';
import { useRealWeddings } from '@/hooks/realWeddings/useRealWeddings';
import { t } from '@/i18n';
import { Shelf } from '../ui/Shelf';
import { WeddingTile } from './WeddingTile';

export function VendorWeddings({ vendorId }: { vendorId: string }): ReactNode {
  const { data: weddings } = useRealWeddings(vendorId);
  return (
    <Shelf
      title={t('realWeddings.withVendor')}
      href={`/real-weddings?vendor=${vendorId}`}
      items={weddings}
      tileWidth={280}
      renderTile={(wedding) => <WeddingTile wedding={wedding} />}
    />
  );
}
