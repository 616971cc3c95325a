import { calculateLineTotal, formatMoney } from '@/domain/money';
import { formatMeasure } from '@/domain/quantity';
import type { ListItem } from '@/types/api';

/** Returns "3 un · R$ 16,47". The line total is left out when it only repeats the price. */
export function describeItem(item: ListItem): string {
  const lineTotal = calculateLineTotal(item);
  if (lineTotal === null || lineTotal === item.pricePaid) return formatMeasure(item);
  return `${formatMeasure(item)} · ${formatMoney(lineTotal)}`;
}
