import Big from 'big.js';

import { cleanName } from '@/domain/names';
import { convertQuantity } from '@/domain/quantity';
import { adjustStockQuantity } from '@/domain/stock';
import type { ActionResult } from '@/services/errors';
import type { StockItem, StockItemChanges } from '@/types/api';

import { findSameProducts } from './findSameProducts';
import { getInverseChanges } from './listItemChanges';
import { selectStockItems } from './stockSelectors';
import type { ActionContext } from './userDataStore';

export const MAX_STOCK_ITEMS = 2_000;

type Undo = () => void;

export type StockItemInput = Pick<StockItem, 'name'> & Partial<Omit<StockItem, 'id'>>;
export type AddStockItemResult = ActionResult<{ itemId: string; isMerged: boolean; undo: Undo }>;

export interface StockActions {
  getItems(): StockItem[];
  /** Adds to the same product if it is in stock. */
  addItem(input: StockItemInput): AddStockItemResult;
  /** Sends a signed `delta`, which adds up with other phones' changes. Stops at 0 and the limit. */
  adjustItem(itemId: string, delta: string): Undo;
  updateItem(itemId: string, changes: StockItemChanges): Undo;
  deleteItem(itemId: string): Undo;
}

function getEffectiveChanges(item: StockItem, changes: StockItemChanges): StockItemChanges {
  const { name, barcode, quantity, unit } = { ...item, ...changes };
  return {
    ...(name !== item.name && { name }),
    ...(barcode !== item.barcode && { barcode }),
    ...((unit !== item.unit || !new Big(quantity).eq(item.quantity)) && { quantity, unit }),
  };
}

export function createStockActions(context: ActionContext): StockActions {
  const { getData, enqueueEdit } = context;
  const getItems = () => selectStockItems(getData());

  function adjustItem(itemId: string, requestedDelta: string): Undo {
    const item = getData().stockItems[itemId];
    if (item === undefined) return () => {};
    const delta = new Big(adjustStockQuantity(item.quantity, requestedDelta)).minus(item.quantity);
    const sendDelta = (amount: Big) => {
      if (amount.eq(0) || !(itemId in getData().stockItems)) return;
      enqueueEdit({ type: 'adjustStockItem', itemId, delta: amount.toFixed(), unit: item.unit });
    };
    sendDelta(delta);
    return () => sendDelta(delta.neg());
  }

  function updateItem(itemId: string, requestedChanges: StockItemChanges): Undo {
    const item = getData().stockItems[itemId];
    const changes = item === undefined ? {} : getEffectiveChanges(item, requestedChanges);
    if (Object.keys(changes).length > 0) enqueueEdit({ type: 'updateStockItem', itemId, changes });
    return () => item && updateItem(itemId, getInverseChanges(item, changes));
  }

  /** Returns null when the units do not convert. */
  function mergeInto(item: StockItem, addition: StockItem): Undo | null {
    const barcode = item.barcode ?? addition.barcode;
    const delta = convertQuantity(addition, item.unit);
    if (delta === null) {
      // An item that ran out has no amount to lose, so it takes the new unit.
      const { quantity, unit } = addition;
      return new Big(item.quantity).eq(0) ? updateItem(item.id, { barcode, quantity, unit }) : null;
    }
    const undos = [updateItem(item.id, { barcode }), adjustItem(item.id, delta)];
    return () => undos.forEach((undo) => undo());
  }

  return {
    getItems,
    adjustItem,
    updateItem,

    addItem({ name, barcode = null, quantity = '1', unit = 'un' }) {
      const item = { id: context.generateId(), name: cleanName(name), barcode, quantity, unit };
      const sameProducts = findSameProducts(getItems(), item);
      for (const candidate of sameProducts) {
        const undo = mergeInto(candidate, item);
        if (undo !== null) return { ok: true, itemId: candidate.id, isMerged: true, undo };
      }
      // A second row would leave it unclear which one a purchase adds to.
      if (sameProducts.length > 0) return { ok: false, code: 'units_incompatible' };
      if (getItems().length >= MAX_STOCK_ITEMS) return { ok: false, code: 'stock_full' };

      enqueueEdit({ type: 'addStockItem', item });
      const undo = () => enqueueEdit({ type: 'deleteStockItem', itemId: item.id });
      return { ok: true, itemId: item.id, isMerged: false, undo };
    },

    deleteItem(itemId) {
      const item = getData().stockItems[itemId];
      if (item === undefined) return () => {};
      enqueueEdit({ type: 'deleteStockItem', itemId });
      return () => enqueueEdit({ type: 'restoreStockItem', itemId }, { restoredStockItem: item });
    },
  };
}
