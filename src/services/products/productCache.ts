import { z } from 'zod';

import { type Product, productSchema } from '@/domain/product';
import { createStorageEntry, type StorageEntry } from '@/services/storage/storageEntry';
import type { KeyValueStorage } from '@/services/storage/types';

const MAX_CACHED_PRODUCTS = 2_000;

interface CacheOptions {
  storage: KeyValueStorage;
  /** A pinned product is never evicted. */
  isPinned(barcode: string): boolean;
  capacity?: number;
}

/** A failed write only costs a later request, so no method rejects. */
export interface ProductCache {
  readProduct(barcode: string): Promise<Product | null>;
  writeProduct(product: Product): Promise<void>;
  markViewed(barcode: string): Promise<void>;
  clear(): Promise<void>;
}

/** Stores one product per key, because Android limits the size of an entry. */
export function createProductCache({
  storage,
  isPinned,
  capacity = MAX_CACHED_PRODUCTS,
}: CacheOptions): ProductCache {
  const indexEntry = createStorageEntry(storage, {
    key: 'products',
    version: 1,
    schema: z.array(z.string()),
  });
  let indexPromise: Promise<Set<string>> | undefined;

  /** Returns the cached barcodes, least recently viewed first. */
  function loadIndex(): Promise<Set<string>> {
    indexPromise ??= indexEntry.read().then((barcodes) => new Set(barcodes));
    return indexPromise;
  }

  function getProductEntry(barcode: string): StorageEntry<Product> {
    const definition = { key: `product.${barcode}`, version: 1, schema: productSchema };
    return createStorageEntry(storage, definition);
  }

  async function saveIndex(index: Set<string>, evictedBarcodes: string[]): Promise<void> {
    evictedBarcodes.forEach((barcode) => index.delete(barcode));
    await Promise.allSettled([
      indexEntry.write(index.size > 0 ? [...index] : null),
      ...evictedBarcodes.map((barcode) => getProductEntry(barcode).write(null)),
    ]);
  }

  async function markViewed(barcode: string): Promise<void> {
    const index = await loadIndex();
    index.delete(barcode);
    const evictable = [...index].filter((candidate) => !isPinned(candidate));
    index.add(barcode);
    await saveIndex(index, evictable.slice(0, Math.max(0, index.size - capacity)));
  }

  return {
    readProduct: (barcode) => getProductEntry(barcode).read(),
    async writeProduct(product) {
      const productWrite = getProductEntry(product.barcode).write(product);
      await Promise.allSettled([productWrite, markViewed(product.barcode)]);
    },
    markViewed,
    async clear() {
      const index = await loadIndex();
      await saveIndex(index, [...index]);
    },
  };
}
