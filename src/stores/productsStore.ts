import { createStore } from 'zustand/vanilla';

import type { Product, ProductsByBarcode } from '@/domain/product';
import type { OpenFoodFactsClient } from '@/services/products/openFoodFactsClient';
import { createProductCache } from '@/services/products/productCache';
import { createProductCatalog } from '@/services/products/productCatalog';
import { createProductPrefetcher } from '@/services/products/productPrefetcher';
import type { KeyValueStorage } from '@/services/storage/types';

interface ProductsOptions {
  client: OpenFoodFactsClient;
  storage: KeyValueStorage;
  getTimeMs(): number;
}

/** Holds, by barcode, the products that were viewed or prefetched since the app started. */
export function createProducts({ client, storage, getTimeMs }: ProductsOptions) {
  const store = createStore<ProductsByBarcode>(() => ({}));

  function publishProduct(product: Product): void {
    if (store.getState()[product.barcode]?.fetchedAt === product.fetchedAt) return;
    store.setState({ [product.barcode]: product });
  }

  const isPinned = (barcode: string): boolean => prefetcher.hasBarcode(barcode);
  const cache = createProductCache({ storage, isPinned });
  const catalog = createProductCatalog({ client, cache, getTimeMs, onProduct: publishProduct });
  const prefetcher = createProductPrefetcher(catalog, getTimeMs);

  return {
    store,
    prefetcher,
    lookUpProduct: catalog.lookUpProduct,
    async clear(): Promise<void> {
      store.setState({}, true);
      await cache.clear();
    },
  };
}
