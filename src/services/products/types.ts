import type { Product } from '@/domain/product';

export type ProductMiss =
  { status: 'notFound' } | { status: 'unavailable'; reason: 'offline' | 'rateLimited' | 'failed' };

export type ProductResult = { status: 'found'; product: Product } | ProductMiss;
