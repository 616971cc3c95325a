import Big from 'big.js';

import { cleanName } from '@/domain/names';
import { convertQuantity, isSumOverLimit } from '@/domain/quantity';
import { adjustStockQuantity } from '@/domain/stock';
import type { ActionResult, ErrorCode } from '@/services/errors';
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
  /** Returns the code that `addItem` would refuse `input` with, and changes nothing. */
  getRefusalCode(input: StockItemInput): ErrorCode | null;
  /** Sends a signed `delta`, which adds up with other phones' changes. Stops at 0 and the limit. */
  adjustItem(itemId: string, delta: string): Undo;
  updateItem(itemId: string, changes: StockItemChanges): Undo;
  /** Returns a function that restores the item, unless the stock has filled up since. */
  deleteItem(itemId: string): () => ActionResult;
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
  const isFull = () => getItems().length >= MAX_STOCK_ITEMS;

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

  function mergeInto(item: StockItem, addition: StockItem): Undo {
    const barcode = item.barcode ?? addition.barcode;
    const delta = convertQuantity(addition, item.unit);
    if (delta === null) {
      return updateItem(item.id, { barcode, quantity: addition.quantity, unit: addition.unit });
    }
    const undos = [updateItem(item.id, { barcode }), adjustItem(item.id, delta)];
    return () => undos.forEach((undo) => undo());
  }

  function buildItem({ name, barcode = null, quantity = '1', unit = 'un' }: StockItemInput) {
    return { id: context.generateId(), name: cleanName(name), barcode, quantity, unit };
  }

  function planAddition(item: StockItem): ActionResult<{ mergeTarget?: StockItem }> {
    const sameProducts = findSameProducts(getItems(), item);
    // An item that ran out has no amount to lose, so it can take a new unit.
    const mergeTarget = sameProducts.find(
      ({ quantity, unit }) => convertQuantity(item, unit) !== null || new Big(quantity).eq(0),
    );
    if (mergeTarget !== undefined) {
      return isSumOverLimit(mergeTarget, item)
        ? { ok: false, code: 'quantity_too_high' }
        : { ok: true, mergeTarget };
    }
    // A second row would leave it unclear which one a purchase adds to.
    if (sameProducts.length > 0) return { ok: false, code: 'units_incompatible' };
    return isFull() ? { ok: false, code: 'stock_full' } : { ok: true };
  }

  return {
    getItems,
    adjustItem,
    updateItem,

    getRefusalCode(input) {
      const plan = planAddition(buildItem(input));
      return plan.ok ? null : plan.code;
    },

    addItem(input) {
      const item = buildItem(input);
      const plan = planAddition(item);
      if (!plan.ok) return plan;
      if (plan.mergeTarget !== undefined) {
        const undo = mergeInto(plan.mergeTarget, item);
        return { ok: true, itemId: plan.mergeTarget.id, isMerged: true, undo };
      }

      enqueueEdit({ type: 'addStockItem', item });
      const undo = () => enqueueEdit({ type: 'deleteStockItem', itemId: item.id });
      return { ok: true, itemId: item.id, isMerged: false, undo };
    },

    deleteItem(itemId) {
      const item = getData().stockItems[itemId];
      if (item === undefined) return () => ({ ok: true });
      enqueueEdit({ type: 'deleteStockItem', itemId });
      return () => {
        if (isFull()) return { ok: false, code: 'stock_full' };
        enqueueEdit({ type: 'restoreStockItem', itemId }, { restoredStockItem: item });
        return { ok: true };
      };
    },
  };
}
