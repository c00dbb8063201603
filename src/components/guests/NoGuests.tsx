import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Screen';

export function NoGuests(): ReactNode {
  return (
    <Page>
      <EmptyState
        picture="bouquet"
        title={t('guests.empty.title')}
        message={t('guests.empty.message')}
      >
        <Button icon={UserPlus} label={t('guests.add')} onPress={() => router.push('/guest/new')} />
      </EmptyState>
    </Page>
  );
}
