import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/apiClient';
import { listPendingPurchases } from '@/services/sync/pendingPurchases';
import type { ReplicaState } from '@/services/sync/types';
import type { Snapshot } from '@/types/api';

/** The prefix of every query whose result depends on the user's purchases. */
export const PURCHASES_QUERY_KEY = ['purchases'] as const;

function getPurchaseQueryKey(purchaseId: string) {
  return [...PURCHASES_QUERY_KEY, 'detail', purchaseId] as const;
}

export function getPurchaseQuery(getApi: () => ApiClient, purchaseId: string) {
  return queryOptions({
    queryKey: getPurchaseQueryKey(purchaseId),
    queryFn: () =>
      getApi().get('/api/v1/purchases/{purchase_id}', { path: { purchase_id: purchaseId } }),
  });
}

/** Caches the purchases that `snapshot` confirms, so that an open one never falls back to loading. */
export function cacheConfirmedPurchases(
  queryClient: QueryClient,
  snapshot: Snapshot,
  state: ReplicaState,
): void {
  const confirmedOperations = state.pendingOperations.filter(
    ({ operation: { sequence } }) =>
      sequence <= snapshot.lastAppliedSequence &&
      !snapshot.rejections.some((rejection) => rejection.sequence === sequence),
  );
  const purchases = listPendingPurchases(confirmedOperations);
  for (const purchase of purchases) {
    queryClient.setQueryData(getPurchaseQueryKey(purchase.id), purchase);
  }
  if (purchases.length > 0) void queryClient.invalidateQueries({ queryKey: PURCHASES_QUERY_KEY });
}
