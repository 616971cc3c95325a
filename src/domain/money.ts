import Big from 'big.js';

import { parseDecimal, type ParsedDecimal } from './decimal';
import { convertToPricingUnit, type Measure } from './quantity';

export const MAX_PRICE = '99999.99';

export interface PricedItem extends Measure {
  /** Per un, kg or l. An item in g or ml is priced per kg or l, as on the shelf. */
  pricePaid: string | null;
  /** The total printed on a scale label, which is kept exactly. */
  lineTotal?: string | null;
}

function roundToCents(amount: Big.BigSource): string {
  return new Big(amount).toFixed(2, Big.roundHalfUp);
}

/** Parses a typed or pasted price, such as "5,49", "5.49" or "R$ 1.234,56". */
export function parsePrice(text: string): ParsedDecimal {
  const parsed = parseDecimal(text.replace(/^\s*R?\$/i, ''), {
    maximum: MAX_PRICE,
    decimalPlaces: 2,
    isSingleDotThousands: true,
  });
  return parsed.ok ? { ok: true, value: roundToCents(parsed.value) } : parsed;
}

/** Formats "1234.5" as "1.234,50". */
export function formatAmount(amount: string): string {
  return roundToCents(amount)
    .replace('.', ',')
    .replace(/\B(?=(\d{3})+,)/g, '.');
}

/** Formats "1234.5" as "R$ 1.234,50", with a no-break space, in every app language. */
export function formatMoney(amount: string): string {
  const value = new Big(roundToCents(amount));
  return `${value.lt(0) ? '-' : ''}R$\u00a0${formatAmount(value.abs().toFixed())}`;
}

/** Returns null for an item that has no price. */
export function calculateLineTotal(item: PricedItem): string | null {
  if (item.lineTotal) return roundToCents(item.lineTotal);
  if (item.pricePaid === null) return null;
  return roundToCents(new Big(convertToPricingUnit(item).quantity).times(item.pricePaid));
}

export function sumAmounts(amounts: readonly (string | null)[]): string {
  return roundToCents(amounts.reduce((sum, amount) => sum.plus(amount ?? 0), new Big(0)));
}

/** Sums the rounded line totals. Items without a price add nothing. */
export function calculateTotal(items: readonly PricedItem[]): string {
  return sumAmounts(items.map(calculateLineTotal));
}

/** Derives the price per un, kg or l from a scale label's total. */
export function calculateUnitPrice(lineTotal: string, measure: Measure): string {
  return roundToCents(new Big(lineTotal).div(convertToPricingUnit(measure).quantity));
}
