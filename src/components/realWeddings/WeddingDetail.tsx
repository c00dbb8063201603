import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDay } from '@/domain/dates';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import type { CreditedWedding } from '@/types/content';
import { Gallery } from '../gallery/Gallery';
import { GalleryScreen } from '../gallery/GalleryScreen';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { categoryAndParish } from '../vendors/labels';
import { VendorPhoto } from '../vendors/VendorPhoto';

export function WeddingDetail({ wedding }: { wedding: CreditedWedding }): ReactNode {
  return (
    <GalleryScreen
      gallery={
        <Gallery
          title={wedding.title}
          bucket="catalogue"
          paths={wedding.photo_urls}
          fallback="beach"
        />
      }
      aspectRatio={4 / 3}
      label={dotted(t('realWeddings.detailTitle'), wedding.parish)}
      title={wedding.title}
      figures={<Text variant="caption">{formatDay(wedding.date)}</Text>}
      actions={null}
    >
      {!!wedding.story && (
        <Text selectable className="leading-[23px]">
          {wedding.story}
        </Text>
      )}
      {wedding.vendors.length > 0 && (
        <Section title={t('realWeddings.credits')}>
          <RowGroup>
            {wedding.vendors.map((vendor) => (
              <Row
                key={vendor.id}
                leading={<VendorPhoto vendor={vendor} className="h-12 w-12 rounded-xl" />}
                title={vendor.name}
                caption={categoryAndParish(vendor)}
                onPress={() => router.push(`/vendor/${vendor.id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </GalleryScreen>
  );
}

export function WeddingGone(): ReactNode {
  return (
    <EmptyState
      picture="beach"
      title={t('realWeddings.gone.title')}
      message={t('realWeddings.gone.message')}
    >
      <Button
        label={t('realWeddings.gone.action')}
        onPress={() => router.dismissTo('/real-weddings')}
      />
    </EmptyState>
  );
}
