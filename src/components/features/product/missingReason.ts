import type { ProductMiss } from '@/services/products/types';

export type LookupFailure = 'notFound' | 'unavailable' | 'rateLimited';

/** Why a code has no product data. Each reason has its strings under `product.missing`. */
export type MissingProductReason = LookupFailure | 'storeLabel' | 'invalid';

export function getMissingReason(miss: ProductMiss): LookupFailure {
  return miss.status === 'unavailable' && miss.reason === 'rateLimited'
    ? 'rateLimited'
    : miss.status;
}
