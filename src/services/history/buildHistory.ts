import { sumAmounts } from '@/domain/money';
import type { PurchaseChanges } from '@/services/sync/pendingPurchases';
import type { HistoryPage, PurchaseSummary, Store } from '@/types/api';

import { getCountedAmount, type HistoryFilters } from './filters';
import { applyPurchaseChanges } from './historyPages';

export interface HistoryPurchase extends PurchaseSummary {
  isPending: boolean;
}

export interface HistoryMonth {
  /** YYYY-MM in the phone's time zone. */
  month: string;
  /** Includes the month's purchases on pages that are not loaded yet. */
  total: string;
  purchases: HistoryPurchase[];
}

export interface History {
  months: HistoryMonth[];
  /** The number of purchases that are older than the free window. */
  hiddenCount: number;
  hasNextPage: boolean;
}

interface HistoryContext {
  filters: HistoryFilters;
  pendingChanges: PurchaseChanges;
  isLocked(purchase: PurchaseSummary): boolean;
  resolveStore(store: Store): Store;
}

const EMPTY_PAGE: HistoryPage = { purchases: [], months: [], hiddenCount: 0, nextCursor: null };

/** Combines the loaded pages with what this phone knows and the server does not yet. */
export function buildHistory(
  loadedPages: HistoryPage[] | undefined,
  context: HistoryContext,
): History {
  const { filters, pendingChanges, isLocked, resolveStore } = context;
  const pages = applyPurchaseChanges(loadedPages ?? [EMPTY_PAGE], pendingChanges, filters);
  const pendingIds = new Set(pendingChanges.addedPurchases.map(({ id }) => id));

  // A purchase that was added to the first page can arrive again on a later one.
  const loaded = new Map(pages.flatMap((page) => page.purchases).map((row) => [row.id, row]));
  const visible = [...loaded.values()]
    .filter((purchase) => !isLocked(purchase))
    .sort((a, b) => Date.parse(b.purchasedAt) - Date.parse(a.purchasedAt));
  const lockedCount = loaded.size - visible.length;
  const hasNextPage = lockedCount === 0 && Boolean(pages.at(-1)?.nextCursor);

  const purchasesByMonth = new Map<string, HistoryPurchase[]>();
  for (const purchase of visible) {
    const purchases = purchasesByMonth.get(purchase.month) ?? [];
    const isPending = pendingIds.has(purchase.id);
    purchases.push({ ...purchase, store: resolveStore(purchase.store), isPending });
    purchasesByMonth.set(purchase.month, purchases);
  }

  const serverMonths = hasNextPage ? pages.flatMap((page) => page.months) : [];
  const months = [...purchasesByMonth].map(([month, purchases]) => ({
    month,
    total:
      serverMonths.find((entry) => entry.month === month)?.total ??
      sumAmounts(purchases.map(getCountedAmount)),
    purchases,
  }));
  return { months, hiddenCount: (pages[0]?.hiddenCount ?? 0) + lockedCount, hasNextPage };
}
