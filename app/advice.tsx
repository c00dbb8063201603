import { useState, type ReactNode } from 'react';
import { PostRow } from '@/components/advice/PostRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedGrid } from '@/components/ui/PagedGrid';
import { Screen } from '@/components/ui/Screen';
import { Bone } from '@/components/ui/Skeleton';
import { Toolbar } from '@/components/ui/Toolbar';
import { POST_TOPICS, type PostTopic } from '@/domain/posts';
import { usePosts } from '@/hooks/advice/usePosts';
import { t } from '@/i18n';
import { messageAssistant } from '@/store/chat/openThread';

export default function AdviceRoute(): ReactNode {
  const [chosen, choose] = useState<PostTopic>();
  const posts = usePosts(chosen);
  return (
    <Screen title={t('advice.title')}>
      <Toolbar className="max-w-wide pt-2">
        <ChipRow>
          {[undefined, ...POST_TOPICS].map((topic) => (
            <Chip
              key={topic ?? 'all'}
              label={t(topic ? `advice.topics.${topic}` : 'common.all')}
              selected={topic === chosen}
              onPress={() => choose(topic)}
            />
          ))}
        </ChipRow>
      </Toolbar>
      <PagedGrid
        key={chosen}
        wideTiles
        query={posts}
        renderTile={(post) => (
          <Card className="grow">
            <PostRow post={post} />
          </Card>
        )}
        tileSkeleton={<Bone className="h-24 rounded-2xl" />}
        empty={
          <EmptyState
            picture="bouquet"
            title={t('advice.none.title')}
            message={t('advice.none.message')}
          >
            <Button label={t('advice.none.action')} onPress={() => messageAssistant()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
