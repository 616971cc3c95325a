import { getRepeatedItems } from '@/domain/repeatedItems';
import type { Purchase } from '@/types/api';

import type { AddItemsResult, ListActions } from './listActions';
import type { ActionContext } from './userDataStore';

export interface PurchaseActions {
  /** Adds the items without their prices, and merges them into the same products still to buy. */
  repeatOnList(purchase: Purchase): AddItemsResult;
  deletePurchase(purchase: Purchase, options: { revertStock: boolean }): void;
}

export function createPurchaseActions(context: ActionContext, list: ListActions): PurchaseActions {
  return {
    repeatOnList: ({ items }) => list.addItems(getRepeatedItems(items)),
    deletePurchase({ id, items, keptStockUpdates }, { revertStock }) {
      context.enqueueEdit(
        { type: 'deletePurchase', purchaseId: id, revertStock },
        { stockUpdates: [...items.map((item) => item.stockUpdate), ...keptStockUpdates] },
      );
    },
  };
}
