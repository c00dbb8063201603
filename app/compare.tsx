import { router } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { CompareTable } from '@/components/compare/CompareTable';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page, Screen } from '@/components/ui/Screen';
import { useComparedVendors } from '@/hooks/vendors/useVendors';
import { t } from '@/i18n';
import { clearCompare, MOST_COMPARED } from '@/store/compare';

const browse = (): void => router.dismissTo('/vendors');

export default function CompareRoute(): ReactNode {
  const vendors = useComparedVendors();
  return (
    <Screen title={t('vendors.compare.title')}>
      <Page>
        {vendors.length === 0 ? (
          <EmptyState
            picture={Columns3}
            title={t('vendors.compare.none.title')}
            message={t('vendors.compare.none.message')}
          >
            <Button label={t('vendors.browse')} onPress={browse} />
          </EmptyState>
        ) : (
          <>
            <CompareTable vendors={vendors} />
            {vendors.length < MOST_COMPARED && (
              <Button label={t('vendors.compare.another')} onPress={browse} />
            )}
            <Button look="secondary" label={t('vendors.compare.clear')} onPress={clearCompare} />
          </>
        )}
      </Page>
    </Screen>
  );
}
