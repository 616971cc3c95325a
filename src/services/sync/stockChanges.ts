import Big from 'big.js';

import type { ProductIdentity } from '@/domain/names';
import { convertQuantity, type Measure } from '@/domain/quantity';
import { adjustStockQuantity, createStockFinder } from '@/domain/stock';
import type { StockItem, StockUpdate } from '@/types/api';

import { type ItemRecord, updateItem } from './itemRecords';

type Stock = ItemRecord<StockItem>;

/** Adds a signed amount. One whose unit does not convert changes nothing. */
export function adjustStock(stock: Stock, itemId: string, delta: Measure): Stock {
  const item = stock[itemId];
  const convertedDelta = item && convertQuantity(delta, item.unit);
  if (!item || !convertedDelta) return stock;
  return updateItem(stock, itemId, {
    quantity: adjustStockQuantity(item.quantity, convertedDelta),
  });
}

/** Returns what each bought item adds to stock, or null for one that is not in stock. */
export function planStockUpdates(
  stock: Stock,
  items: readonly (ProductIdentity & Measure)[],
): (StockUpdate | null)[] {
  const findStockItem = createStockFinder(Object.values(stock));
  return items.map((item) => {
    const stockItem = findStockItem(item);
    if (stockItem === undefined) return null;
    const { id, unit } = stockItem;
    return { stockItemId: id, addedQuantity: convertQuantity(item, unit), unit };
  });
}

/** Adds a purchase's updates to stock, or takes them back when `sign` is -1. */
export function applyStockUpdates(
  stock: Stock,
  updates: readonly (StockUpdate | null)[],
  sign: 1 | -1,
): Stock {
  return updates.reduce((result, update) => {
    if (!update?.addedQuantity) return result;
    const quantity = new Big(update.addedQuantity).times(sign).toFixed();
    return adjustStock(result, update.stockItemId, { quantity, unit: update.unit });
  }, stock);
}
