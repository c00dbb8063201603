import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import { copyLink, shareLink } from '@/store/guestLinks';
import { sendInvitations } from '@/store/mailing';
import type { Guest, Wedding } from '@/types/plan';
import { ActionSheet } from '../ui/ActionSheet';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';

const HAS_SHARE_SHEET = Platform.OS !== 'web' || 'share' in navigator;

export function InvitationActions({
  wedding,
  guest,
}: {
  wedding: Wedding;
  guest: Guest;
}): ReactNode {
  const [sharing, setSharing] = useState(false);
  const byWhatsApp = {
    icon: MessageCircle,
    title: t('invitations.whatsApp'),
    onPress: () => attempt(shareLink(wedding, guest, 'whatsApp')),
  };
  const bySheet = {
    icon: Share,
    title: t('invitations.otherApps'),
    onPress: () => attempt(shareLink(wedding, guest, 'shareSheet')),
  };

  return (
    <>
      <RowGroup>
        <Row
          icon={Send}
          title={t(guest.invited_at ? 'invitations.sendAgain' : 'invitations.sendOne')}
          caption={guest.email ?? t('guests.detail.noEmail')}
          onPress={() =>
            guest.email
              ? attempt(sendInvitations([guest.id], wedding.date))
              : router.push(`/guest/${guest.id}/edit`)
          }
        />
        <Row
          icon={Share}
          title={t('invitations.share')}
          caption={t('invitations.shareHint')}
          onPress={() => setSharing(true)}
        />
        <Row
          icon={Link}
          title={t('invitations.copyLink')}
          trailing={null}
          onPress={() => attempt(copyLink(wedding, guest))}
        />
      </RowGroup>
      {sharing && (
        <ActionSheet
          title={t('invitations.share')}
          actions={HAS_SHARE_SHEET ? [byWhatsApp, bySheet] : [byWhatsApp]}
          onClose={() => setSharing(false)}
        />
      )}
    </>
  );
}
