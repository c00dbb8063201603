import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Article, PostGone } from '@/components/advice/Article';
import { WithFetched } from '@/components/shell/WithFetched';
import { usePost } from '@/hooks/advice/usePosts';
import { t } from '@/i18n';

export default function PostRoute(): ReactNode {
  const query = usePost(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithFetched query={query} screenTitle={t('advice.title')} gone={<PostGone />}>
      {(post) => <Article post={post} />}
    </WithFetched>
  );
}
