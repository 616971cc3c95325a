import { type InfiniteData, infiniteQueryOptions, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/apiClient';
import type { HistoryFilters } from '@/services/history/filters';
import { applyPurchaseChanges } from '@/services/history/historyPages';
import type { PurchaseChanges } from '@/services/sync/pendingPurchases';
import type { HistoryPage } from '@/types/api';

import { PURCHASES_QUERY_KEY } from './purchaseQueries';

const HISTORY_QUERY_KEY = [...PURCHASES_QUERY_KEY, 'history'] as const;

export function getHistoryQuery(
  getApi: () => ApiClient,
  filters: HistoryFilters,
  timeZone: string,
) {
  const storeIds = filters.storeIds?.join(',') || undefined;
  return infiniteQueryOptions({
    queryKey: [...HISTORY_QUERY_KEY, timeZone, { ...filters, storeIds: storeIds?.split(',') }],
    queryFn: ({ pageParam }) =>
      getApi().get('/api/v1/purchases', {
        query: { ...filters, storeIds, timeZone, cursor: pageParam ?? undefined },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}

/** Writes confirmed changes into every cached History, so that they show even if the signal is lost. */
export function updateCachedHistories(queryClient: QueryClient, changes: PurchaseChanges): void {
  const cachedHistories = queryClient.getQueriesData<InfiniteData<HistoryPage>>({
    queryKey: HISTORY_QUERY_KEY,
  });
  for (const [queryKey, data] of cachedHistories) {
    if (data === undefined) continue;
    const pages = applyPurchaseChanges(data.pages, changes, queryKey.at(-1) as HistoryFilters);
    queryClient.setQueryData(queryKey, { ...data, pages });
  }
}
