import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { messageAssistant } from '@/store/chat/openThread';
import type { Vendor } from '@/types/catalogue';
import { CompareBar, RoomForCompareBar } from '../compare/CompareBar';
import { CompareButton } from '../compare/CompareButton';
import { VendorDeals } from '../deals/VendorDeals';
import { Gallery } from '../gallery/Gallery';
import { GalleryScreen } from '../gallery/GalleryScreen';
import { VendorWeddings } from '../realWeddings/VendorWeddings';
import { VendorReviews } from '../reviews/VendorReviews';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { SaveButton } from '../wishlist/SaveButton';
import { HireButton, HireSheet } from './Hire';
import { CATEGORY_SCENES, categoryAndParish, priceRange } from './labels';
import { Rating } from './Rating';
import { VendorContacts } from './VendorContacts';

export function VendorDetail({ vendor }: { vendor: Vendor }): ReactNode {
  const [hiring, setHiring] = useState(false);
  const place = vendor.town ? `${vendor.town}, ${vendor.parish}` : vendor.parish;
  return (
    <GalleryScreen
      gallery={
        <Gallery
          title={vendor.name}
          bucket="catalogue"
          paths={vendor.photo_urls}
          fallback={CATEGORY_SCENES[vendor.category]}
        />
      }
      aspectRatio={1.4}
      label={categoryAndParish(vendor)}
      title={vendor.name}
      figures={
        <>
          <Rating vendor={vendor} withCount />
          <Text variant="mono">{priceRange(vendor)}</Text>
        </>
      }
      tools={
        vendor.published && (
          <>
            <CompareButton vendor={vendor} />
            <SaveButton vendor={vendor} />
          </>
        )
      }
      floating={<CompareBar />}
      actionsFirst
      actions={
        <>
          <Button
            look="secondary"
            icon={MessageCircle}
            label={t('vendors.message')}
            onPress={() => messageAssistant(vendor.id)}
            className="flex-1"
          />
          <HireButton vendorId={vendor.id} onAsk={() => setHiring(true)} />
        </>
      }
    >
      {!vendor.published && <Notice message={t('vendors.unpublished')} />}
      {!!vendor.description && (
        <Text tone="muted" selectable>
          {vendor.description}
        </Text>
      )}
      <VendorContacts vendor={vendor} />
      <VendorDeals vendorId={vendor.id} />
      <VendorReviews vendor={vendor} />
      <VendorWeddings vendorId={vendor.id} />
      <RowGroup>
        <Row icon={MapPin} title={t('vendors.basedIn', { place })} />
        <Row
          icon={HeartHandshake}
          tint="accent"
          title={t('vendors.messageHelp.title')}
          caption={t('vendors.messageHelp.caption')}
          onPress={() => messageAssistant(vendor.id)}
        />
      </RowGroup>
      <RoomForCompareBar />
      {hiring && <HireSheet vendor={vendor} onClose={() => setHiring(false)} />}
    </GalleryScreen>
  );
}

export function VendorGone(): ReactNode {
  return (
    <EmptyState picture="house" title={t('vendors.gone.title')} message={t('vendors.gone.message')}>
      <Button label={t('vendors.gone.action')} onPress={() => messageAssistant()} />
    </EmptyState>
  );
}
