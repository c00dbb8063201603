import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPhone } from '@/domain/phone';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { formatDayOf } from '@/store/clock';
import { attempt } from '@/store/feedback';
import { deleteRecords } from '@/store/plan';
import type { Guest, Wedding } from '@/types/plan';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row, type RowProps } from '../ui/Row';
import { Page, Screen } from '../ui/Screen';
import { GroupLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { GuestTags } from './GuestRow';
import { InvitationActions } from './InvitationActions';
import { sideLabel } from './labels';

function replyOf({ attending, party_count, responded_at }: Guest): RowProps {
  if (attending === null) return { icon: Hourglass, title: t('guests.detail.noReply') };
  const caption =
    responded_at && t('guests.detail.repliedOn', { day: formatDayOf(responded_at, 'dayMonth') });
  return attending
    ? {
        icon: MailCheck,
        tint: 'accent',
        title: t('guests.detail.attending', { count: party_count }),
        caption,
      }
    : { icon: MailX, title: t('guests.detail.declined'), caption };
}

export function GuestDetail({ wedding, guest }: { wedding: Wedding; guest: Guest }): ReactNode {
  const remove = (): void => {
    goBack('/plan?tool=guests');
    attempt(deleteRecords('guest', [guest.id], t('guests.deleted', { name: guest.name })));
  };

  return (
    <Screen
      title={t('guests.detail.title')}
      offlineMessage={t('shell.offlinePlanning')}
      right={
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => router.push(`/guest/${guest.id}/edit`)}
        />
      }
    >
      <Page>
        <View className="items-center gap-1.5 py-2">
          <Avatar name={guest.name} tint="accent" size={72} />
          <Text variant="heading" level={2} className="max-w-full text-center">
            {guest.name}
          </Text>
          <Text tone="muted" selectable className="text-center">
            {dotted(
              sideLabel(guest.side, wedding),
              t('guests.upTo', { count: guest.allowance }),
              guest.phone && formatPhone(guest.phone),
            )}
          </Text>
          <View className="flex-row gap-2">
            <GuestTags guest={guest} />
          </View>
        </View>

        <GroupLabel label={t('guests.detail.reply')} />
        <RowGroup>
          <Row {...replyOf(guest)} />
          {guest.attending && !!guest.dietary && (
            <Row icon={Utensils} title={guest.dietary} caption={t('rsvp.dietary')} />
          )}
          <Row
            icon={PhoneIncoming}
            title={t(guest.attending === null ? 'guests.answer.record' : 'guests.answer.change')}
            caption={t('guests.answer.hint')}
            onPress={() => router.push(`/guest/${guest.id}/answer`)}
          />
        </RowGroup>

        <GroupLabel label={t('guests.detail.invitation')} />
        <InvitationActions wedding={wedding} guest={guest} />
        <Button look="danger" icon={Trash} label={t('guests.delete')} onPress={remove} />
      </Page>
    </Screen>
  );
}
