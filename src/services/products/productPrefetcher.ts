import { coalesceRuns } from '@/services/coalesceRuns';

import type { ProductCatalog } from './productCatalog';

const RETRY_DELAY_MS = 30_000;

export interface ProductPrefetcher {
  /** Replaces the barcodes to keep available offline. An empty set stops all work. */
  setBarcodes(barcodes: ReadonlySet<string>): void;
  hasBarcode(barcode: string): boolean;
  retryNow(): void;
}

export function createProductPrefetcher(catalog: ProductCatalog): ProductPrefetcher {
  let requiredBarcodes: ReadonlySet<string> = new Set();
  const resolvedBarcodes = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const getUnresolvedBarcodes = () =>
    [...requiredBarcodes].filter((barcode) => !resolvedBarcodes.has(barcode));

  async function loadCachedProducts(): Promise<void> {
    await Promise.all(
      getUnresolvedBarcodes().map(async (barcode) => {
        if (await catalog.loadCachedProduct(barcode)) resolvedBarcodes.add(barcode);
      }),
    );
  }

  const fetchMissingProducts = coalesceRuns(async () => {
    await loadCachedProducts();
    for (const barcode of getUnresolvedBarcodes()) {
      if (!requiredBarcodes.has(barcode) || resolvedBarcodes.has(barcode)) continue;
      const result = await catalog.fetchProduct(barcode, 'background');
      if (result.status !== 'unavailable') resolvedBarcodes.add(barcode);
    }
    clearTimeout(retryTimer);
    if (getUnresolvedBarcodes().length > 0) retryTimer = setTimeout(retryNow, RETRY_DELAY_MS);
  });

  function retryNow(): void {
    void fetchMissingProducts();
  }

  return {
    setBarcodes(barcodes) {
      requiredBarcodes = barcodes;
      resolvedBarcodes.forEach((barcode) => {
        if (!barcodes.has(barcode)) resolvedBarcodes.delete(barcode);
      });
      // A cached product's warning must not queue behind a slow request for another product.
      void loadCachedProducts();
      retryNow();
    },
    hasBarcode: (barcode) => requiredBarcodes.has(barcode),
    retryNow,
  };
}
