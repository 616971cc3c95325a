import Big from 'big.js';

import { formatMoney } from '@/domain/money';
import type { BillingProduct } from '@/services/billing/billing';

const MONTHS_PER_YEAR = 12;

/** Returns null in any currency but BRL, which only the store can format. */
export function formatMonthlyEquivalent(yearly: BillingProduct): string | null {
  if (yearly.currencyCode !== 'BRL') return null;
  return formatMoney(Big(yearly.price).div(MONTHS_PER_YEAR).toFixed(2));
}

/** Rounds down, so that the saving is never overstated. Returns 0 when there is none. */
export function calculateSavingPercent(yearly: BillingProduct, monthly: BillingProduct): number {
  const monthlyTotal = Big(monthly.price).times(MONTHS_PER_YEAR);
  if (monthlyTotal.lte(yearly.price)) return 0;
  return monthlyTotal
    .minus(yearly.price)
    .div(monthlyTotal)
    .times(100)
    .round(0, Big.roundDown)
    .toNumber();
}
