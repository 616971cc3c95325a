import Big from 'big.js';

import { normalizeName, type ProductIdentity } from './names';
import { convertQuantity, MAX_QUANTITY, type Measure } from './quantity';

export type StockFinder<Stock> = (product: ProductIdentity) => Stock | undefined;

export interface StockUpdate<Stock> {
  stockItem: Stock;
  /** In the stock item's unit, like `newQuantity`. */
  addedQuantity: string;
  newQuantity: string;
}

export interface StockPreview<Stock, Item> {
  /** One for each stock item, even if several purchase items add to it. */
  updates: StockUpdate<Stock>[];
  /** Purchase items that are in stock under a unit that does not convert, so they add nothing. */
  unitMismatches: { item: Item; stockItem: Stock }[];
}

/**
 * Indexes `stock` for constant-time look-ups. An equal barcode wins, then a name match without a
 * barcode, then any name match whose barcode does not contradict. Ties go to the smallest id, so
 * that the phone and the server choose the same item.
 */
export function createStockFinder<Stock extends ProductIdentity & { id: string }>(
  stock: readonly Stock[],
): StockFinder<Stock> {
  const byBarcode = new Map<string, Stock>();
  const byNameWithBarcode = new Map<string, Stock>();
  const byNameWithoutBarcode = new Map<string, Stock>();
  // A later entry replaces an earlier one, so the smallest id goes last.
  for (const stockItem of [...stock].sort((first, second) => (first.id < second.id ? 1 : -1))) {
    const byName = stockItem.barcode === null ? byNameWithoutBarcode : byNameWithBarcode;
    byName.set(normalizeName(stockItem.name), stockItem);
    if (stockItem.barcode !== null) byBarcode.set(stockItem.barcode, stockItem);
  }

  return ({ name, barcode }) => {
    const nameKey = normalizeName(name);
    if (barcode !== null) return byBarcode.get(barcode) ?? byNameWithoutBarcode.get(nameKey);
    return byNameWithoutBarcode.get(nameKey) ?? byNameWithBarcode.get(nameKey);
  };
}

/** Applies a signed `delta`, staying between 0 and the quantity limit. */
export function adjustStockQuantity(quantity: string, delta: string): string {
  const sum = new Big(quantity).plus(delta);
  if (sum.lt(0)) return '0';
  return sum.gt(MAX_QUANTITY) ? MAX_QUANTITY : sum.toFixed();
}

/** Computes what buying `items` does to `stock`. Items that are not in stock are not added. */
export function previewStockUpdates<
  Stock extends ProductIdentity & Measure & { id: string },
  Item extends ProductIdentity & Measure,
>(stock: readonly Stock[], items: readonly Item[]): StockPreview<Stock, Item> {
  const findStockItem = createStockFinder(stock);
  const newQuantities = new Map<Stock, string>();
  const unitMismatches: StockPreview<Stock, Item>['unitMismatches'] = [];

  for (const item of items) {
    const stockItem = findStockItem(item);
    if (stockItem === undefined) continue;
    const delta = convertQuantity(item, stockItem.unit);
    if (delta === null) {
      unitMismatches.push({ item, stockItem });
    } else {
      const quantity = newQuantities.get(stockItem) ?? stockItem.quantity;
      newQuantities.set(stockItem, adjustStockQuantity(quantity, delta));
    }
  }

  const updates = [...newQuantities].map(([stockItem, newQuantity]) => ({
    stockItem,
    addedQuantity: new Big(newQuantity).minus(stockItem.quantity).toFixed(),
    newQuantity,
  }));
  return { updates, unitMismatches };
}
