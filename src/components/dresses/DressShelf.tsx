import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLiveListings } from '@/hooks/dresses/useListings';
import { t } from '@/i18n';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { DressTile, DressTileBones, NoDresses } from './DressTile';

const SHOWN = 6;

/** The newest dresses. It shares its query with the grid, so "See all" opens at once. */
export function DressShelf(): ReactNode {
  const query = useLiveListings();
  const skeleton = (
    <View className="-m-4 flex-row gap-3 overflow-hidden">
      {[0, 1, 2].map((place) => (
        <View key={place} className="w-36">
          <DressTileBones />
        </View>
      ))}
    </View>
  );
  return (
    <Section
      title={t('dresses.title')}
      onSeeAll={query.data?.length ? () => router.push('/dresses') : undefined}
    >
      <QueryView query={query} skeleton={skeleton}>
        {(listings) =>
          listings.length === 0 ? (
            <NoDresses />
          ) : (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              className="-mx-4"
              contentContainerClassName="gap-3 px-4"
            >
              {listings.slice(0, SHOWN).map((listing) => (
                <View key={listing.id} className="w-36">
                  <DressTile listing={listing} />
                </View>
              ))}
            </ScrollView>
          )
        }
      </QueryView>
    </Section>
  );
}
