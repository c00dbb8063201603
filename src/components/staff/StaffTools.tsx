import { router, type Href } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Send from 'lucide-react-native/icons/send';
import { Fragment, type ReactNode } from 'react';
import { useThreadCounts } from '@/hooks/chat/useThreads';
import { t } from '@/i18n';
import type { staff } from '@/i18n/en/staff';
import { RowGroup } from '../ui/Card';
import type { Glyph } from '../ui/Icon';
import { Row } from '../ui/Row';
import { GroupLabel } from '../ui/Section';
import { Tag } from '../ui/Tag';

interface Tool {
  /** Its words, under `staff.tools`. */
  name: keyof typeof staff.tools;
  icon: Glyph;
  href: Href;
  /** How many things in it wait for staff. */
  useWaiting?: () => number;
}

function useWaitingChats(): number {
  return useThreadCounts().waiting;
}

const CHATS: Tool = {
  name: 'chats',
  icon: MessagesSquare,
  href: '/staff/chats',
  useWaiting: useWaitingChats,
};

const GROUPS: { name: keyof typeof staff.groups; tools: Tool[] }[] = [
  { name: 'couples', tools: [CHATS] },
  { name: 'service', tools: [{ name: 'deliveries', icon: Send, href: '/staff/deliveries' }] },
];

function ToolRow({ name, icon, href, useWaiting = () => 0 }: Tool): ReactNode {
  const count = useWaiting();
  return (
    <Row
      icon={icon}
      tint="accent"
      title={t(`staff.tools.${name}.title`)}
      caption={t(`staff.tools.${name}.caption`)}
      trailing={
        count > 0 ? <Tag tint="warning" label={t('staff.waiting', { count })} /> : undefined
      }
      onPress={() => router.push(href)}
    />
  );
}

export function ChatInboxRow(): ReactNode {
  return <ToolRow {...CHATS} />;
}

export function StaffTools(): ReactNode {
  return GROUPS.map(({ name, tools }) => (
    <Fragment key={name}>
      <GroupLabel label={t(`staff.groups.${name}`)} />
      <RowGroup>
        {tools.map((tool) => (
          <ToolRow key={tool.name} {...tool} />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
