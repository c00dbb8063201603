import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { GroupLabel } from '../ui/Section';

export function ShoppingRows(): ReactNode {
  return (
    <>
      <GroupLabel label={t('profile.shopping')} />
      <RowGroup>
        <Row icon={Package} title={t('profile.orders')} onPress={() => router.push('/orders')} />
        <Row icon={Tag} title={t('profile.listings')} onPress={() => router.push('/listings')} />
      </RowGroup>
    </>
  );
}
