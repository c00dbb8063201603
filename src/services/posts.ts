import type { PostTopic } from '@/domain/posts';
import { supabase } from '@/lib/supabase';
import type { Post, PostSummary } from '@/types/content';
import { dataOf, linkedRow } from './dataOf';
import { latestFirst, type PageRequest } from './paging';

const SUMMARY = 'id, title, topic, cover_url, reading_minutes, published_at';

export function fetchPosts(
  page: PageRequest<PostSummary>,
  topic?: PostTopic,
): Promise<PostSummary[]> {
  let posts = supabase().from('posts').select(SUMMARY).eq('published', true);
  if (topic) posts = posts.eq('topic', topic);
  return dataOf(latestFirst(posts, 'published_at', page));
}

export function fetchPost(id: string): Promise<Post | null> {
  return linkedRow(supabase().from('posts').select().match({ id, published: true }).maybeSingle());
}
