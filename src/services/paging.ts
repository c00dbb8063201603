/** The next page of a list, by position or by the item that it follows. */
export interface PageRequest<Item> {
  size: number;
  offset: number;
  after?: Item;
}

interface Pageable<Query> {
  lte(column: string, value: unknown): Query;
  or(filters: string): Query;
  order(column: string, options?: { ascending: boolean }): Query;
  limit(count: number): Query;
}

/** Latest first by `column`. Paging by the last row seen skips nothing when rows go meanwhile. */
export function latestFirst<Column extends string, Query extends Pageable<Query>>(
  query: Query,
  column: Column,
  { after, size }: PageRequest<{ id: string } & Record<NoInfer<Column>, string | null>>,
): Query {
  const unseen = after
    ? query.lte(column, after[column]).or(`${column}.lt.${after[column]},id.gt.${after.id}`)
    : query;
  return unseen.order(column, { ascending: false }).order('id').limit(size);
}
