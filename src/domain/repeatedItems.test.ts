import { getRepeatedItems } from './repeatedItems';

const EGGS = { name: 'Ovos', barcode: null, quantity: '2', unit: 'un', receiptLine: null } as const;

describe('getRepeatedItems', () => {
  it('sums the lines of one product', () => {
    expect(getRepeatedItems([EGGS, EGGS])).toMatchObject([{ name: 'Ovos', quantity: '4' }]);
  });

  it('does not repeat an unlinked line in capitals', () => {
    const line = { ...EGGS, name: 'OVO BCO', receiptLine: { description: 'OVO BCO', link: null } };

    expect(getRepeatedItems([line])).toMatchObject([{ name: 'Ovo bco' }]);
  });

  it.each([
    ['30', 'un', '60'],
    ['5', 'kg', '2'],
  ] as const)('repeats 2 packs of %s %s as %s un', (quantity, unit, expected) => {
    const receiptLine = { description: 'OVO BCO', link: { packSize: { quantity, unit } } };

    expect(getRepeatedItems([{ ...EGGS, receiptLine }])).toMatchObject([{ quantity: expected }]);
  });
});
