import type { ReactNode } from 'react';
import { DressShelf } from '@/components/dresses/DressShelf';
import { TabScreen } from '@/components/shell/TabScreen';
import { Page } from '@/components/ui/Screen';
import { AssistantInvitation } from '@/components/vendors/AssistantInvitation';
import { t } from '@/i18n';

export default function DiscoverRoute(): ReactNode {
  return (
    <TabScreen title={t('discover.title')}>
      <Page>
        <AssistantInvitation />
        <DressShelf />
      </Page>
    </TabScreen>
  );
}
