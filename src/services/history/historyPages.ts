import { format } from 'date-fns/format';

import { sumAmounts } from '@/domain/money';
import type { PurchaseChanges } from '@/services/sync/pendingPurchases';
import type { HistoryPage, Purchase, PurchaseSummary } from '@/types/api';

import { type HistoryFilters, matchesFilters } from './filters';

function summarizePurchase(purchase: Purchase): PurchaseSummary {
  const { id, store, purchasedAt, source, total, items } = purchase;
  const month = format(purchasedAt, 'yyyy-MM');
  return { id, store, purchasedAt, month, source, total, itemCount: items.length };
}

/** A month that spans pages has its whole total on each, so every page is adjusted. */
function countInMonth(page: HistoryPage, purchase: PurchaseSummary, sign: 1 | -1): HistoryPage {
  const amount = sign === 1 ? purchase.total : `-${purchase.total}`;
  const months = page.months.map((entry) =>
    entry.month === purchase.month
      ? {
          ...entry,
          total: sumAmounts([entry.total, amount]),
          purchaseCount: entry.purchaseCount + sign,
        }
      : entry,
  );
  return { ...page, months };
}

function findPurchase(pages: HistoryPage[], purchaseId: string): PurchaseSummary | undefined {
  return pages.flatMap((page) => page.purchases).find(({ id }) => id === purchaseId);
}

function addPurchase(pages: HistoryPage[], purchase: PurchaseSummary): HistoryPage[] {
  const [firstPage, ...laterPages] = pages;
  if (firstPage === undefined || findPurchase(pages, purchase.id)) return pages;

  const { month } = purchase;
  const hasMonth = pages.some((page) => page.months.some((entry) => entry.month === month));
  const newMonths = hasMonth ? [] : [{ month, total: '0', purchaseCount: 0 }];
  return [
    {
      ...firstPage,
      purchases: [purchase, ...firstPage.purchases],
      months: [...newMonths, ...firstPage.months],
    },
    ...laterPages,
  ].map((page) => countInMonth(page, purchase, 1));
}

function removePurchase(pages: HistoryPage[], purchaseId: string): HistoryPage[] {
  const purchase = findPurchase(pages, purchaseId);
  if (purchase === undefined) return pages;
  return pages.map((page) => ({
    ...countInMonth(page, purchase, -1),
    purchases: page.purchases.filter(({ id }) => id !== purchaseId),
  }));
}

/** Idempotent, because a page may be read after the server applied a change that is still pending. */
export function applyPurchaseChanges(
  pages: HistoryPage[],
  { addedPurchases, deletedIds }: PurchaseChanges,
  filters: HistoryFilters,
): HistoryPage[] {
  const pagesWithAdditions = addedPurchases
    .map(summarizePurchase)
    .filter((purchase) => matchesFilters(purchase, filters))
    .reduce(addPurchase, pages);
  return deletedIds.reduce(removePurchase, pagesWithAdditions);
}
