import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/apiClient';

/** The prefix of every query whose result depends on the user's purchases. */
export const PURCHASES_QUERY_KEY = ['purchases'] as const;

const DETAIL_QUERY_KEY = [...PURCHASES_QUERY_KEY, 'detail'] as const;

export function getPurchaseQueryKey(purchaseId: string) {
  return [...DETAIL_QUERY_KEY, purchaseId] as const;
}

export function getPurchaseQuery(getApi: () => ApiClient, purchaseId: string) {
  return queryOptions({
    queryKey: getPurchaseQueryKey(purchaseId),
    queryFn: () =>
      getApi().get('/api/v1/purchases/{purchase_id}', { path: { purchase_id: purchaseId } }),
  });
}

/** Resolves once the open purchases have been read again, or that has failed. */
export function refreshPurchaseDetails(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: DETAIL_QUERY_KEY });
}
