import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePosts } from '@/hooks/advice/usePosts';
import { useRealWeddings } from '@/hooks/realWeddings/useRealWeddings';
import { useProfile } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { useDevice } from '@/store/device';
import { FirstPosts } from '../advice/PostRow';
import { FeaturedDeals } from '../deals/FeaturedDeals';
import { LatestWedding } from '../realWeddings/LatestWedding';
import { FirstPull } from '../shell/FirstPull';
import { ChatInboxRow } from '../staff/StaffTools';
import { Art } from '../ui/Art';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Page } from '../ui/Screen';
import { Text } from '../ui/Text';
import { AssistantInvitation } from '../vendors/AssistantInvitation';

const NEXT_STEPS = { visitor: '/sign-in', couple: '/first-run', staff: '/staff' } as const;

function Greeting({ reader }: { reader: keyof typeof NEXT_STEPS }): ReactNode {
  return (
    <View className="gap-1.5 overflow-hidden rounded-[20px] bg-tile p-[18px]">
      <Art scene="posy" className="absolute -bottom-[92px] -right-[76px] h-[200px] w-[200px]" />
      <Text variant="heading" tone="gold" level={2}>
        {t(`home.greeting.${reader}.title`)}
      </Text>
      <Text tone="on-tile" className="pr-8">
        {t(`home.greeting.${reader}.message`)}
      </Text>
      <Button
        label={t(`home.greeting.${reader}.action`)}
        onPress={() => router.push(NEXT_STEPS[reader])}
        className="mt-3 self-start"
      />
    </View>
  );
}

/** For a visitor, for someone who skipped the first-run form, and for staff. */
export function HomeWithoutWedding(): ReactNode {
  const signedIn = useDevice((device) => device.identity !== null);
  const profile = useProfile();
  if (signedIn && !profile) return <FirstPull />;

  const reader = profile?.role ?? 'visitor';
  return (
    <Page>
      <Greeting reader={reader} />
      <RowGroup>
        {reader === 'staff' && <ChatInboxRow />}
        <Row
          icon={Store}
          tint="accent"
          title={t('home.vendors.title')}
          caption={t('home.vendors.caption')}
          onPress={() => router.navigate('/vendors')}
        />
      </RowGroup>
      <Ideas />
      {reader !== 'staff' && <AssistantInvitation />}
    </Page>
  );
}

function Ideas(): ReactNode {
  const { data: weddings } = useRealWeddings();
  const { data: posts } = usePosts();
  return (
    <>
      <LatestWedding weddings={weddings} />
      <FeaturedDeals />
      <FirstPosts title={t('advice.title')} posts={posts} />
    </>
  );
}
