import { HIGH_IN_NUTRIENTS, type HighInNutrient, type Nutriments, type Product } from './product';

export type Nutrition = Pick<Product, 'nutriments' | 'isLiquid'>;

export interface HighInFlag {
  nutrient: HighInNutrient;
  status: 'high' | 'notHigh' | 'unknown';
  amount: number | null;
  threshold: number;
  unit: 'g' | 'mg';
}

interface HighInRule {
  field: keyof Nutriments;
  solidThreshold: number;
  liquidThreshold: number;
  unit: HighInFlag['unit'];
}

const RULES: Record<HighInNutrient, HighInRule> = {
  addedSugar: { field: 'addedSugars', solidThreshold: 15, liquidThreshold: 7.5, unit: 'g' },
  saturatedFat: { field: 'satFat', solidThreshold: 6, liquidThreshold: 3, unit: 'g' },
  sodium: { field: 'sodiumMg', solidThreshold: 600, liquidThreshold: 300, unit: 'mg' },
};

/** Returns all three flags, each with the amount and the threshold that decided it. */
export function getHighInFlags({ nutriments, isLiquid }: Nutrition): HighInFlag[] {
  return HIGH_IN_NUTRIENTS.map((nutrient) => {
    const { field, solidThreshold, liquidThreshold, unit } = RULES[nutrient];
    const amount = nutriments[field];
    const threshold = isLiquid ? liquidThreshold : solidThreshold;
    if (amount === null) return { nutrient, status: 'unknown', amount, threshold, unit };
    return { nutrient, status: amount >= threshold ? 'high' : 'notHigh', amount, threshold, unit };
  });
}

export function getHighInNutrients(nutrition: Nutrition): HighInNutrient[] {
  return getHighInFlags(nutrition)
    .filter((flag) => flag.status === 'high')
    .map((flag) => flag.nutrient);
}
