import { useMemo } from 'react';

import type { ProductIdentity } from '@/domain/names';
import { useRuntime } from '@/runtime/RuntimeProvider';
import { planStockUpdates } from '@/services/sync/stockChanges';
import type { StockActions } from '@/stores/stockActions';
import { createStockItemSelector, selectStockItems } from '@/stores/stockSelectors';
import { type LoadStatus, selectLoadStatus } from '@/stores/userDataStore';
import type { ListItem, StockItem } from '@/types/api';

import { useCartItems } from './useList';
import { useUserData } from './useUserData';

export interface StockPreviewEntry {
  item: ListItem;
  stockItem: StockItem;
  /** In the stock item's unit, or null when the units do not convert. */
  addedQuantity: string | null;
}

export function useStockStatus(): LoadStatus {
  return useUserData(selectLoadStatus);
}

/** Sorted by name. */
export function useStockItems(): StockItem[] {
  return useUserData(selectStockItems);
}

export function useStockItem(itemId: string): StockItem | undefined {
  return useUserData((state) => state.stockItems[itemId]);
}

/** The stock item that buying `product` would add to. Re-renders only when that item changes. */
export function useStockFor({ name, barcode }: ProductIdentity): StockItem | undefined {
  return useUserData(useMemo(() => createStockItemSelector({ name, barcode }), [name, barcode]));
}

/** The cart items that are in stock, with what checkout would add. */
export function useStockPreview(): StockPreviewEntry[] {
  const cartItems = useCartItems();
  const stockItems = useUserData((state) => state.stockItems);

  return useMemo(() => {
    const updates = planStockUpdates(stockItems, cartItems);
    return cartItems.flatMap((item, index) => {
      const update = updates[index];
      const stockItem = update && stockItems[update.stockItemId];
      return stockItem ? [{ item, stockItem, addedQuantity: update.addedQuantity }] : [];
    });
  }, [cartItems, stockItems]);
}

export function useStockActions(): StockActions {
  return useRuntime().stock;
}
