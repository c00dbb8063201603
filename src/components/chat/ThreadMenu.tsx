import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useThread } from '@/hooks/chat/useConversation';
import { t } from '@/i18n';
import { markAnswered, toggleBlock, toggleMute } from '@/store/chat/threads';
import { attempt } from '@/store/feedback';
import { ReportSheet } from '../safety/ReportSheet';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import type { RowProps } from '../ui/Row';

export function ThreadMenu({ id }: { id: string }): ReactNode {
  const thread = useThread(id);
  const [sheet, setSheet] = useState<'menu' | 'report' | null>(null);
  if (!thread || thread.part === 'moderator') return null;

  const { muted, blocked, dress, other } = thread;
  const close = (): void => setSheet(null);
  const actions: RowProps[] = [
    {
      icon: muted ? Bell : BellOff,
      title: t(muted ? 'chat.menu.unmute' : 'chat.menu.mute'),
      caption: muted ? null : t('chat.menu.muteCaption'),
      onPress: () => attempt(toggleMute(thread)),
    },
  ];
  if (thread.part === 'assistant' && thread.waitingSince) {
    actions.push({
      icon: Check,
      title: t('staff.chats.settle'),
      caption: t('staff.chats.settleCaption'),
      onPress: () => attempt(markAnswered(id)),
    });
  }
  if (dress && other) {
    actions.push(
      {
        icon: Ban,
        title: t(blocked ? 'safety.block.undo' : 'safety.block.action', { name: other.name }),
        onPress: () => attempt(toggleBlock(thread)),
      },
      {
        icon: Flag,
        tint: 'danger',
        title: t('safety.report.title.thread'),
        onPress: () => setSheet('report'),
      },
    );
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('chat.menu.title')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <ActionSheet title={t('chat.menu.title')} actions={actions} onClose={close} />
      )}
      {sheet === 'report' && <ReportSheet kind="thread" targetId={id} onClose={close} />}
    </>
  );
}
