import Big from 'big.js';

import type { Nutriments, Product } from '@/domain/product';
import type { Language } from '@/i18n';

export type NutrientUnit = 'g' | 'mg' | 'kcal';

const DECIMAL_PLACES: Record<NutrientUnit, number> = { g: 2, mg: 1, kcal: 0 };

export function getNutrimentUnit(field: keyof Nutriments): NutrientUnit {
  if (field === 'energyKcal') return 'kcal';
  return field === 'sodiumMg' ? 'mg' : 'g';
}

/** Leaves thousands ungrouped: "5,450" reads as a decimal beside the app's Brazilian amounts. */
function formatNumber(value: number, decimalPlaces: number, language: Language): string {
  return new Big(value)
    .round(decimalPlaces, Big.roundHalfUp)
    .toNumber()
    .toLocaleString(language, { useGrouping: false });
}

/** Formats 7.2 as "7,2 g" in Portuguese, with a no-break space. */
export function formatNutrient(amount: number, unit: NutrientUnit, language: Language): string {
  return `${formatNumber(amount, DECIMAL_PLACES[unit], language)}\u00a0${unit}`;
}

/** Formats a score term with its sign, such as "−19,2" or "+5". */
export function formatPoints(points: number, language: Language): string {
  const magnitude = formatNumber(Math.abs(points), 2, language);
  if (magnitude === '0') return magnitude;
  return `${points < 0 ? '−' : '+'}${magnitude}`;
}

/** Returns the amount of product that the nutrition values refer to. */
export function formatBasis({ isLiquid }: Pick<Product, 'isLiquid'>): string {
  return isLiquid ? '100\u00a0ml' : '100\u00a0g';
}
