import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PostTopic } from '@/domain/posts';
import { fetchPost, fetchPosts } from '@/services/posts';
import type { Post, PostSummary } from '@/types/content';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function usePosts(topic?: PostTopic): PagedQuery<PostSummary> {
  return usePagedQuery(['posts', 'topic', topic], (page) => fetchPosts(page, topic));
}

export function usePost(id: string): UseQueryResult<Post | null> {
  return useQuery({ queryKey: ['posts', 'one', id], queryFn: () => fetchPost(id) });
}
