import { useMemo, useState, type ReactNode } from 'react';
import { MAX_GUESTS, type GuestSide } from '@/domain/guests';
import { guestList, saysBrideOrGroom, type ListedGuest } from '@/domain/lists/guestList';
import { formatPhone } from '@/domain/phone';
import { dotted } from '@/domain/text';
import { usePlanRows } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { toast } from '@/store/feedback';
import { addListedGuests } from '@/store/lists';
import type { Wedding } from '@/types/plan';
import { sideLabel } from '../guests/labels';
import { FieldFrame } from '../ui/form/FieldFrame';
import { Segments } from '../ui/Segments';
import { ImportScreen } from './ImportScreen';
import { counted } from './labels';

function captionOf(guest: ListedGuest, wedding: Wedding): string {
  return dotted(
    guest.email,
    guest.phone && formatPhone(guest.phone),
    guest.side !== 'shared' && sideLabel(guest.side, wedding),
    t('guests.upTo', { count: guest.allowance }),
    guest.attending && t('guests.detail.attending', { count: guest.party_count }),
    guest.attending === false && t('guests.statuses.declined'),
    guest.dietary,
  );
}

async function save(guests: ListedGuest[]): Promise<void> {
  await addListedGuests(guests);
  goBack('/plan?tool=guests');
  toast(t('lists.guests.added', counted(guests.length)));
}

export function GuestImport({ wedding }: { wedding: Wedding }): ReactNode {
  const guests = usePlanRows('guests');
  const [bride, setBride] = useState<GuestSide>('shared');
  const partnerNames = wedding.partner_names;
  const kind = useMemo(
    () => guestList(guests, { partnerNames, bride }),
    [guests, partnerNames, bride],
  );

  return (
    <ImportScreen
      subject="guests"
      kind={kind}
      room={MAX_GUESTS - guests.length}
      offlineMessage={t('shell.offlinePlanning')}
      describe={(guest) => ({ title: guest.name, caption: captionOf(guest, wedding) })}
      choices={({ columns }) =>
        columns.some(
          ({ field, samples }) => field === 'side' && samples.some(saysBrideOrGroom),
        ) && (
          <FieldFrame label={t('lists.guests.whoIsBride')}>
            <Segments
              label={t('lists.guests.whoIsBride')}
              options={[
                { value: 'partnerA', label: partnerNames[0] ?? '' },
                { value: 'partnerB', label: partnerNames[1] ?? '' },
                { value: 'shared', label: t('lists.guests.noBride') },
              ]}
              value={bride}
              onChange={setBride}
            />
          </FieldFrame>
        )
      }
      save={save}
    />
  );
}
