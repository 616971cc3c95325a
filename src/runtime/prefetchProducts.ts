import { shallow } from 'zustand/vanilla/shallow';

import type { ProductPrefetcher } from '@/services/products/productPrefetcher';
import type { UserDataStore } from '@/stores/userDataStore';

/** Keeps the list's products cached, so that their warnings show offline. Returns a stop function. */
export function startPrefetchingProducts(
  userData: UserDataStore,
  prefetcher: ProductPrefetcher,
): () => void {
  let currentBarcodes = new Set<string>();

  function updateBarcodes(): void {
    const barcodes = new Set<string>();
    for (const { barcode } of Object.values(userData.getState().listItems)) {
      if (barcode !== null) barcodes.add(barcode);
    }
    if (shallow(barcodes, currentBarcodes)) return;
    currentBarcodes = barcodes;
    prefetcher.setBarcodes(barcodes);
  }

  updateBarcodes();
  const unsubscribe = userData.subscribe((state, previousState) => {
    if (state.listItems !== previousState.listItems) updateBarcodes();
  });
  return () => {
    unsubscribe();
    prefetcher.setBarcodes(new Set());
  };
}
