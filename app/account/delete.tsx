import { useMutation } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Page, Screen, StickyBar } from '@/components/ui/Screen';
import { GroupLabel } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePlanRows, useWedding } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import { exportGuests } from '@/store/lists';
import { deleteAccount } from '@/store/session';

const ICONS = { plans: Heart, words: MessageCircle, dresses: Tag, orders: Package };

function Outcome({ of }: { of: keyof typeof ICONS }): ReactNode {
  return (
    <Row
      icon={ICONS[of]}
      title={t(`profile.deletion.${of}.title`)}
      caption={t(`profile.deletion.${of}.caption`)}
    />
  );
}

export default function DeleteAccountRoute(): ReactNode {
  const wedding = useWedding();
  const guests = usePlanRows('guests');
  const deleting = useMutation({ mutationFn: deleteAccount });
  return (
    <Screen title={t('profile.deletion.title')}>
      <Page>
        <Text tone="muted">{t('profile.deletion.message')}</Text>
        <GroupLabel label={t('profile.deletion.goes')} />
        <RowGroup>
          <Outcome of="plans" />
          <Outcome of="words" />
          <Outcome of="dresses" />
        </RowGroup>
        <GroupLabel label={t('profile.deletion.stays')} />
        <RowGroup>
          <Outcome of="orders" />
        </RowGroup>
        {wedding && guests.length > 0 && (
          <Button
            look="secondary"
            icon={Share}
            label={t('profile.deletion.exportFirst')}
            onPress={() => attempt(exportGuests(guests, wedding))}
          />
        )}
      </Page>
      <StickyBar>
        <FailureNotice error={deleting.error} />
        <Button
          look="danger"
          label={t('profile.deletion.action')}
          busy={deleting.isPending}
          onPress={() => deleting.mutate()}
        />
      </StickyBar>
    </Screen>
  );
}
