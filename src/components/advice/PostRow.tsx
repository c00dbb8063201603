import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import type { PostSummary } from '@/types/content';
import { RowGroup } from '../ui/Card';
import { Photo } from '../ui/Photo';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function PostRow({ post }: { post: PostSummary }): ReactNode {
  return (
    <Row
      leading={
        <Photo
          bucket="catalogue"
          path={post.cover_url}
          fallback="bouquet"
          className="h-[72px] w-[72px] rounded-xl"
        />
      }
      title={post.title}
      caption={dotted(
        t(`advice.topics.${post.topic}`),
        t('advice.minutes', { count: post.reading_minutes }),
      )}
      trailing={null}
      onPress={() => router.push(`/post/${post.id}`)}
      className="grow p-3"
    />
  );
}

export function FirstPosts({
  title,
  posts,
}: {
  title: string;
  posts: PostSummary[] | undefined;
}): ReactNode {
  if (!posts?.length) return null;
  return (
    <Section title={title} onSeeAll={() => router.push('/advice')}>
      <RowGroup>
        {posts.slice(0, 3).map((post) => (
          <PostRow key={post.id} post={post} />
        ))}
      </RowGroup>
    </Section>
  );
}
