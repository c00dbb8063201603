import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatOccasion } from '@/domain/dates';
import { coupleName, placeName, type Invitation, type RsvpLink } from '@/domain/invitation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ReplyForm } from './ReplyForm';

function Occasion({
  guestName,
  partnerNames,
  date,
  time,
  venueText,
  parish,
  note,
}: Invitation): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="label" className="text-center text-[12px]">
        {t('rsvp.invited', { name: guestName })}
      </Text>
      <Text variant="title" level={1} className="text-center text-[34px] leading-[42px]">
        {coupleName(partnerNames)}
      </Text>
      <Text variant="section" className="text-center">
        {date ? formatOccasion(date, time) : t('rsvp.dateToCome')}
      </Text>
      <Text variant="large" tone="muted" className="text-center">
        {placeName(venueText, parish)}
      </Text>
      {!!note && (
        <Text variant="large" className="mt-2 text-center italic">
          {note}
        </Text>
      )}
    </View>
  );
}

function ReplySummary({ attending, partyCount, dietary }: Invitation): ReactNode {
  const notComing = attending === null ? 'rsvp.noReply' : 'rsvp.notComing';
  return (
    <View className="gap-1 rounded-card bg-sunken p-4">
      <Text variant="label" className="text-center">
        {t('rsvp.yourReply')}
      </Text>
      <Text variant="section" className="text-center">
        {attending ? t('rsvp.coming', { count: partyCount }) : t(notComing)}
      </Text>
      {attending && !!dietary && (
        <Text variant="large" tone="muted" className="text-center">
          {dietary}
        </Text>
      )}
    </View>
  );
}

export function InvitationCard({
  link,
  invitation,
}: {
  link: RsvpLink;
  invitation: Invitation;
}): ReactNode {
  const [changing, setChanging] = useState(false);
  const couple = coupleName(invitation.partnerNames);
  const answering = changing || invitation.attending === null;
  useAnnouncement(invitation.open && !answering && t('rsvp.thanks'));

  return (
    <View className="grow gap-5 px-5 pt-6">
      <Occasion {...invitation} />
      {!invitation.open && (
        <>
          <ReplySummary {...invitation} />
          <Notice icon={Lock} message={t('rsvp.closed', { couple })} />
        </>
      )}
      {invitation.open && answering && (
        <ReplyForm link={link} invitation={invitation} onSent={() => setChanging(false)} />
      )}
      {invitation.open && !answering && (
        <>
          <View
            role="status"
            aria-live="polite"
            className="items-center gap-1 rounded-card bg-accent-soft p-5"
          >
            <Icon glyph={Heart} tone="accent" size={28} filled />
            <Text variant="heading" level={2}>
              {t('rsvp.thanks')}
            </Text>
            <Text variant="large" className="max-w-full text-center">
              {t(invitation.attending ? 'rsvp.toldComing' : 'rsvp.toldNotComing', { couple })}
            </Text>
          </View>
          <ReplySummary {...invitation} />
          <Button
            large
            look="secondary"
            label={t('rsvp.change')}
            onPress={() => setChanging(true)}
          />
        </>
      )}
    </View>
  );
}
