import { formatMoney } from '@/domain/money';

import { calculateSavingPercent, formatMonthlyEquivalent } from './planPricing';

const buildProduct = (price, currencyCode = 'BRL') => ({ price, currencyCode });

test('a yearly price is shown per month', () => {
  expect(formatMonthlyEquivalent(buildProduct('79.90'))).toBe(formatMoney('6.66'));
});

test('a price in another currency is not shown as reais', () => {
  expect(formatMonthlyEquivalent(buildProduct('19.99', 'USD'))).toBeNull();
});

test.each([
  ['79.90', '9.90', 32],
  ['60.00', '10.00', 50],
  ['130.00', '10.00', 0],
  ['10.00', '0.00', 0],
])('%s a year against %s a month saves %i%%', (yearly, monthly, expected) => {
  expect(calculateSavingPercent(buildProduct(yearly), buildProduct(monthly))).toBe(expected);
});
