import { useState } from 'react';

import { createItemDraft, type ItemDraft } from '@/components/features/product/itemDraft';
import { useToast } from '@/components/ui/feedback/Toast';
import { createProvisionalName, findNameChanges } from '@/domain/scannedItemName';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLanguage } from '@/i18n/useLanguage';
import { useRuntime } from '@/runtime/RuntimeProvider';
import type { ProductResult } from '@/services/products/types';
import { nameScannedItem, type ScanCollection, type ScannedItem } from '@/stores/scannedItemNames';

export interface Scan {
  /** Tells repeated scans of one product apart. */
  sequence: number;
  barcode: string | null;
  itemId: string;
  /** Whether the quantity was added to a row that was already there. */
  isMerged: boolean;
  /** The rows without a barcode, into one of which naming may merge a new row. */
  typedRows: ScannedItem[];
  /** Absent until the look-up ends. */
  lookupResult?: ProductResult;
  undo: () => void;
}

/** Saves each scan in `collection` at once, and holds the last one for its confirmation. */
export function useLastScan(collection: ScanCollection) {
  const language = useLanguage();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { products } = useRuntime();
  const [lastScan, setLastScan] = useState<Scan | null>(null);

  function addItem(draft: ItemDraft) {
    const result = collection.addItem(draft);
    if (!result.ok) return showToast({ tone: 'error', message: getErrorMessage(result.code) });
    const { barcode } = draft;
    const typedRows = result.isMerged
      ? []
      : collection.getItems().filter((row) => row.barcode === null);
    setLastScan((previous) => ({
      ...result,
      barcode,
      typedRows,
      sequence: (previous?.sequence ?? 0) + 1,
    }));
  }

  /** The runtime names only this phone's rows, but a scan can add to another phone's. */
  function nameExistingRows(barcode: string) {
    for (const item of collection.getItems().filter((row) => row.barcode === barcode)) {
      const changes = findNameChanges(item, products.store.getState());
      if (changes) collection.updateItem(item.id, changes);
    }
  }

  function applyTypedName(item: ScannedItem, name: string) {
    const categoryTags = products.store.getState()[item.barcode ?? '']?.categoryTags;
    nameScannedItem(collection, item, { name, categoryTags });
  }

  async function addProduct(barcode: string) {
    // Started first, so that the prefetch of the new row joins this request.
    const lookup = products.lookUpProduct(barcode);
    const draft = createItemDraft(barcode, products.store.getState()[barcode]);
    const knownName = collection.getItems().find((item) => item.barcode === barcode)?.name;
    const name = knownName ?? (draft.name || createProvisionalName(barcode, language));
    addItem({ ...draft, name });

    const lookupResult = await lookup;
    nameExistingRows(barcode);
    setLastScan((scan) => (scan?.barcode === barcode ? { ...scan, lookupResult } : scan));
  }

  return { lastScan, addItem, addProduct, applyTypedName, clearLastScan: () => setLastScan(null) };
}
