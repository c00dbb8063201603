import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { formatDay } from '@/domain/dates';
import { placeName } from '@/domain/invitation';
import { dotted } from '@/domain/text';
import { useWedding } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { GroupLabel } from '../ui/Section';

export function WeddingRows(): ReactNode {
  const wedding = useWedding();
  return (
    <>
      <GroupLabel label={t('profile.wedding')} />
      <RowGroup>
        <Row
          icon={Heart}
          tint="accent"
          title={t(wedding ? 'wedding.details' : 'shell.start.setUp')}
          caption={
            wedding &&
            dotted(
              wedding.date && formatDay(wedding.date),
              placeName(wedding.venue_text, wedding.parish),
            )
          }
          onPress={() => router.push(wedding ? '/wedding' : '/first-run')}
        />
      </RowGroup>
    </>
  );
}
