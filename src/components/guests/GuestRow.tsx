import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { statusOf, type GuestStatus } from '@/domain/guests';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { formatDayOf } from '@/store/clock';
import type { Guest, Wedding } from '@/types/plan';
import { Avatar } from '../ui/Avatar';
import { CardSlice, type Edges } from '../ui/Card';
import { CheckCircle } from '../ui/CheckCircle';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import type { Tint } from '../ui/tints';
import { sideLabel } from './labels';

const STATUS_TINTS: Record<GuestStatus, Tint> = {
  notInvited: 'neutral',
  invited: 'warning',
  attending: 'accent',
  declined: 'neutral',
};

export function GuestTags({ guest }: { guest: Guest }): ReactNode {
  const status = statusOf(guest);
  const statusTag = <Tag tint={STATUS_TINTS[status]} label={t(`guests.statuses.${status}`)} />;
  if (!guest.needs_retry) return statusTag;
  return (
    <View className="items-center gap-1">
      {statusTag}
      <Tag tint="danger" label={t('guests.retry')} />
    </View>
  );
}

function detailOf(guest: Guest): string | null {
  if (guest.needs_retry) return t('guests.mailFailed');
  if (guest.attending)
    return dotted(t('guests.partyOf', { count: guest.party_count }), guest.dietary);
  if (guest.attending === false) return null;
  if (guest.invited_at) return t('guests.sentOn', { day: formatDayOf(guest.invited_at, 'short') });
  return t('guests.upTo', { count: guest.allowance });
}

interface Props extends Edges {
  guest: Guest;
  wedding: Wedding;
  selected: boolean;
  onSelect: (id: string, selected: boolean) => void;
}

export const GuestRow = memo(function GuestRow({
  guest,
  wedding,
  selected,
  onSelect,
  ...edges
}: Props): ReactNode {
  return (
    <CardSlice {...edges} className="flex-row items-center pl-3">
      <CheckCircle
        size={40}
        label={t('guests.select', { name: guest.name })}
        checked={selected}
        onChange={(checked) => onSelect(guest.id, checked)}
      >
        <Avatar name={guest.name} />
      </CheckCircle>
      <Row
        className="flex-1 pl-2.5"
        title={guest.name}
        caption={dotted(sideLabel(guest.side, wedding), detailOf(guest))}
        captionLines={2}
        trailing={<GuestTags guest={guest} />}
        onPress={() => router.push(`/guest/${guest.id}`)}
      />
    </CardSlice>
  );
});
