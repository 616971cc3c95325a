import { coalesceRuns } from '@/services/coalesceRuns';

import { MAX_FRESH_AGE_MS, type ProductCatalog } from './productCatalog';

const RETRY_DELAY_MS = 30_000;
const NEVER_FETCHED_MS = 0;

export interface ProductPrefetcher {
  /** Replaces the barcodes to keep cached and fresh. An empty set stops all work. */
  setBarcodes(barcodes: ReadonlySet<string>): void;
  hasBarcode(barcode: string): boolean;
  retryNow(): void;
}

export function createProductPrefetcher(
  catalog: ProductCatalog,
  getTimeMs: () => number,
): ProductPrefetcher {
  let requiredBarcodes: ReadonlySet<string> = new Set();
  /** Has no entry for a barcode until the cache has been read for it. */
  const fetchTimesMs = new Map<string, number>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const getFetchTimeMs = (barcode: string) => fetchTimesMs.get(barcode) ?? NEVER_FETCHED_MS;
  const isDue = (barcode: string) =>
    requiredBarcodes.has(barcode) && getTimeMs() - getFetchTimeMs(barcode) > MAX_FRESH_AGE_MS;

  async function readCache(barcode: string): Promise<void> {
    const product = await catalog.loadCachedProduct(barcode);
    const cachedTimeMs = product === null ? NEVER_FETCHED_MS : Date.parse(product.fetchedAt);
    fetchTimesMs.set(barcode, Math.max(cachedTimeMs, getFetchTimeMs(barcode)));
  }

  const loadCachedProducts = coalesceRuns(async () => {
    await Promise.all(
      [...requiredBarcodes].filter((barcode) => !fetchTimesMs.has(barcode)).map(readCache),
    );
  });

  const fetchDueProducts = coalesceRuns(async () => {
    await loadCachedProducts();
    // Missing products go first, because the rate limit makes the rest wait.
    const dueBarcodes = [...requiredBarcodes]
      .filter(isDue)
      .sort((a, b) => getFetchTimeMs(a) - getFetchTimeMs(b));
    for (const barcode of dueBarcodes) {
      // The shopper may have opened the product meanwhile.
      await readCache(barcode);
      if (!isDue(barcode)) continue;
      const result = await catalog.fetchProduct(barcode, 'background');
      if (result.status !== 'unavailable') fetchTimesMs.set(barcode, getTimeMs());
      else if (result.reason !== 'failed') break;
    }
    clearTimeout(retryTimer);
    if ([...requiredBarcodes].some(isDue)) retryTimer = setTimeout(retryNow, RETRY_DELAY_MS);
  });

  function retryNow(): void {
    void fetchDueProducts();
  }

  return {
    setBarcodes(barcodes) {
      requiredBarcodes = barcodes;
      fetchTimesMs.forEach((_timeMs, barcode) => {
        if (!barcodes.has(barcode)) fetchTimesMs.delete(barcode);
      });
      // A cached product's warning must not queue behind a slow request for another product.
      void loadCachedProducts();
      retryNow();
    },
    hasBarcode: (barcode) => requiredBarcodes.has(barcode),
    retryNow,
  };
}
