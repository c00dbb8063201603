import MailCheck from 'lucide-react-native/icons/mail-check';
import MailMinus from 'lucide-react-native/icons/mail-minus';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useWedding } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import {
  closeMailing,
  runMailing,
  sendInvitations,
  useMailing,
  type Mailing,
} from '@/store/mailing';
import { usePlan } from '@/store/plan';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Meter } from '../ui/Meter';
import { FailureNotice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const OUTCOMES = [
  { outcome: 'sent', icon: MailCheck, tint: 'accent' },
  { outcome: 'skipped', icon: MailMinus, tint: 'warning' },
  { outcome: 'retry', icon: MailWarning, tint: 'danger' },
] as const;

function Report({ mailing }: { mailing: Mailing }): ReactNode {
  const guests = usePlan((plan) => plan.tables.guests);
  const weddingDate = useWedding()?.date ?? null;
  const idsWith = (outcome: string): string[] =>
    mailing.results.filter((result) => result.outcome === outcome).map((result) => result.guest_id);

  return (
    <>
      {mailing.results.length > 0 && (
        <RowGroup>
          {OUTCOMES.map(({ outcome, ...look }) => {
            const names = idsWith(outcome).map((id) => guests?.[id]?.name);
            return (
              names.length > 0 && (
                <Row
                  key={outcome}
                  {...look}
                  title={t(`invitations.report.${outcome}`, { count: names.length })}
                  caption={names.sort().join(', ')}
                  captionLines={outcome === 'sent' ? 2 : 8}
                />
              )
            );
          })}
        </RowGroup>
      )}
      {idsWith('skipped').length > 0 && (
        <Text variant="caption">{t('invitations.report.skippedAdvice')}</Text>
      )}
      <FailureNotice error={mailing.failure} />
      {mailing.failure ? (
        <Button label={t('common.tryAgain')} onPress={() => attempt(runMailing(mailing))} />
      ) : (
        <>
          {idsWith('retry').length > 0 && (
            <Button
              look="secondary"
              label={t('invitations.retryFailed')}
              onPress={() => attempt(sendInvitations(idsWith('retry'), weddingDate))}
            />
          )}
          <Button label={t('common.done')} onPress={closeMailing} />
        </>
      )}
    </>
  );
}

/** Follows a send of invitations, wherever it was started, and then reports on it. */
export function MailingSheet(): ReactNode {
  const { mailing } = useMailing();
  if (!mailing) return null;

  const { running, results, guestIds } = mailing;
  return (
    <Sheet
      title={t(running ? 'invitations.sending' : 'invitations.report.title')}
      onClose={running ? undefined : closeMailing}
    >
      {running ? (
        <>
          <Meter total={guestIds.length} parts={{ accent: results.length }} />
          <Button
            busy
            look="quiet"
            label={t('invitations.progress', { done: results.length, total: guestIds.length })}
            onPress={closeMailing}
          />
        </>
      ) : (
        <Report mailing={mailing} />
      )}
    </Sheet>
  );
}
