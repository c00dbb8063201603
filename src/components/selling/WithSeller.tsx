import type { ReactNode } from 'react';
import { useListing } from '@/hooks/dresses/useListings';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import type { Listing } from '@/types/dresses';
import { WithAccount } from '../shell/WithAccount';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Page, Screen } from '../ui/Screen';
import { leaveForMyListings } from './SellerActions';

interface SellerProps {
  screenTitle: string;
  children: (sellerId: string) => ReactNode;
}

/** Draws a seller's screen, or else the way to sign in. */
export function WithSeller({ screenTitle, children }: SellerProps): ReactNode {
  const sellerId = useDevice((device) => device.identity?.id);
  if (sellerId) return children(sellerId);
  return (
    <Screen title={screenTitle}>
      <WithAccount>{() => null}</WithAccount>
    </Screen>
  );
}

interface ListingProps {
  id: string;
  screenTitle: string;
  children: (listing: Listing, sellerId: string) => ReactNode;
}

function OwnListing({
  id,
  sellerId,
  screenTitle,
  children,
}: ListingProps & { sellerId: string }): ReactNode {
  const query = useListing(id);
  if (query.data?.seller_id === sellerId) return children(query.data, sellerId);
  return (
    <Screen title={screenTitle}>
      <QueryView query={query}>
        {() => (
          <Page>
            <EmptyState
              picture="dress"
              title={t('selling.gone.title')}
              message={t('selling.gone.message')}
            >
              <Button label={t('selling.mine')} onPress={leaveForMyListings} />
            </EmptyState>
          </Page>
        )}
      </QueryView>
    </Screen>
  );
}

/** Draws a screen for a listing, only for its seller. */
export function WithOwnListing(props: ListingProps): ReactNode {
  return (
    <WithSeller screenTitle={props.screenTitle}>
      {(sellerId) => <OwnListing {...props} sellerId={sellerId} />}
    </WithSeller>
  );
}
