import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/apiClient';

/** The prefix of every query whose result depends on the user's purchases. */
export const PURCHASES_QUERY_KEY = ['purchases'] as const;

export function getPurchaseQueryKey(purchaseId: string) {
  return [...PURCHASES_QUERY_KEY, 'detail', purchaseId] as const;
}

export function getPurchaseQuery(getApi: () => ApiClient, purchaseId: string) {
  return queryOptions({
    queryKey: getPurchaseQueryKey(purchaseId),
    queryFn: () =>
      getApi().get('/api/v1/purchases/{purchase_id}', { path: { purchase_id: purchaseId } }),
  });
}
