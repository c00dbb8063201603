import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { memo, useState, type ReactNode } from 'react';
import { usePlanRows } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import { exportGuests } from '@/store/lists';
import type { Wedding } from '@/types/plan';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

export const GuestListActions = memo(function GuestListActions({
  wedding,
}: {
  wedding: Wedding;
}): ReactNode {
  const guests = usePlanRows('guests');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('lists.guests.actions')} onPress={() => setOpen(true)} />
      {open && (
        <ActionSheet
          title={t('lists.guests.actions')}
          onClose={() => setOpen(false)}
          actions={[
            {
              icon: ClipboardPaste,
              title: t('lists.guests.open'),
              caption: t('lists.guests.openHint'),
              onPress: () => router.push('/guest/import'),
            },
            {
              icon: Share,
              title: t('lists.guests.export'),
              caption: t('lists.guests.exportHint'),
              onPress: () => attempt(exportGuests(guests, wedding)),
            },
          ]}
        />
      )}
    </>
  );
});
