import type { ProductIdentity } from '@/domain/names';
import type { Measure } from '@/domain/quantity';
import { getRepeatedItems } from '@/domain/repeatedItems';
import type { Purchase } from '@/types/api';

import type { AddItemsResult, ListActions } from './listActions';
import type { ActionContext } from './userDataStore';

export interface RepeatResult extends Pick<AddItemsResult, 'refusalCode' | 'undo'> {
  addedItems: (ProductIdentity & Measure)[];
  refusedCount: number;
}

export interface PurchaseActions {
  /** Adds the items without their prices, and merges them into the same products still to buy. */
  repeatOnList(purchase: Purchase): RepeatResult;
  deletePurchase(
    purchase: Pick<Purchase, 'id' | 'items' | 'keptStockUpdates'>,
    options: { revertStock: boolean },
  ): void;
}

export function createPurchaseActions(context: ActionContext, list: ListActions): PurchaseActions {
  return {
    repeatOnList({ items }) {
      const repeatedItems = getRepeatedItems(items);
      const { refusedInputs, refusalCode, undo } = list.addItems(repeatedItems);
      const addedItems = repeatedItems.filter((item) => !refusedInputs.includes(item));
      return { addedItems, refusedCount: refusedInputs.length, refusalCode, undo };
    },

    deletePurchase({ id, items, keptStockUpdates }, { revertStock }) {
      context.enqueueEdit(
        { type: 'deletePurchase', purchaseId: id, revertStock },
        { stockUpdates: [...items.map((item) => item.stockUpdate), ...keptStockUpdates] },
      );
    },
  };
}
