import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { formatDay } from '@/domain/dates';
import {
  coupleName,
  MAX_ALLOWANCE,
  MAX_DIETARY_LENGTH,
  type Invitation,
  type RsvpLink,
} from '@/domain/invitation';
import { isProblem } from '@/domain/problem';
import { useReply } from '@/hooks/rsvp/useInvitation';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Input } from '../ui/Input';
import { FailureNotice, Notice } from '../ui/Notice';
import { Stepper } from '../ui/Stepper';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

function Choice({
  label,
  chosen,
  onPress,
}: {
  label: string;
  chosen: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className={twJoin(
        'min-h-[62px] grow basis-32 flex-row items-center gap-2 rounded-card border-2 px-2',
        chosen ? 'border-accent bg-accent-soft' : 'border-line',
      )}
    >
      {chosen && <Icon glyph={Check} tone="accent" />}
      <Text variant="section" tone={chosen ? 'accent' : 'ink'} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Tap>
  );
}

interface Props {
  link: RsvpLink;
  invitation: Invitation;
  onSent: () => void;
}

// Plain state, as the form libraries would add a third to what a guest has to download.
export function ReplyForm({ link, invitation, onSent }: Props): ReactNode {
  const { allowance, lastDay } = invitation;
  const [attending, setAttending] = useState(invitation.attending);
  const [partyCount, setPartyCount] = useState(invitation.partyCount || 1);
  const [dietary, setDietary] = useState(invitation.dietary ?? '');
  const [tried, setTried] = useState(false);
  const reply = useReply(link, onSent);

  const send = (): void => {
    setTried(true);
    if (attending !== null) reply.mutate({ attending, partyCount, dietary });
  };

  return (
    <View className="grow gap-5">
      <View role="radiogroup" aria-label={t('rsvp.question')} className="flex-row flex-wrap gap-3">
        <Choice
          label={t('rsvp.attending')}
          chosen={attending === true}
          onPress={() => setAttending(true)}
        />
        <Choice
          label={t('rsvp.declining')}
          chosen={attending === false}
          onPress={() => setAttending(false)}
        />
      </View>
      {attending && (
        <>
          <Stepper
            large
            label={t('rsvp.party')}
            hint={t('rsvp.partyHint', { count: allowance })}
            value={partyCount}
            max={MAX_ALLOWANCE + 1}
            onChange={setPartyCount}
          />
          <View className="gap-2">
            <Text variant="section">{t('common.optional', { label: t('rsvp.dietary') })}</Text>
            <Input
              filled
              label={t('rsvp.dietary')}
              placeholder={t('rsvp.dietaryExample')}
              value={dietary}
              onChangeText={setDietary}
              maxLength={MAX_DIETARY_LENGTH}
              className="py-4 text-[17px]"
            />
          </View>
        </>
      )}
      <View className="grow justify-end gap-3">
        {isProblem(reply.error, 'party_over_allowance') ? (
          attending &&
          partyCount > allowance && (
            <Notice
              tint="danger"
              message={t('rsvp.overAllowance', {
                count: allowance,
                couple: coupleName(invitation.partnerNames),
              })}
            />
          )
        ) : (
          <FailureNotice error={tried && attending === null ? 'answer_required' : reply.error} />
        )}
        <Button large label={t('rsvp.send')} busy={reply.isPending} onPress={send} />
        <Text tone="muted" className="text-center">
          {lastDay
            ? t('rsvp.changeUntil', { day: formatDay(lastDay, 'dayMonth') })
            : t('rsvp.changeAnyTime')}
        </Text>
      </View>
    </View>
  );
}
