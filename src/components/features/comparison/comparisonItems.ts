import {
  convertQuantity,
  formatMeasure,
  getPricingUnit,
  getUnitLabel,
  type Measure,
  type Unit,
} from '@/domain/quantity';
import type { Comparison } from '@/types/api';

export type ComparisonItem = Comparison['items'][number];

const SMALLER_UNITS: Partial<Record<Unit, Unit>> = { kg: 'g', l: 'ml' };

/** Returns "300 g" for 0.3 kg, as the package prints it. */
function formatPackSize(packSize: Measure): string {
  const unit = Number(packSize.quantity) < 1 ? SMALLER_UNITS[packSize.unit] : undefined;
  const quantity = unit && convertQuantity(packSize, unit);
  return formatMeasure(unit && quantity ? { quantity, unit } : packSize);
}

/** Returns what the prices are per, such as "kg" or "5 kg", or null for one plain unit. */
export function getPriceBasis({ unit, packQuantity, packUnit }: ComparisonItem): string | null {
  if (packQuantity !== null && packUnit !== null)
    return formatPackSize({ quantity: packQuantity, unit: packUnit });
  return unit === 'un' ? null : getUnitLabel(getPricingUnit(unit));
}

/** Items with prices to compare come first, and those with none last, each in the list's order. */
export function sortComparableFirst(items: ComparisonItem[]): ComparisonItem[] {
  const countPrices = (item: ComparisonItem) => item.prices.length + item.otherUnitPrices.length;
  return [
    ...items.filter((item) => countPrices(item) > 1),
    ...items.filter((item) => countPrices(item) === 1),
    ...items.filter((item) => countPrices(item) === 0),
  ];
}
