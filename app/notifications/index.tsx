import { router, useLocalSearchParams } from 'expo-router';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { Inbox } from '@/components/notifications/Inbox';
import { WithProfile } from '@/components/shell/WithAccount';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Toolbar } from '@/components/ui/Toolbar';
import { INBOX_FILTERS } from '@/hooks/notifications/useInbox';
import { t } from '@/i18n';

export default function InboxRoute(): ReactNode {
  const { show } = useLocalSearchParams<{ show?: string }>();
  const filter = INBOX_FILTERS.find((name) => name === show) ?? 'all';
  return (
    <Screen
      title={t('notifications.title')}
      right={
        <IconButton
          icon={Settings2}
          label={t('notifications.settings.title')}
          onPress={() => router.push('/notifications/settings')}
        />
      }
    >
      <WithProfile>
        {() => (
          <>
            <Toolbar>
              <Segments
                role="tab"
                label={t('notifications.inbox.show')}
                options={INBOX_FILTERS.map((value) => ({
                  value,
                  label: t(`notifications.inbox.filters.${value}`),
                }))}
                value={filter}
                onChange={(chosen) => router.setParams({ show: chosen })}
              />
            </Toolbar>
            <Inbox key={filter} filter={filter} />
          </>
        )}
      </WithProfile>
    </Screen>
  );
}
