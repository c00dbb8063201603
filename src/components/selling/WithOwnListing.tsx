import type { ReactNode } from 'react';
import { useListing } from '@/hooks/dresses/useListings';
import { t } from '@/i18n';
import type { Listing } from '@/types/dresses';
import { WithAccount } from '../shell/WithAccount';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryPage } from '../ui/QueryPage';
import { Screen } from '../ui/Screen';
import { leaveForMyListings } from './SellerActions';

interface Props {
  id: string;
  screenTitle: string;
  children: (listing: Listing, sellerId: string) => ReactNode;
}

function OwnListing({
  id,
  sellerId,
  screenTitle,
  children,
}: Props & { sellerId: string }): ReactNode {
  const query = useListing(id);
  if (query.data?.seller_id === sellerId) return children(query.data, sellerId);
  return (
    <Screen title={screenTitle}>
      <QueryPage
        query={query}
        empty={
          <EmptyState
            picture="dress"
            title={t('selling.gone.title')}
            message={t('selling.gone.message')}
          >
            <Button label={t('selling.mine')} onPress={leaveForMyListings} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

/** Draws a screen for a listing, only for its seller. */
export function WithOwnListing(props: Props): ReactNode {
  return (
    <WithAccount screenTitle={props.screenTitle}>
      {(sellerId) => <OwnListing {...props} sellerId={sellerId} />}
    </WithAccount>
  );
}
