import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { countGuests } from '@/domain/guests';
import { groupDigits } from '@/domain/money';
import { usePlanRows } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { Meter } from '../ui/Meter';
import { SummaryTile } from './SummaryTile';

export function RsvpTile(): ReactNode {
  const { people, attending, declined, invited, total } = countGuests(usePlanRows('guests'));
  return (
    <SummaryTile
      label={t('home.rsvps')}
      figure={groupDigits(people)}
      unit={t('home.attending')}
      meter={
        <Meter
          total={attending + declined + invited}
          parts={{ accent: attending, muted: declined }}
        />
      }
      caption={total ? t('home.replies', { declined, waiting: invited }) : t('home.noGuests')}
      onPress={() => router.navigate('/plan?tool=guests')}
    />
  );
}
