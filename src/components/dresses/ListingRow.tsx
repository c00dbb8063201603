import type { ReactNode } from 'react';
import { formatMoney } from '@/domain/money';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import type { ListingSummary } from '@/types/dresses';
import { Photo } from '../ui/Photo';
import { Row, type RowProps } from '../ui/Row';

interface Props extends Pick<RowProps, 'trailing' | 'onPress'> {
  listing: ListingSummary;
  note?: string;
}

export function ListingRow({ listing, note, ...row }: Props): ReactNode {
  const facts = dotted(formatMoney(listing.price_jmd), t('dresses.sized', { size: listing.size }));
  return (
    <Row
      leading={
        <Photo
          bucket="dresses"
          path={listing.photo_urls[0]}
          fallback="dress"
          className="h-[70px] w-14 rounded-xl"
        />
      }
      title={listing.title}
      caption={note ? `${facts}\n${note}` : facts}
      {...row}
    />
  );
}
