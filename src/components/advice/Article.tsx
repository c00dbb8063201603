import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted } from '@/domain/text';
import { usePosts } from '@/hooks/advice/usePosts';
import { t } from '@/i18n';
import { messageAssistant } from '@/store/chat/openThread';
import { formatDayOf } from '@/store/clock';
import type { Post } from '@/types/content';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Photo } from '../ui/Photo';
import { Row } from '../ui/Row';
import { Page, Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Markdown } from './Markdown';
import { FirstPosts } from './PostRow';

function KeepReading({ after }: { after: Post }): ReactNode {
  const others = usePosts().data?.filter(({ id }) => id !== after.id);
  const sameTopicFirst = others?.sort(
    (a, b) => Number(b.topic === after.topic) - Number(a.topic === after.topic),
  );
  return <FirstPosts title={t('advice.keepReading')} posts={sameTopicFirst} />;
}

export function Article({ post }: { post: Post }): ReactNode {
  return (
    <Screen title={t('advice.title')}>
      <Page className="gap-4">
        <Photo
          full
          bucket="catalogue"
          path={post.cover_url}
          fallback="bouquet"
          className="aspect-[3/2] w-full rounded-[20px] md:aspect-[2/1]"
        />
        <View className="gap-1.5 border-b border-line pb-4">
          <Text variant="label" tone="accent">
            {t(`advice.topics.${post.topic}`)}
          </Text>
          <Text variant="title" level={2}>
            {post.title}
          </Text>
          <Text variant="caption">
            {dotted(
              post.published_at && formatDayOf(post.published_at, 'shortWithYear'),
              t('advice.readingTime', { count: post.reading_minutes }),
            )}
          </Text>
        </View>
        <Markdown text={post.body} />
        <Card className="mt-2">
          <Row
            icon={MessageCircle}
            tint="accent"
            title={t('advice.ask.title')}
            caption={t('advice.ask.caption')}
            onPress={() => messageAssistant()}
          />
        </Card>
        <KeepReading after={post} />
      </Page>
    </Screen>
  );
}

export function PostGone(): ReactNode {
  return (
    <EmptyState picture="bouquet" title={t('advice.gone.title')} message={t('advice.gone.message')}>
      <Button label={t('advice.gone.action')} onPress={() => router.dismissTo('/advice')} />
    </EmptyState>
  );
}
