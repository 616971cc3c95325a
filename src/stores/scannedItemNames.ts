import Big from 'big.js';
import type { StoreApi } from 'zustand/vanilla';

import { isSameProduct, type ProductIdentity } from '@/domain/names';
import type { ProductsByBarcode } from '@/domain/product';
import { type Measure, sumQuantities } from '@/domain/quantity';
import { findNameChanges, type NameChanges } from '@/domain/scannedItemName';
import type { ActionResult, ErrorCode } from '@/services/errors';
import type { ListItem } from '@/types/api';

import type { ProvisionalItems } from './provisionalItems';
import type { ActionContext, UserDataStore } from './userDataStore';

export type ScannedItem = ProductIdentity &
  Measure & { id: string } & Partial<Pick<ListItem, 'inCart' | 'pricePaid' | 'lineTotal'>>;

/** The list or the stock. */
export interface ScanCollection {
  getItems(): ScannedItem[];
  addItem(
    input: ProductIdentity & NameChanges,
  ): ActionResult<{ itemId: string; isMerged: boolean; undo(): void }>;
  getRefusalCode(input: ProductIdentity): ErrorCode | null;
  updateItem(
    itemId: string,
    changes: NameChanges | (Measure & { barcode: string | null }),
  ): unknown;
  deleteItem(itemId: string): unknown;
}

/** Whether adding `item` to `row` loses no quantity, tick or price. */
function canMerge(row: ScannedItem, item: ScannedItem): boolean {
  if (row.inCart || item.inCart || item.pricePaid || item.lineTotal) return false;
  // A stock item that ran out can take a new unit.
  return sumQuantities(row, item) !== null || new Big(row.quantity).eq(0);
}

/** Renames `item`, or merges it into the typed row that already has that name. */
export function nameScannedItem(
  collection: ScanCollection,
  item: ScannedItem,
  changes: NameChanges,
): void {
  const namedItem = { ...item, ...changes };
  const hasTypedRow = collection
    .getItems()
    .some((row) => row.barcode === null && isSameProduct(row, namedItem) && canMerge(row, item));
  if (hasTypedRow) {
    collection.deleteItem(item.id);
    collection.addItem(namedItem);
  } else {
    collection.updateItem(item.id, changes);
  }
}

/**
 * Takes one scan off `item`, into which the scan's own row was merged. `typedRow` is `item` as it
 * was before, if that scan alone gave it its barcode.
 */
export function undoMergedScan(
  collection: ScanCollection,
  item: ScannedItem,
  typedRow: ScannedItem | undefined,
): void {
  const { barcode, unit } = typedRow ?? item;
  const quantity = new Big(item.quantity).minus(1).toFixed();
  collection.updateItem(item.id, { barcode, quantity, unit });
}

interface NamingOptions {
  products: StoreApi<ProductsByBarcode>;
  userData: UserDataStore;
  provisionalItems: Pick<ProvisionalItems, 'hasId' | 'removeId'>;
  /** The row whose editor is open. It is named after the editor closes. */
  editedItemId: StoreApi<string | null>;
  collections: ScanCollection[];
  batchEdits: ActionContext['batchEdits'];
}

/**
 * Replaces a provisional name once both the row and its product are on the phone, which can be after
 * a reconnect or a restart. Returns a stop function.
 *
 * Only the phone that added a row names it. A second phone would repeat the merge, and its rename,
 * being the last write, would override an unsent tick, count or deletion.
 */
export function startNamingScannedItems(options: NamingOptions): () => void {
  const { products, userData, provisionalItems, editedItemId, collections, batchEdits } = options;

  function planRenames(collection: ScanCollection) {
    return collection.getItems().flatMap((item) => {
      const changes = findNameChanges(item, products.getState());
      const isReady = provisionalItems.hasId(item.id) && item.id !== editedItemId.getState();
      return changes && isReady ? [{ collection, item, changes }] : [];
    });
  }

  function nameItems(): void {
    const renames = collections.flatMap(planRenames);
    if (renames.length === 0) return;
    // The end of the batch notifies this function again, which then finds nothing to rename.
    batchEdits(() => {
      for (const { collection, item, changes } of renames) {
        provisionalItems.removeId(item.id);
        nameScannedItem(collection, item, changes);
      }
    });
  }

  const unsubscribers = [products, userData, editedItemId].map((store) =>
    store.subscribe(nameItems),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
