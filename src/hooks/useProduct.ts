import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Product } from '@/domain/product';
import { useRuntime } from '@/runtime/RuntimeProvider';
import type { ProductResult } from '@/services/products/types';

import { useIsOnline } from './useSyncStatus';

export type ProductState = (ProductResult | { status: 'loading' }) & { retry(): void };

/** Sends no request. The runtime prefetches the products that are on the list. */
export function useCachedProduct(barcode: string | null): Product | undefined {
  return useStore(useRuntime().products.store, (products) =>
    barcode === null ? undefined : products[barcode],
  );
}

export function useProductLookup(): (barcode: string) => Promise<ProductResult> {
  return useRuntime().products.lookUpProduct;
}

/** Looks the product up on mount, and again when the connection returns. */
export function useProduct(barcode: string): ProductState {
  const lookUpProduct = useProductLookup();
  const product = useCachedProduct(barcode);
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [lookup, setLookup] = useState<{ key: string; result: ProductResult } | null>(null);
  const key = `${barcode}:${retryCount}`;

  useEffect(() => {
    let isCurrent = true;
    void lookUpProduct(barcode).then((result) => {
      if (isCurrent) setLookup({ key, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [barcode, key, isOnline, lookUpProduct]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);

  if (product !== undefined) return { status: 'found', product, retry };
  return lookup?.key === key ? { ...lookup.result, retry } : { status: 'loading', retry };
}
