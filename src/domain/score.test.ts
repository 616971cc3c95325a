import type { Nutriments } from './product';
import { calculateScore, getScoreBand, getScoreTerms } from './score';
import { buildNutriments } from '../../test/support/buildProduct';

function buildSolid(overrides: Partial<Nutriments>) {
  return { nutriments: buildNutriments(overrides), isLiquid: false };
}

describe('calculateScore', () => {
  it.each([
    ['subtracts 15 for each flag', { addedSugars: 20, satFat: 7, sodiumMg: 700 }, 55],
    ['subtracts 1 for each 25 kcal', { energyKcal: 250 }, 90],
    ['subtracts at most 20 for energy', { energyKcal: 900 }, 80],
    ['adds 2 for each gram of fibre', { energyKcal: 500, fiber: 3 }, 86],
    ['adds at most 10 for fibre', { energyKcal: 500, fiber: 30 }, 90],
    ['adds at most 10 for protein', { energyKcal: 500, protein: 25 }, 90],
    ['rounds half up', { energyKcal: 500, fiber: 0.1, protein: 0.3 }, 81],
    ['never exceeds 100', { protein: 10 }, 100],
    ['counts missing optional values as 0', { energyKcal: null, fiber: null, protein: null }, 100],
    ['subtracts nothing for unknown added sugar', { sugars: 60, addedSugars: null }, 100],
  ])('%s', (_, overrides, expected) => {
    expect(calculateScore(buildSolid(overrides))).toBe(expected);
  });

  it.each(['sugars', 'satFat', 'sodiumMg'])('returns null without %s', (field) => {
    expect(calculateScore(buildSolid({ [field]: null }))).toBeNull();
  });
});

describe('getScoreTerms', () => {
  it('lists each term with its points', () => {
    expect(getScoreTerms(buildSolid({ sodiumMg: 700, energyKcal: 110, protein: 3 }))).toEqual([
      { kind: 'base', points: 100 },
      { kind: 'sodium', points: -15 },
      { kind: 'energy', points: -4.4 },
      { kind: 'fiber', points: 0 },
      { kind: 'protein', points: 3 },
    ]);
  });
});

describe('getScoreBand', () => {
  it.each([
    [39, 'poor'],
    [40, 'fair'],
    [69, 'fair'],
    [70, 'good'],
  ])('rates %d as %s', (score, band) => {
    expect(getScoreBand(score)).toBe(band);
  });
});
