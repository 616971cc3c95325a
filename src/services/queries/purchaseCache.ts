import type { QueryClient } from '@tanstack/react-query';

import { getPurchaseChanges } from '@/services/sync/pendingPurchases';
import type { ReplicaState } from '@/services/sync/types';
import type { Snapshot } from '@/types/api';

import { updateCachedHistories } from './historyQueries';
import { getPurchaseQueryKey, PURCHASES_QUERY_KEY } from './purchaseQueries';

/**
 * Brings the cached purchases in line with `snapshot`, which `state` does not include yet.
 * Confirmed changes are written at once, so that no screen loses them until its next read.
 */
export function updatePurchaseCache(
  queryClient: QueryClient,
  snapshot: Snapshot,
  state: ReplicaState,
): void {
  const isUnchanged =
    snapshot.purchasesRevision === state.purchasesRevision &&
    snapshot.user.proExpiresAt === state.proExpiresAt;
  if (isUnchanged) return;

  // A read that is in flight may predate the change.
  const filters = { queryKey: PURCHASES_QUERY_KEY };
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));

  const changes = getPurchaseChanges(
    state.pendingOperations.filter(
      ({ operation: { sequence } }) =>
        sequence <= snapshot.lastAppliedSequence &&
        !snapshot.rejections.some((rejection) => rejection.sequence === sequence),
    ),
  );
  updateCachedHistories(queryClient, changes);
  for (const purchase of changes.addedPurchases) {
    queryClient.setQueryData(getPurchaseQueryKey(purchase.id), purchase);
  }
  for (const purchaseId of changes.deletedIds) {
    queryClient.removeQueries({ queryKey: getPurchaseQueryKey(purchaseId) });
  }
}
