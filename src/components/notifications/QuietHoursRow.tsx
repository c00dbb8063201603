import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { formatTime } from '@/domain/dates';
import { t } from '@/i18n';
import type { Profile } from '@/types/plan';
import { RowGroup } from '../ui/Card';
import { OptionSheet } from '../ui/OptionSheet';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

const ENDS = ['quiet_from', 'quiet_until'] as const;
const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
/** Each list opens on the hours most often chosen. */
const FIRST_HOUR = { quiet_from: 19, quiet_until: 5 };

type End = (typeof ENDS)[number];
type QuietHours = Pick<Profile, 'quiet_hours' | End>;

interface Props {
  settings: QuietHours;
  onChange: (edits: Partial<QuietHours>) => void;
}

export function QuietHoursRow({ settings, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const [picking, setPicking] = useState<End | null>(null);
  const { quiet_hours, quiet_from, quiet_until } = settings;
  const otherEnd = picking === 'quiet_from' ? quiet_until : quiet_from;
  const span = { from: formatTime(quiet_from), until: formatTime(quiet_until) };
  return (
    <>
      <Row
        icon={Moon}
        title={t('notifications.quiet.title')}
        caption={quiet_hours ? t('notifications.quiet.span', span) : t('notifications.quiet.off')}
        onPress={() => setOpen(true)}
      />
      {open && !picking && (
        <Sheet title={t('notifications.quiet.title')} onClose={() => setOpen(false)}>
          <Text tone="muted">{t('notifications.quiet.message')}</Text>
          <RowGroup>
            <SwitchRow
              title={t('notifications.quiet.switch')}
              value={quiet_hours}
              onChange={(on) => onChange({ quiet_hours: on })}
            />
            {quiet_hours &&
              ENDS.map((end) => (
                <Row
                  key={end}
                  title={t(`notifications.quiet.${end}`)}
                  caption={formatTime(settings[end])}
                  onPress={() => setPicking(end)}
                />
              ))}
          </RowGroup>
        </Sheet>
      )}
      {picking && (
        <OptionSheet
          title={t(`notifications.quiet.${picking}`)}
          options={[...HOURS.slice(FIRST_HOUR[picking]), ...HOURS.slice(0, FIRST_HOUR[picking])]
            .filter((hour) => hour !== otherEnd)
            .map((hour) => ({ value: hour, label: formatTime(hour) }))}
          value={settings[picking]}
          onChange={(hour) => onChange({ [picking]: hour })}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
