import { shallow } from 'zustand/vanilla/shallow';

import type { ProductPrefetcher } from '@/services/products/productPrefetcher';
import type { ItemRecord } from '@/services/sync/itemRecords';
import { memoizeByIdentity } from '@/stores/memoizeByIdentity';
import type { UserDataStore } from '@/stores/userDataStore';

const getBarcodes = memoizeByIdentity((items: ItemRecord<{ barcode: string | null }>) =>
  Object.values(items)
    .map(({ barcode }) => barcode)
    .filter((barcode) => barcode !== null),
);

/** Keeps listed and stocked products cached, so that their warnings show offline. Returns a stop function. */
export function startPrefetchingProducts(
  userData: UserDataStore,
  prefetcher: ProductPrefetcher,
): () => void {
  function updateBarcodes(): void {
    const { listItems, stockItems } = userData.getState();
    // The list goes first, because the rate limit makes the rest wait.
    const barcodes = new Set([...getBarcodes(listItems), ...getBarcodes(stockItems)]);
    prefetcher.setBarcodes(barcodes);
  }

  updateBarcodes();
  const unsubscribe = userData.subscribe((state, previousState) => {
    const isChanged = (key: 'listItems' | 'stockItems') =>
      !shallow(getBarcodes(state[key]), getBarcodes(previousState[key]));
    if (isChanged('listItems') || isChanged('stockItems')) updateBarcodes();
  });
  return () => {
    unsubscribe();
    prefetcher.setBarcodes(new Set());
  };
}
