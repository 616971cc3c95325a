import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/services/storage/types';

const STORAGE_KEY = 'queries';
/** Changing it discards the stored results. Do so only when the screens cannot read their shapes. */
const FORMAT_VERSION = '1.0.0';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60_000;
const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The runtime refetches on reconnect and foreground, and screens offer Retry, so a failure
      // shows at once instead of pausing.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the stored query results and keeps them saved. Returns a function that stops saving. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<() => void> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY, throttleTime: 0 }),
    buster: FORMAT_VERSION,
  };
  // An unreadable cache is discarded, and its queries are fetched again.
  await Promise.allSettled([persistQueryClientRestore({ ...options, maxAge: MAX_CACHE_AGE_MS })]);
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      // The default drops a result as soon as one refresh of it fails, which is when it is needed.
      shouldDehydrateQuery: ({ state, meta }) =>
        meta?.isPersisted !== false &&
        state.data !== undefined &&
        Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS,
    },
  });
}

export function removePersistedQueries(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
