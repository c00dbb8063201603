import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  why: 'shop.gone' | 'shop.cart.empty' | 'orders.none' | 'orders.gone';
}

/** An empty state whose next step is the shop. */
export function BackToShop({ why }: Props): ReactNode {
  return (
    <EmptyState picture="bouquet" title={t(`${why}.title`)} message={t(`${why}.message`)}>
      <Button label={t('shop.browse')} onPress={() => router.dismissTo('/shop')} />
    </EmptyState>
  );
}
