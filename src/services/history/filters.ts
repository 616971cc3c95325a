import Big from 'big.js';
import { format } from 'date-fns/format';

import type { Category, PurchaseSummary } from '@/types/api';

export interface HistoryFilters {
  storeIds?: readonly string[];
  /** A local date, YYYY-MM-DD. Every bound is inclusive. */
  from?: string;
  to?: string;
  minTotal?: string;
  maxTotal?: string;
  /** Month totals then count only the items of this category. */
  category?: Category;
}

/** The server's filter, for purchases that it has not listed yet. */
export function matchesFilters(purchase: PurchaseSummary, filters: HistoryFilters): boolean {
  const { storeIds = [], from, to, minTotal, maxTotal, category } = filters;
  const localDate = format(purchase.purchasedAt, 'yyyy-MM-dd');
  const total = new Big(purchase.total);
  return (
    (storeIds.length === 0 || storeIds.includes(purchase.store.id)) &&
    (category === undefined || purchase.categoryTotal !== null) &&
    (from === undefined || localDate >= from) &&
    (to === undefined || localDate <= to) &&
    (minTotal === undefined || total.gte(minTotal)) &&
    (maxTotal === undefined || total.lte(maxTotal))
  );
}

/** What a purchase adds to its month's total, under the filters that listed it. */
export function getCountedAmount(purchase: PurchaseSummary): string {
  return purchase.categoryTotal ?? purchase.total;
}
