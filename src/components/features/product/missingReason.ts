import type { ProductResult } from '@/services/products/types';

/** Why a code has no product data. Each reason has its strings under `product.missing`. */
export type MissingProductReason =
  'notFound' | 'unavailable' | 'rateLimited' | 'storeLabel' | 'invalid';

export function getMissingReason(
  result: Exclude<ProductResult, { status: 'found' }>,
): MissingProductReason {
  const isRateLimited = result.status === 'unavailable' && result.reason === 'rateLimited';
  return isRateLimited ? 'rateLimited' : result.status;
}
