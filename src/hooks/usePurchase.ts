import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRuntime } from '@/runtime/RuntimeProvider';
import { classifyError, type ErrorCode } from '@/services/errors';
import { getPurchaseQuery } from '@/services/queries/purchaseQueries';
import { listPendingPurchases } from '@/services/sync/pendingPurchases';
import type { Purchase } from '@/types/api';

import { useUserData } from './useUserData';

export type PurchaseState =
  | { status: 'loading' }
  | { status: 'error'; code: ErrorCode; retry(): void }
  | { status: 'ready'; purchase: Purchase; isPending: boolean };

/** Purchases that were finished on this phone and that the server has not confirmed yet. */
export function usePendingPurchases(): Purchase[] {
  const operations = useUserData((state) => state.pendingOperations);
  return useMemo(() => listPendingPurchases(operations), [operations]);
}

export function usePurchase(purchaseId: string): PurchaseState {
  const { getApi } = useRuntime();
  const pendingPurchase = usePendingPurchases().find(({ id }) => id === purchaseId);
  const { data, error, isFetching, refetch } = useQuery({
    ...getPurchaseQuery(getApi, purchaseId),
    enabled: pendingPurchase === undefined,
  });

  if (pendingPurchase) return { status: 'ready', purchase: pendingPurchase, isPending: true };
  const code = error && classifyError(error);
  // The cached copy outlives a failed refresh, but not the purchase itself.
  if (data && code !== 'not_found') return { status: 'ready', purchase: data, isPending: false };
  if (code === null || isFetching) return { status: 'loading' };
  return { status: 'error', code, retry: () => void refetch() };
}
