import type { ReactNode } from 'react';
import { Highlights } from '@/components/discover/Highlights';
import { Shortcuts } from '@/components/discover/Shortcuts';
import { TabScreen } from '@/components/shell/TabScreen';
import { CartButton } from '@/components/shop/CartButton';
import { Page } from '@/components/ui/Screen';
import { AssistantInvitation } from '@/components/vendors/AssistantInvitation';
import { t } from '@/i18n';

const TOPICS = ['real_weddings', 'dresses', 'posts'];

export default function DiscoverRoute(): ReactNode {
  return (
    <TabScreen topics={TOPICS} title={t('discover.title')} right={<CartButton />}>
      <Page>
        <Shortcuts />
        <Highlights />
        <AssistantInvitation />
      </Page>
    </TabScreen>
  );
}
