import type { PostTopic } from '@/domain/posts';
import { supabase } from '@/lib/supabase';
import type { PageRequest } from '@/types/catalogue';
import type { Post, PostSummary } from '@/types/content';
import { dataOf } from './api';
import { linkedRow } from './rows';

const SUMMARY = 'id, title, topic, cover_url, reading_minutes, published_at';

/** Newest first. */
export function fetchPosts(
  { after, size }: PageRequest<PostSummary>,
  topic?: PostTopic,
): Promise<PostSummary[]> {
  let posts = supabase().from('posts').select(SUMMARY).eq('published', true);
  if (topic) posts = posts.eq('topic', topic);
  if (after)
    posts = posts
      .lte('published_at', after.published_at)
      .or(`published_at.lt.${after.published_at},id.gt.${after.id}`);
  return dataOf(posts.order('published_at', { ascending: false }).order('id').limit(size));
}

export function fetchPost(id: string): Promise<Post | null> {
  return linkedRow(supabase().from('posts').select().match({ id, published: true }).maybeSingle());
}
