import { router, type Href } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Send from 'lucide-react-native/icons/send';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Store from 'lucide-react-native/icons/store';
import PriceTag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useThreadCounts } from '@/hooks/chat/useThreads';
import { useToReviewCount } from '@/hooks/dresses/useListings';
import { useToShipCount } from '@/hooks/orders/useOrders';
import { useOpenReportCount } from '@/hooks/reports/useReports';
import { t } from '@/i18n';
import type { staff } from '@/i18n/en/staff';
import type { EditorKind } from '@/types/editor';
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

function editor(kind: EditorKind, icon: Glyph): Tool {
  return { name: kind, icon, href: `/staff/catalogue/${kind}` };
}

const GROUPS: { name: keyof typeof staff.groups; tools: Tool[] }[] = [
  {
    name: 'waiting',
    tools: [
      CHATS,
      { name: 'orders', icon: Package, href: '/staff/orders', useWaiting: useToShipCount },
      { name: 'moderation', icon: Shirt, href: '/staff/moderation', useWaiting: useToReviewCount },
      { name: 'reports', icon: Flag, href: '/staff/reports', useWaiting: useOpenReportCount },
    ],
  },
  {
    name: 'catalogue',
    tools: [
      editor('vendors', Store),
      editor('deals', PriceTag),
      editor('real_weddings', Camera),
      editor('posts', BookOpen),
      editor('products', ShoppingBag),
    ],
  },
  {
    name: 'service',
    tools: [
      { name: 'vendorImport', icon: FileUp, href: '/staff/vendor-import' },
      { name: 'shopSettings', icon: SlidersHorizontal, href: '/staff/shop-settings' },
      { name: 'deliveries', icon: Send, href: '/staff/deliveries' },
    ],
  },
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
  return (
    <View className="gap-3 lg:flex-row">
      {GROUPS.map(({ name, tools }) => (
        <View key={name} className="gap-3 lg:flex-1">
          <GroupLabel label={t(`staff.groups.${name}`)} />
          <RowGroup>
            {tools.map((tool) => (
              <ToolRow key={tool.name} {...tool} />
            ))}
          </RowGroup>
        </View>
      ))}
    </View>
  );
}
