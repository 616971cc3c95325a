import type { Nutriments, Product } from '@/domain/product';

export function buildNutriments(overrides: Partial<Nutriments> = {}): Nutriments {
  return {
    energyKcal: 0,
    carbohydrates: 0,
    sugars: 0,
    addedSugars: 0,
    fat: 0,
    satFat: 0,
    fiber: 0,
    protein: 0,
    sodiumMg: 0,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    barcode: '7890000000017',
    name: 'Biscoito de polvilho',
    brand: 'Serra Alta',
    imageUrl: null,
    quantityText: '100 g',
    categoryTag: null,
    categoryTags: [],
    ingredientsText: null,
    nutriments: buildNutriments(),
    isLiquid: false,
    isPrepared: false,
    containsGluten: 'unknown',
    glutenNote: null,
    containsLactose: 'unknown',
    lactoseNote: null,
    score: 100,
    highIn: [],
    nutriScore: null,
    novaGroup: null,
    fetchedAt: '2027-01-05T12:00:00.000Z',
    source: 'database',
    ...overrides,
  };
}
