import Big from 'big.js';

import type { Nutriments, Product } from '../product';
import type { ProductRecord } from './record';

type RawNutriments = ProductRecord['nutriments'];

const MAX_GRAMS = 100;
const MAX_SODIUM_GRAMS = 40;
const MAX_KCAL = 900;
const KJ_PER_KCAL = 4.184;
const SALT_PER_SODIUM = 2.5;
const MG_PER_GRAM = 1000;
/** Marks a value that Open Food Facts estimated. It gives sugared cola 0 g of added sugar. */
const ESTIMATE_MODIFIER = '~';

/** An impossible value is missing. It is never rescaled, since its true unit is a guess. */
function parseAmount(raw: unknown, maximum: number): number | null {
  const isNumericText = typeof raw === 'string' && raw.trim() !== '';
  const amount = isNumericText ? Number(raw.replace(',', '.')) : raw;
  return typeof amount === 'number' && amount >= 0 && amount <= maximum ? amount : null;
}

function readNutrimentSet(raw: RawNutriments, suffix: '' | '_prepared'): Nutriments {
  const readAmount = (name: string, maximum = MAX_GRAMS) =>
    parseAmount(raw[`${name}${suffix}_100g`], maximum);
  const readConvertedAmount = (name: string, maximum: number, divisor: number) => {
    const amount = readAmount(name, maximum * divisor);
    return amount === null ? null : new Big(amount).div(divisor).toNumber();
  };

  const sodiumGrams =
    readAmount('sodium', MAX_SODIUM_GRAMS) ??
    readConvertedAmount('salt', MAX_SODIUM_GRAMS, SALT_PER_SODIUM);
  const isAddedSugarEstimated = raw[`added-sugars${suffix}_modifier`] === ESTIMATE_MODIFIER;
  return {
    energyKcal:
      readAmount('energy-kcal', MAX_KCAL) ?? readConvertedAmount('energy', MAX_KCAL, KJ_PER_KCAL),
    carbohydrates: readAmount('carbohydrates'),
    sugars: readAmount('sugars'),
    addedSugars: isAddedSugarEstimated ? null : readAmount('added-sugars'),
    fat: readAmount('fat'),
    satFat: readAmount('saturated-fat'),
    fiber: readAmount('fiber'),
    protein: readAmount('proteins'),
    sodiumMg: sodiumGrams === null ? null : new Big(sodiumGrams).times(MG_PER_GRAM).toNumber(),
  };
}

function hasAnyValue(nutriments: Nutriments): boolean {
  return Object.values(nutriments).some((amount) => amount !== null);
}

/** Reads the values as sold, or else the prepared ones. The two sets are never mixed. */
export function readNutriments(raw: RawNutriments): Pick<Product, 'nutriments' | 'isPrepared'> {
  const asSold = readNutrimentSet(raw, '');
  const prepared = readNutrimentSet(raw, '_prepared');
  const isPrepared = !hasAnyValue(asSold) && hasAnyValue(prepared);
  return { nutriments: isPrepared ? prepared : asSold, isPrepared };
}
