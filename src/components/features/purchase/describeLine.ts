import { formatMoney } from '@/domain/money';
import { formatMeasure, getPricingUnit, getUnitLabel, type Measure } from '@/domain/quantity';

/** Returns "3 un × R$ 5,49", or "500 g × R$ 40,00/kg" when the price is per a larger unit. */
export function describeLine(measure: Measure, unitPrice: string | null): string {
  if (unitPrice === null) return formatMeasure(measure);
  const pricingUnit = getPricingUnit(measure.unit);
  const suffix = pricingUnit === measure.unit ? '' : `/${getUnitLabel(pricingUnit)}`;
  return `${formatMeasure(measure)} × ${formatMoney(unitPrice)}${suffix}`;
}
