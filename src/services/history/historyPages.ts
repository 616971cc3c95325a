import { format } from 'date-fns/format';

import { sumAmounts } from '@/domain/money';
import type { PurchaseChanges } from '@/services/sync/pendingPurchases';
import type { HistoryPage, Purchase, PurchaseSummary } from '@/types/api';

import { getCountedAmount, type HistoryFilters, matchesFilters } from './filters';

function summarizePurchase(purchase: Purchase, { category }: HistoryFilters): PurchaseSummary {
  const { id, store, purchasedAt, source, total, items } = purchase;
  const month = format(purchasedAt, 'yyyy-MM');
  const lineTotals = items
    .filter((item) => item.category === category)
    .map((item) => item.lineTotal);
  const categoryTotal = lineTotals.length > 0 ? sumAmounts(lineTotals) : null;
  return { id, store, purchasedAt, month, source, total, categoryTotal, itemCount: items.length };
}

/** A month that spans pages has its whole total on each, so every page is adjusted. */
function countInMonth(page: HistoryPage, purchase: PurchaseSummary, sign: 1 | -1): HistoryPage {
  const amount = `${sign === 1 ? '' : '-'}${getCountedAmount(purchase)}`;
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
    .map((purchase) => summarizePurchase(purchase, filters))
    .filter((purchase) => matchesFilters(purchase, filters))
    .reduce(addPurchase, pages);
  return deletedIds.reduce(removePurchase, pagesWithAdditions);
}
