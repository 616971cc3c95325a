import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRuntime } from '@/runtime/RuntimeProvider';
import { classifyError, type ErrorCode } from '@/services/errors';
import { getPurchaseQuery } from '@/services/queries/purchaseQueries';
import type { PurchaseActions } from '@/stores/purchaseActions';
import type { Purchase } from '@/types/api';

import { useIsPurchaseLocked } from './useIsPro';
import { usePendingPurchaseChanges, useStoreResolver } from './usePendingChanges';
import { useProductNames } from './useProductNames';

export type { RepeatResult } from '@/stores/purchaseActions';

const NO_ITEMS: Purchase['items'] = [];

export type PurchaseState =
  | { status: 'loading' }
  | { status: 'error'; code: ErrorCode; retry(): void }
  | { status: 'ready'; purchase: Purchase; isPending: boolean };

/** A purchase that is deleted or outside the free window has the error code 'not_found'. */
export function usePurchase(purchaseId: string): PurchaseState {
  const { getApi } = useRuntime();
  const { addedPurchases, deletedIds } = usePendingPurchaseChanges();
  const isLocked = useIsPurchaseLocked();
  const resolveStore = useStoreResolver();

  const pendingPurchase = addedPurchases.find(({ id }) => id === purchaseId);
  const isPending = pendingPurchase !== undefined;
  const query = useQuery({ ...getPurchaseQuery(getApi, purchaseId), enabled: !isPending });
  const source = pendingPurchase ?? query.data;
  const items = useProductNames(source?.items ?? NO_ITEMS);
  const purchase = useMemo(
    () => source && { ...source, items, store: resolveStore(source.store) },
    [source, items, resolveStore],
  );

  const retry = () => void query.refetch();
  const code = isPending || query.error === null ? null : classifyError(query.error);
  const isGone = deletedIds.includes(purchaseId) || (purchase && isLocked(purchase));
  if (isGone) return { status: 'error', code: 'not_found', retry };
  // The cached copy outlives a failed refresh, but not the purchase itself.
  if (purchase && code !== 'not_found') return { status: 'ready', purchase, isPending };
  if (code === null || query.isFetching) return { status: 'loading' };
  return { status: 'error', code, retry };
}

export function usePurchaseActions(): PurchaseActions {
  return useRuntime().purchases;
}
