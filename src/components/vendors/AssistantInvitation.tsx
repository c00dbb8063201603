import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { messageAssistant } from '@/store/chat/openThread';
import { Art } from '../ui/Art';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Tap } from '../ui/Tap';

export function AssistantInvitation(): ReactNode {
  return (
    <Tap onPress={() => messageAssistant()}>
      <Card>
        <Art scene="house" className="aspect-[2/1] w-full md:aspect-[3/1]" />
        <Row
          title={t('discover.assistant.title')}
          caption={t('discover.assistant.caption')}
          trailing={<Avatar icon={MessageCircle} tint="accent" />}
        />
      </Card>
    </Tap>
  );
}
