import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import Send from 'lucide-react-native/icons/send';
import Shirt from 'lucide-react-native/icons/shirt';
import Tag from 'lucide-react-native/icons/tag';
import type { Kind } from '@/notifications/kinds';
import type { Glyph } from '../ui/Icon';

export const KIND_ICONS: Record<Kind, Glyph> = {
  chat: MessageCircle,
  rsvp: MailCheck,
  dress: Shirt,
  task: AlarmClock,
  order: Package,
  listing: Tag,
  sale: Package,
  moderation: Tag,
  test: Send,
};
