import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { formatDay } from '@/domain/dates';
import { placeName } from '@/domain/invitation';
import { dotted } from '@/domain/text';
import { useWedding } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import { resetLinks } from '@/store/wedding';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { GroupLabel } from '../ui/Section';

export function WeddingRows(): ReactNode {
  const wedding = useWedding();
  const resetting = useMutation({ mutationFn: resetLinks });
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
        {wedding && (
          <Row
            icon={Unlink}
            title={t('profile.links.title')}
            caption={t('profile.links.hint')}
            trailing={null}
            onPress={() => resetting.isPending || attempt(resetting.mutateAsync(wedding))}
          />
        )}
      </RowGroup>
    </>
  );
}
