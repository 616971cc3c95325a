import type { Product } from '@/domain/product';

import type { OpenFoodFactsClient } from './openFoodFactsClient';
import type { ProductCache } from './productCache';
import type { RequestPriority } from './rateLimiter';
import type { ProductResult } from './types';

export const MAX_FRESH_AGE_MS = 24 * 60 * 60_000;

interface CatalogOptions {
  client: OpenFoodFactsClient;
  cache: ProductCache;
  getTimeMs(): number;
  /** Called with each product that is read from the cache or fetched. */
  onProduct(product: Product): void;
}

export interface ProductCatalog {
  /** Answers from the cache when it can, and refreshes an old copy in the background. */
  lookUpProduct(barcode: string): Promise<ProductResult>;
  /** Reads the cache without counting as a view. */
  loadCachedProduct(barcode: string): Promise<Product | null>;
  fetchProduct(barcode: string, priority: RequestPriority): Promise<ProductResult>;
}

export function createProductCatalog(options: CatalogOptions): ProductCatalog {
  const { client, cache, getTimeMs, onProduct } = options;
  const requestsInFlight = new Map<string, Promise<ProductResult>>();
  const notFoundTimesMs = new Map<string, number>();

  const isFresh = (timeMs: number) => getTimeMs() - timeMs <= MAX_FRESH_AGE_MS;

  async function requestProduct(barcode: string, priority: RequestPriority) {
    const result = await client.fetchProduct(barcode, priority);
    if (result.status === 'notFound') notFoundTimesMs.set(barcode, getTimeMs());
    if (result.status === 'found') {
      onProduct(result.product);
      await cache.writeProduct(result.product);
    }
    requestsInFlight.delete(barcode);
    return result;
  }

  async function fetchProduct(barcode: string, priority: RequestPriority): Promise<ProductResult> {
    if (isFresh(notFoundTimesMs.get(barcode) ?? -Infinity)) return { status: 'notFound' };
    const request = requestsInFlight.get(barcode) ?? requestProduct(barcode, priority);
    requestsInFlight.set(barcode, request);
    return request;
  }

  async function loadCachedProduct(barcode: string): Promise<Product | null> {
    const product = await cache.readProduct(barcode);
    if (product !== null) onProduct(product);
    return product;
  }

  return {
    async lookUpProduct(barcode) {
      const product = await loadCachedProduct(barcode);
      if (product === null) return fetchProduct(barcode, 'foreground');

      void cache.markViewed(barcode);
      if (!isFresh(Date.parse(product.fetchedAt))) void fetchProduct(barcode, 'background');
      return { status: 'found', product };
    },
    loadCachedProduct,
    fetchProduct,
  };
}
