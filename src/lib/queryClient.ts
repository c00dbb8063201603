import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { isProblem } from '@/domain/problem';
import type { UserDisk } from './userDisk';

const KEPT_FOR_MS = 14 * 86_400_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 60_000,
      retry: (failures, error) => failures < 1 && isProblem(error, 'unreachable', 'server'),
    },
    // What needs a connection refuses without one, rather than happening later unasked.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into the options of a small query that should still show after a restart offline. */
export const keptOffline = { meta: { keptOffline: true }, gcTime: KEPT_FOR_MS };

/** For a change that can show on many screens. Signed links stay, or each photo would reload. */
export function refreshEverything(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'photo' });
}

/** Gives the function that stops it. */
export function keepQueriesOn(disk: UserDisk): () => void {
  const [stop, restored] = persistQueryClient({
    queryClient,
    maxAge: KEPT_FOR_MS,
    persister: createAsyncStoragePersister({ key: 'queries', storage: disk }),
    hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_FOR_MS } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keptOffline === true && state.data !== undefined,
    },
  });
  // An unreadable cache is dropped, and its queries are fetched again.
  restored.catch(() => undefined);
  return stop;
}
