import type { HistoryMonth, HistoryPurchase } from '@/hooks/useHistory';

export type HistoryRow =
  | { type: 'month'; key: string; month: string; total: string }
  | { type: 'purchase'; key: string; purchase: HistoryPurchase; isFirst: boolean; isLast: boolean };

/** Flattens the months into the cells of one recycling list. */
export function buildHistoryRows(months: readonly HistoryMonth[]): HistoryRow[] {
  return months.flatMap(({ month, total, purchases }): HistoryRow[] => [
    { type: 'month', key: month, month, total },
    ...purchases.map((purchase, index): HistoryRow => ({
      type: 'purchase',
      key: purchase.id,
      purchase,
      isFirst: index === 0,
      isLast: index === purchases.length - 1,
    })),
  ]);
}
