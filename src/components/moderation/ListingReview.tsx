import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { attempt, toast } from '@/store/feedback';
import { reviewListing } from '@/store/listings';
import type { Listing } from '@/types/dresses';
import { ListingScreen } from '../dresses/ListingScreen';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { RejectSheet } from './RejectSheet';

function leaveForQueue(): void {
  router.dismissTo('/staff/moderation');
}

/** The seller's phone makes the thumbnails, so they need checking as much as the photos. */
function Thumbnails({ paths }: { paths: string[] }): ReactNode {
  return (
    <View className="gap-2 p-3.5">
      <Text variant="label">{t('selling.moderation.thumbnails')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {paths.map((path) => (
          <Photo
            key={path}
            bucket="dresses"
            path={path}
            fallback="dress"
            fit="contain"
            className="h-[94px] w-[75px] rounded-xl"
          />
        ))}
      </View>
    </View>
  );
}

function NoVerdict({ why, ...button }: ButtonProps & { why: string }): ReactNode {
  return (
    <View className="flex-1 gap-2">
      <Notice message={why} />
      <Button look="secondary" {...button} />
    </View>
  );
}

export function ListingReview({ latest }: { latest: Listing }): ReactNode {
  // Held still, so that an edit can't slip in between reading and approving.
  const [seen, setSeen] = useState(latest);
  const [rejecting, setRejecting] = useState(false);
  const verdict = useMutation({
    mutationFn: (reason?: string) => reviewListing(seen, reason),
    onSuccess: (_, reason) => {
      setRejecting(false);
      leaveForQueue();
      toast(t(`selling.moderation.${reason ? 'rejected' : 'approved'}`));
    },
  });

  function actions(): ReactNode {
    if (latest.status !== 'pendingReview' && !verdict.isPending && !verdict.isSuccess)
      return (
        <NoVerdict
          why={t('selling.errors.listing_not_in_review')}
          label={t('selling.moderation.backToQueue')}
          onPress={leaveForQueue}
        />
      );
    if (latest.version !== seen.version)
      return (
        <NoVerdict
          why={t('selling.errors.listing_changed')}
          label={t('selling.moderation.seeChanges')}
          onPress={() => setSeen(latest)}
        />
      );
    return (
      <>
        <Button
          look="secondary"
          label={t('selling.moderation.reject')}
          disabled={verdict.isPending}
          onPress={() => setRejecting(true)}
          className="flex-1"
        />
        <Button
          label={t('selling.moderation.approve')}
          busy={verdict.isPending && !rejecting}
          onPress={() => attempt(verdict.mutateAsync(undefined))}
          className="flex-1"
        />
      </>
    );
  }

  const reason = seen.rejection_reason;
  return (
    <>
      <ListingScreen
        key={seen.version}
        listing={seen}
        notice={!!reason && <Notice message={t('selling.moderation.earlierReason', { reason })} />}
        lastRow={<Thumbnails paths={seen.photo_urls} />}
        actions={actions()}
      />
      {rejecting && (
        <RejectSheet onReject={verdict.mutateAsync} onClose={() => setRejecting(false)} />
      )}
    </>
  );
}
