import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { formatDay, formatTime } from '@/domain/dates';
import { SWITCHES } from '@/domain/push';
import { REMINDER_TIME, wantedReminders } from '@/domain/reminders';
import { useSchedule } from '@/hooks/checklist/useSchedule';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import { updateRecord } from '@/store/plan';
import type { Fields } from '@/sync/kinds';
import type { Profile } from '@/types/plan';
import { RowGroup } from '../ui/Card';
import { Page } from '../ui/Screen';
import { GroupLabel } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { KIND_ICONS } from './icons';
import { PermissionRow } from './PermissionRow';
import { QuietHoursRow } from './QuietHoursRow';
import { SelfTest } from './SelfTest';

export function Settings({ profile }: { profile: Profile }): ReactNode {
  const [nowMs] = useState(Date.now);
  const next = wantedReminders(useSchedule(), profile, nowMs).find(({ atMs }) => atMs > nowMs);
  const nextReminder =
    next &&
    t('notifications.settings.next', {
      day: formatDay(next.day, 'shortWithWeekday'),
      time: formatTime(REMINDER_TIME),
    });

  const save = (edits: Partial<Fields<'notificationSettings'>>): void =>
    attempt(updateRecord('notificationSettings', profile.id, edits));

  return (
    <Page>
      {profile.push_enabled && <PermissionRow />}
      <RowGroup>
        <SwitchRow
          icon={BellRing}
          tint="accent"
          title={t('notifications.title')}
          caption={t(`notifications.settings.${profile.push_enabled ? 'allOn' : 'allOff'}`)}
          value={profile.push_enabled}
          onChange={(on) => save({ push_enabled: on })}
        />
      </RowGroup>
      {profile.push_enabled && (
        <>
          <GroupLabel label={t('notifications.settings.kinds')} />
          <RowGroup>
            {SWITCHES.map((kind) => (
              <SwitchRow
                key={kind}
                icon={KIND_ICONS[kind]}
                title={t(`notifications.kinds.${kind}`)}
                caption={kind === 'task' ? nextReminder : null}
                value={profile[`notify_${kind}`]}
                onChange={(on) => save({ [`notify_${kind}`]: on })}
              />
            ))}
          </RowGroup>
          <GroupLabel label={t('notifications.settings.privacy')} />
          <RowGroup>
            <SwitchRow
              icon={Eye}
              title={t('notifications.settings.showText')}
              caption={t('notifications.settings.showTextWhere')}
              value={profile.show_message_text}
              onChange={(on) => save({ show_message_text: on })}
            />
            <QuietHoursRow settings={profile} onChange={save} />
          </RowGroup>
          <GroupLabel label={t('notifications.settings.trouble')} />
          <SelfTest />
        </>
      )}
    </Page>
  );
}
