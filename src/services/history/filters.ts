import Big from 'big.js';
import { format } from 'date-fns/format';

import type { PurchaseSummary } from '@/types/api';

export interface HistoryFilters {
  storeIds?: readonly string[];
  /** A local date, YYYY-MM-DD. Every bound is inclusive. */
  from?: string;
  to?: string;
  minTotal?: string;
  maxTotal?: string;
}

/** The server's filter, for purchases that it has not listed yet. */
export function matchesFilters(purchase: PurchaseSummary, filters: HistoryFilters): boolean {
  const { storeIds = [], from, to, minTotal, maxTotal } = filters;
  const localDate = format(purchase.purchasedAt, 'yyyy-MM-dd');
  const total = new Big(purchase.total);
  return (
    (storeIds.length === 0 || storeIds.includes(purchase.store.id)) &&
    (from === undefined || localDate >= from) &&
    (to === undefined || localDate <= to) &&
    (minTotal === undefined || total.gte(minTotal)) &&
    (maxTotal === undefined || total.lte(maxTotal))
  );
}
