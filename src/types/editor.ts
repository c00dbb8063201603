import type { Tables } from './database';

/** What each list shows of a record beside its title. */
interface Facts {
  vendors: Pick<Tables<'vendors'>, 'category' | 'parish'>;
  deals: Pick<Tables<'deals'>, 'starts_at' | 'ends_at'> & {
    vendor: string;
    vendor_published: boolean;
  };
  real_weddings: Pick<Tables<'real_weddings'>, 'parish' | 'date'>;
  posts: Pick<Tables<'posts'>, 'topic' | 'reading_minutes'>;
  products: Pick<Tables<'products'>, 'price_jmd' | 'stock'>;
}

/** The tables that staff edit. */
export type EditorKind = keyof Facts;

export interface Entry<Kind extends EditorKind = EditorKind> {
  id: string;
  title: string;
  photo: string | null;
  published: boolean;
  created_at: string;
  facts: Facts[Kind];
  /** How many entries match, on every page. */
  total: number;
}

export interface EntryFilter {
  typed?: string;
  is_published?: boolean;
  ids?: string[];
}
