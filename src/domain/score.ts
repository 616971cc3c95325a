import Big from 'big.js';

import { getHighInNutrients, type Nutrition } from './highIn';
import type { HighInNutrient, Nutriments } from './product';

export type ScoreBand = 'poor' | 'fair' | 'good';

export interface ScoreTerm {
  kind: 'base' | HighInNutrient | 'energy' | 'fiber' | 'protein';
  /** Signed and not rounded. */
  points: number;
}

const REQUIRED_NUTRIMENTS = ['sugars', 'satFat', 'sodiumMg'] as const;
const MAX_SCORE = 100;
const HIGH_IN_PENALTY = 15;
const MAX_ENERGY_PENALTY = 20;
const KCAL_PER_POINT = 25;
const MAX_BONUS = 10;
const POINTS_PER_FIBER_GRAM = 2;

export type RequiredNutriment = (typeof REQUIRED_NUTRIMENTS)[number];

/** Lists the values whose absence leaves a product without a score. */
export function getMissingScoreNutriments(nutriments: Nutriments): RequiredNutriment[] {
  return REQUIRED_NUTRIMENTS.filter((field) => nutriments[field] === null);
}

/** Returns the terms that add up to the score, in display order, or null if data is missing. */
export function getScoreTerms(nutrition: Nutrition): ScoreTerm[] | null {
  if (getMissingScoreNutriments(nutrition.nutriments).length > 0) return null;
  const { energyKcal, fiber, protein } = nutrition.nutriments;
  const energyPenalty = new Big(energyKcal ?? 0).div(KCAL_PER_POINT).toNumber();
  return [
    { kind: 'base', points: MAX_SCORE },
    ...getHighInNutrients(nutrition).map((kind) => ({ kind, points: -HIGH_IN_PENALTY })),
    // Subtracting from 0 avoids -0, which would be displayed with a sign.
    { kind: 'energy', points: 0 - Math.min(MAX_ENERGY_PENALTY, energyPenalty) },
    { kind: 'fiber', points: Math.min(MAX_BONUS, (fiber ?? 0) * POINTS_PER_FIBER_GRAM) },
    { kind: 'protein', points: Math.min(MAX_BONUS, protein ?? 0) },
  ];
}

export function calculateScore(nutrition: Nutrition): number | null {
  const terms = getScoreTerms(nutrition);
  if (terms === null) return null;
  const sum = terms.reduce((total, term) => total.plus(term.points), new Big(0));
  return Math.min(MAX_SCORE, Math.max(0, sum.round(0, Big.roundHalfUp).toNumber()));
}

export function getScoreBand(score: number): ScoreBand {
  if (score >= 70) return 'good';
  return score >= 40 ? 'fair' : 'poor';
}
