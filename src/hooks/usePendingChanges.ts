import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getPurchaseChanges, type PurchaseChanges } from '@/services/sync/pendingPurchases';
import type { PendingOperation } from '@/services/sync/types';
import type { Operation, Store } from '@/types/api';

import { useUserData } from './useUserData';

/** Re-renders only for operations of `types`, so a tick on the List costs History nothing. */
function usePendingOperations(...types: Operation['type'][]): PendingOperation[] {
  return useUserData(
    useShallow((state) =>
      state.pendingOperations.filter(({ operation }) => types.includes(operation.type)),
    ),
  );
}

export function usePendingPurchaseChanges(): PurchaseChanges {
  const operations = usePendingOperations('checkout', 'deletePurchase');
  return useMemo(() => getPurchaseChanges(operations), [operations]);
}

/** Returns a function that updates a cached purchase's store with later renames and merges. */
export function useStoreResolver(): (store: Store) => Store {
  const stores = useUserData((state) => state.stores);
  const merges = usePendingOperations('mergeStores');

  return useCallback(
    (store) => {
      let storeId = store.id;
      for (const { operation } of merges) {
        if (operation.type === 'mergeStores' && operation.sourceStoreId === storeId) {
          storeId = operation.targetStoreId;
        }
      }
      return stores[storeId] ?? store;
    },
    [merges, stores],
  );
}
