import { formatNutrient, formatPoints } from './formatNutrient';

test.each([
  [7.2, 'g', 'pt-BR', '7,2\u00a0g'],
  [7.2, 'g', 'en', '7.2\u00a0g'],
  [3.33333, 'g', 'pt-BR', '3,33\u00a0g'],
  [0, 'g', 'pt-BR', '0\u00a0g'],
  [5450, 'mg', 'en', '5450\u00a0mg'],
  [479.6, 'kcal', 'en', '480\u00a0kcal'],
] as const)('formats %d %s in %s', (amount, unit, language, expected) => {
  expect(formatNutrient(amount, unit, language)).toBe(expected);
});

test.each([
  [-19.2, '−19,2'],
  [5, '+5'],
  [0, '0'],
  [-0.001, '0'],
])('formats %d points as %s', (points, expected) => {
  expect(formatPoints(points, 'pt-BR')).toBe(expected);
});
