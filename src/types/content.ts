import type { VendorSummary } from './catalogue';
import type { Tables } from './database';

export type Deal = Pick<
  Tables<'deals'>,
  'id' | 'vendor_id' | 'title' | 'terms' | 'code' | 'ends_at' | 'exclusive'
> &
  Pick<VendorSummary, 'category' | 'parish' | 'photo_urls'> & { vendor_name: string };

export type RealWedding = Omit<Tables<'real_weddings'>, 'published' | 'created_at'>;
export type CreditedWedding = RealWedding & { vendors: VendorSummary[] };

export type Post = Tables<'posts'>;
export type PostSummary = Omit<Post, 'body' | 'published' | 'created_at'>;
