import { getPriceBasis, sortComparableFirst } from './comparisonItems';

test.each([
  ['un', null, null, null],
  ['g', null, null, 'kg'],
  ['un', '5.000', 'kg', '5 kg'],
  ['un', '0.300', 'kg', '300 g'],
  ['un', '0.350', 'l', '350 ml'],
])(
  'an item in %s with a pack of %s %s is priced per %s',
  (unit, packQuantity, packUnit, expected) => {
    expect(getPriceBasis({ unit, packQuantity, packUnit })).toBe(expected);
  },
);

test('items with prices to compare come first, in the order of the list', () => {
  const priceCounts = { Sal: 0, Café: 2, Ovos: 1, Arroz: 3 };
  const items = Object.entries(priceCounts).map(([name, priceCount]) => ({
    name,
    prices: Array(priceCount).fill({}),
    otherUnitPrices: [],
  }));

  const names = sortComparableFirst(items).map(({ name }) => name);

  expect(names).toEqual(['Café', 'Arroz', 'Ovos', 'Sal']);
});
