import type { ReactNode } from 'react';
import { LoadFailure } from './LoadFailure';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  /** `Bone`s in the shape of what is coming. */
  skeleton?: ReactNode;
  level?: 1 | 2;
  children: (data: Data) => ReactNode;
}

/** A query's loading, offline and error states. Data already fetched stays up through all three. */
export function QueryView<Data>({ query, skeleton, level, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error || query.isPaused)
    return <LoadFailure level={level} error={query.error} onRetry={() => query.refetch()} />;
  return <Skeleton>{skeleton}</Skeleton>;
}
