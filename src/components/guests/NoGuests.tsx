import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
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
        <Button
          look="secondary"
          icon={ClipboardPaste}
          label={t('lists.guests.open')}
          onPress={() => router.push('/guest/import')}
        />
      </EmptyState>
    </Page>
  );
}
