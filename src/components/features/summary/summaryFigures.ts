import Big from 'big.js';

import { sumAmounts } from '@/domain/money';

/** Drops the months before the first purchase, which would dilute a new shopper's average. */
export function trimLeadingEmptyMonths<Month extends { purchaseCount: number }>(
  months: Month[],
): Month[] {
  const firstIndex = months.findIndex(({ purchaseCount }) => purchaseCount > 0);
  return months.slice(Math.max(0, firstIndex));
}

export function calculateMonthlyAverage(months: { total: string }[]): string {
  const sum = sumAmounts(months.map(({ total }) => total));
  return new Big(sum).div(months.length).toFixed(2, Big.roundHalfUp);
}

/** Returns `amount` as a fraction of `whole`, for drawing only. A `whole` of zero gives 0. */
export function calculateShare(amount: string, whole: string): number {
  return Number(whole) === 0 ? 0 : Number(amount) / Number(whole);
}

export function formatShare(share: number): string {
  const percent = Math.round(share * 100);
  return percent === 0 && share > 0 ? '<1%' : `${percent}%`;
}

export function findLargest<Entry extends { total: string }>(entries: Entry[]): Entry {
  return entries.reduce((largest, entry) =>
    Number(entry.total) > Number(largest.total) ? entry : largest,
  );
}
