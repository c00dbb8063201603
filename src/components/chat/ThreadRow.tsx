import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import type { EndedThread, Thread, UnsentMessage } from '@/domain/chat';
import type { Day } from '@/domain/dates';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { useChat } from '@/store/chat/messages';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { CountBadge } from '../ui/IconButton';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { threadTitle, timeOrDay } from './labels';
import { DressThumbnail } from './ThreadSubject';

export function AssistantFace(): ReactNode {
  return <Avatar icon={MessageCircleHeart} tint="accent" size={44} />;
}

function Face({ thread }: { thread: Thread | EndedThread }): ReactNode {
  if ('endedAt' in thread) return <Avatar icon={MessageCircleOff} size={44} />;
  if (thread.dress) return <DressThumbnail dress={thread.dress} />;
  if (!thread.other) return <AssistantFace />;
  return (
    <Avatar name={thread.other.name} tint={thread.waitingSince ? 'warning' : 'neutral'} size={44} />
  );
}

function previewOf({ blocked, last }: Thread, unsent?: UnsentMessage): string {
  if (unsent) return t(unsent.refusal ? 'chat.message.refused' : 'chat.message.sending');
  if (blocked) return t('chat.list.blocked');
  const text = last?.text.replace(/\s+/g, ' ') || t('chat.list.vendorCard');
  return last?.mine ? t('chat.list.mine', { text }) : text;
}

interface Summary {
  title: string;
  preview: string;
  moment?: string;
  unread?: number;
  muted?: boolean;
}

function summarise(thread: Thread | EndedThread, unsent?: UnsentMessage): Summary {
  if ('endedAt' in thread)
    return { title: thread.dressTitle, preview: t('chat.ended.title'), moment: thread.endedAt };
  const isAnsweredByStaff = thread.part === 'assistant' && !thread.waitingSince;
  return {
    title: dotted(threadTitle(thread), thread.dress?.title),
    preview: previewOf(thread, unsent),
    moment: thread.waitingSince ?? thread.last?.sentAt,
    unread: isAnsweredByStaff ? 0 : thread.unread,
    muted: thread.muted,
  };
}

interface Props {
  thread: Thread | EndedThread;
  today: Day;
  selected?: boolean;
  onOpen: (id: string) => void;
}

export function ThreadRow({ thread, today, selected, onOpen }: Props): ReactNode {
  const unsent = useChat((chat) => chat.unsent.find(({ threadId }) => threadId === thread.id));
  const { title, preview, moment, unread = 0, muted } = summarise(thread, unsent);
  const when = moment && timeOrDay(moment, today);
  const label = dotted(title, preview, when, muted && t('chat.list.muted'));
  return (
    <Tap
      onPress={() => onOpen(thread.id)}
      aria-label={unread ? t('common.unread', { label, count: unread }) : label}
      aria-current={selected}
      className={twJoin(
        'm-1 flex-row items-center gap-3 rounded-xl px-2.5 py-2',
        selected && 'bg-accent-soft',
      )}
    >
      <Face thread={thread} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {when}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant={unread ? 'control' : 'caption'} numberOfLines={1} className="flex-1">
            {preview}
          </Text>
          {muted && <Icon glyph={BellOff} tone="muted" size={15} />}
          <CountBadge count={unread} />
        </View>
      </View>
    </Tap>
  );
}
