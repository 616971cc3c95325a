import { useMemo } from 'react';

import type { ProductIdentity } from '@/domain/names';
import { useRuntime } from '@/runtime/RuntimeProvider';
import type { StockActions } from '@/stores/stockActions';
import { createStockItemSelector, selectStockItems } from '@/stores/stockSelectors';
import { type LoadStatus, selectLoadStatus } from '@/stores/userDataStore';
import type { StockItem } from '@/types/api';

import { useUserData } from './useUserData';

export function useStockStatus(): LoadStatus {
  return useUserData(selectLoadStatus);
}

/** Sorted by name. */
export function useStockItems(): StockItem[] {
  return useUserData(selectStockItems);
}

/** The stock item that buying `product` would add to. Re-renders only when that item changes. */
export function useStockFor({ name, barcode }: ProductIdentity): StockItem | undefined {
  return useUserData(useMemo(() => createStockItemSelector({ name, barcode }), [name, barcode]));
}

export function useStockActions(): StockActions {
  return useRuntime().stock;
}
