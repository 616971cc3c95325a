import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ProductIdentity } from '@/domain/names';
import { findNameChanges, hasProvisionalName } from '@/domain/scannedItemName';
import { useRuntime } from '@/runtime/RuntimeProvider';

import { useIsOnline } from './useSyncStatus';

/** Returns `items` with each provisional name replaced by its product's, which it looks up. */
export function useProductNames<Item extends ProductIdentity>(items: Item[]): Item[] {
  const { store, lookUpProduct } = useRuntime().products;
  const isOnline = useIsOnline();
  const names = useStore(
    store,
    useShallow((products) => items.map((item) => findNameChanges(item, products)?.name)),
  );

  useEffect(() => {
    for (const { barcode } of items.filter(hasProvisionalName)) {
      if (barcode !== null) void lookUpProduct(barcode);
    }
  }, [items, isOnline, lookUpProduct]);

  return useMemo(
    () => items.map((item, index) => ({ ...item, name: names[index] ?? item.name })),
    [items, names],
  );
}
