import type { ProductMiss } from '@/services/products/types';

/** Why a code has no product data. Each reason has its strings under `product.missing`. */
export type MissingProductReason =
  'notFound' | 'unavailable' | 'rateLimited' | 'storeLabel' | 'invalid';

export function getMissingReason(miss: ProductMiss): MissingProductReason {
  return miss.status === 'unavailable' && miss.reason === 'rateLimited'
    ? 'rateLimited'
    : miss.status;
}
