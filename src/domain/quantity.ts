import Big from 'big.js';

import { parseDecimal, type ParsedDecimal } from './decimal';

export const UNITS = ['un', 'kg', 'g', 'l', 'ml'] as const;
export const MAX_QUANTITY = '99999';
export const QUANTITY_DECIMAL_PLACES = 4;

export type Unit = (typeof UNITS)[number];
export type PricingUnit = 'un' | 'kg' | 'l';

/** How much one tap on plus or minus changes a quantity. */
export const QUANTITY_STEPS: Record<Unit, number> = { un: 1, kg: 0.5, l: 0.5, g: 100, ml: 100 };

export interface Measure {
  /** A decimal string with a dot, as the API sends it. */
  quantity: string;
  unit: Unit;
}

const UNIT_DEFINITIONS: Record<Unit, { pricingUnit: PricingUnit; factor: string; label: string }> =
  {
    un: { pricingUnit: 'un', factor: '1', label: 'un' },
    kg: { pricingUnit: 'kg', factor: '1', label: 'kg' },
    g: { pricingUnit: 'kg', factor: '0.001', label: 'g' },
    l: { pricingUnit: 'l', factor: '1', label: 'L' },
    ml: { pricingUnit: 'l', factor: '0.001', label: 'ml' },
  };

/** Returns the unit that shelf prices refer to: kg for g, and l for ml. */
export function getPricingUnit(unit: Unit): PricingUnit {
  return UNIT_DEFINITIONS[unit].pricingUnit;
}

export function getUnitLabel(unit: Unit): string {
  return UNIT_DEFINITIONS[unit].label;
}

/** Converts exactly, with no rounding. */
export function convertToPricingUnit({ quantity, unit }: Measure): Measure {
  const { pricingUnit, factor } = UNIT_DEFINITIONS[unit];
  return { quantity: new Big(quantity).times(factor).toFixed(), unit: pricingUnit };
}

/** Converts to the precision that is stored. Returns null when the units do not convert. */
export function convertQuantity(measure: Measure, targetUnit: Unit): string | null {
  const { quantity, unit } = convertToPricingUnit(measure);
  if (unit !== getPricingUnit(targetUnit)) return null;
  return new Big(quantity)
    .div(UNIT_DEFINITIONS[targetUnit].factor)
    .round(QUANTITY_DECIMAL_PLACES, Big.roundHalfUp)
    .toFixed();
}

/** Sums in `target`'s unit. Returns null if the units do not convert or the sum exceeds the limit. */
export function sumQuantities(target: Measure, addition: Measure): string | null {
  const addedQuantity = convertQuantity(addition, target.unit);
  if (addedQuantity === null) return null;
  const sum = new Big(target.quantity).plus(addedQuantity);
  return sum.gt(MAX_QUANTITY) ? null : sum.toFixed();
}

/** Whether the units convert but the sum is over the limit. */
export function isSumOverLimit(target: Measure, addition: Measure): boolean {
  return (
    convertQuantity(addition, target.unit) !== null && sumQuantities(target, addition) === null
  );
}

/** Parses a typed quantity. "1.500" is 1.5 for kg and l, and 1500 for the other units. */
export function parseQuantity(text: string, unit: Unit, { allowZero = false } = {}): ParsedDecimal {
  const parsed = parseDecimal(text, {
    maximum: MAX_QUANTITY,
    decimalPlaces: QUANTITY_DECIMAL_PLACES,
    isSingleDotThousands: unit !== 'kg' && unit !== 'l',
  });
  if (parsed.ok && parsed.value === '0' && !allowZero) return { ok: false, error: 'notPositive' };
  return parsed;
}

/** Formats "1.5000" as "1,5". */
export function formatQuantity(quantity: string): string {
  return new Big(quantity).toFixed().replace('.', ',');
}

/** Formats a measure as "1,5 kg". */
export function formatMeasure({ quantity, unit }: Measure): string {
  return `${formatQuantity(quantity)} ${getUnitLabel(unit)}`;
}
