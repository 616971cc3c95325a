import type { ProductsByBarcode } from '@/domain/product';
import { findNameChanges } from '@/domain/scannedItemName';
import type { ActionResult } from '@/services/errors';
import { planStockUpdates } from '@/services/sync/stockChanges';

import { selectListItems, selectListSummary } from './listSelectors';
import type { ActionContext } from './userDataStore';

export interface CheckoutActions {
  /** Buys what is in the cart. The purchase is pending until the server confirms it. */
  finishPurchase(storeId: string): ActionResult<{ purchaseId: string }>;
}

export function createCheckoutActions(
  context: ActionContext,
  getProducts: () => ProductsByBarcode,
): CheckoutActions {
  /** Another phone's scan can still have its provisional name, which the purchase would keep. */
  function nameCartItems(): void {
    for (const item of selectListItems(context.getData(), 'inCart')) {
      const changes = findNameChanges(item, getProducts());
      if (changes) context.enqueueEdit({ type: 'updateListItem', itemId: item.id, changes });
    }
  }

  return {
    finishPurchase(storeId) {
      const data = context.getData();
      const { cartCount, unpricedCount } = selectListSummary(data);
      if (cartCount === unpricedCount) return { ok: false, code: 'no_priced_item' };
      const store = data.stores[storeId];
      if (store === undefined) return { ok: false, code: 'store_not_found' };

      nameCartItems();
      const cartItems = selectListItems(context.getData(), 'inCart');
      const categories = cartItems.map(({ category }) => category);
      const items = cartItems.map(
        ({ id, name, barcode, quantity, unit, pricePaid, lineTotal }) => ({
          listItemId: id,
          name,
          barcode,
          quantity,
          unit,
          pricePaid,
          lineTotal,
        }),
      );
      const stockUpdates = planStockUpdates(data.stockItems, items);
      const purchaseId = context.generateId();
      context.enqueueEdit(
        { type: 'checkout', purchaseId, storeId, items },
        { store, stockUpdates, categories },
      );
      return { ok: true, purchaseId };
    },
  };
}
