import Big from 'big.js';
import type { StoreApi } from 'zustand/vanilla';

import { isSameProduct, type ProductIdentity } from '@/domain/names';
import type { Product } from '@/domain/product';
import type { Measure } from '@/domain/quantity';
import { getProductItemName, hasProvisionalName } from '@/domain/scannedItemName';
import type { ActionResult, ErrorCode } from '@/services/errors';

import type { RecentItemsStore } from './recentItemsStore';

export type ScannedItem = ProductIdentity & Measure & { id: string; inCart?: boolean };

interface NameChanges {
  name: string;
  categoryTags?: string[];
}

/** The list or the stock. */
export interface ScanCollection {
  getItems(): ScannedItem[];
  addItem(
    input: ProductIdentity & NameChanges,
  ): ActionResult<{ itemId: string; isMerged: boolean; undo(): void }>;
  getRefusalCode(input: ProductIdentity): ErrorCode | null;
  updateItem(itemId: string, changes: NameChanges | { quantity: string }): unknown;
  deleteItem(itemId: string): unknown;
}

/** Renames `item`, or merges it into the typed row that already has that name. */
export function nameScannedItem(
  collection: ScanCollection,
  item: ScannedItem,
  changes: NameChanges,
): void {
  const namedItem = { ...item, ...changes };
  // A stock item that ran out can take a new unit.
  const canSum = (row: ScannedItem) => row.unit === item.unit || new Big(row.quantity).eq(0);
  const hasTypedRow = collection
    .getItems()
    .some(
      (row) => row.barcode === null && !row.inCart && isSameProduct(row, namedItem) && canSum(row),
    );
  // With its barcode, the item would be checked against its own row instead of the typed one.
  if (hasTypedRow && collection.getRefusalCode({ ...namedItem, barcode: null }) === null) {
    collection.deleteItem(item.id);
    collection.addItem(namedItem);
  } else {
    collection.updateItem(item.id, changes);
  }
}

/** Takes one scan off `item`, into which the scan's own row was merged. */
export function undoMergedScan(collection: ScanCollection, item: ScannedItem): void {
  collection.updateItem(item.id, { quantity: new Big(item.quantity).minus(1).toFixed() });
}

interface NamingOptions {
  products: StoreApi<Record<string, Product>>;
  recentItems: RecentItemsStore;
  list: ScanCollection;
  stock: ScanCollection;
}

/**
 * Replaces a provisional name when its product arrives, which can be after a reconnect or a
 * restart. Returns a stop function.
 */
export function startNamingScannedItems({ products, recentItems, list, stock }: NamingOptions) {
  // The last write to a list item wins, so renaming another phone's row could undo its unsent tick.
  const isAddedOnThisPhone = ({ id }: ScannedItem) =>
    recentItems.getState().items.some((recentItem) => recentItem.id === id);

  function applyProductName(collection: ScanCollection, item: ScannedItem): void {
    const product = products.getState()[item.barcode ?? ''];
    const name = getProductItemName(product);
    if (name) nameScannedItem(collection, item, { name, categoryTags: product?.categoryTags });
  }

  return products.subscribe(() => {
    const listItems = list.getItems().filter(hasProvisionalName).filter(isAddedOnThisPhone);
    const stockItems = stock.getItems().filter(hasProvisionalName);
    listItems.forEach((item) => applyProductName(list, item));
    stockItems.forEach((item) => applyProductName(stock, item));
  });
}
