import { setStringAsync } from 'expo-clipboard';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import type { Line, UnsentMessage } from '@/domain/chat';
import type { Day } from '@/domain/dates';
import { dotted } from '@/domain/text';
import { describeError, t } from '@/i18n';
import { discardRefused, resendRefused } from '@/store/chat/messages';
import { formatTimeOf, useClock } from '@/store/clock';
import { attempt, toast } from '@/store/feedback';
import { TextButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';
import { VendorChatCard } from '../vendors/VendorChatCard';
import { dayName } from './labels';

const LOOKS = {
  theirs: { box: 'rounded-bl-md border-line bg-surface', tone: 'ink' },
  mine: { box: 'rounded-br-md border-accent bg-accent', tone: 'on-accent' },
  refused: { box: 'rounded-br-md border-danger bg-danger-soft', tone: 'ink' },
} as const;

function Refusal({ message }: { message: UnsentMessage }): ReactNode {
  const copy = (): void =>
    attempt(setStringAsync(message.text).then(() => toast(t('chat.message.copied'))));
  return (
    <View className="items-end">
      <LiveText variant="caption" tone="danger" role="alert" className="text-right">
        {t('chat.message.notSent', { reason: describeError(message.refusal) })}
      </LiveText>
      <View className="flex-row flex-wrap justify-end gap-x-3">
        <TextButton
          label={t('common.tryAgain')}
          onPress={() => attempt(resendRefused(message.id))}
        />
        {!!message.text && (
          <TextButton label={t('chat.message.copy')} onPress={copy} className="items-center" />
        )}
        <TextButton
          label={t('common.delete')}
          onPress={() => attempt(discardRefused(message.id))}
        />
      </View>
    </View>
  );
}

function Status({ message }: Pick<Line, 'message'>): ReactNode {
  // A new time zone redraws it.
  useClock();
  if ('number' in message)
    return (
      <Text variant="caption">{dotted(message.senderName, formatTimeOf(message.sentAt))}</Text>
    );
  if (message.refusal) return <Refusal message={message} />;
  return (
    <View className="flex-row items-center gap-1">
      <Icon glyph={Clock} tone="muted" size={13} />
      <Text variant="caption">{t('chat.message.sending')}</Text>
    </View>
  );
}

function lookOf(message: Line['message']): keyof typeof LOOKS {
  if ('number' in message) return message.mine ? 'mine' : 'theirs';
  return message.refusal ? 'refused' : 'mine';
}

export const Bubble = memo(function Bubble({
  message,
  day,
  endsRun,
  today,
}: Line & { today: Day }): ReactNode {
  const { text, vendorId } = message;
  const look = lookOf(message);
  return (
    <View className={twJoin('px-4', endsRun ? 'pb-3' : 'pb-1')}>
      {day !== null && (
        <Text variant="label" level={2} className="py-3 text-center">
          {dayName(day, today)}
        </Text>
      )}
      <View
        className={twJoin(
          'w-[82%] gap-1',
          look === 'theirs' ? 'items-start' : 'items-end self-end',
        )}
      >
        {!!text && (
          <View className={twJoin('max-w-full rounded-[18px] border px-3.5 py-2', LOOKS[look].box)}>
            <Text selectable tone={LOOKS[look].tone}>
              {text}
            </Text>
          </View>
        )}
        {(!!vendorId || !text) && <VendorChatCard vendorId={vendorId} />}
        {endsRun && <Status message={message} />}
      </View>
    </View>
  );
});
