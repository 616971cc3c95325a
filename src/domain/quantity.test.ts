import {
  convertQuantity,
  formatMeasure,
  parseQuantity,
  sumQuantities,
  type Unit,
} from './quantity';
import vectors from '../../test/vectors.json';

describe('parseQuantity', () => {
  it.each([
    ['1,5', 'kg', '1.5'],
    ['1.500', 'kg', '1.5'],
    ['1.500', 'g', '1500'],
    ['0.500', 'un', '0.5'],
    [' 02 ', 'un', '2'],
  ] as const)('reads %j %s as %s', (text, unit, value) => {
    expect(parseQuantity(text, unit)).toEqual({ ok: true, value });
  });

  it.each([
    ['0,0', 'notPositive'],
    ['100000', 'tooLarge'],
    ['0,00001', 'tooPrecise'],
  ])('reports %j as %s', (text, error) => {
    expect(parseQuantity(text, 'un')).toEqual({ ok: false, error });
  });

  it('accepts zero when allowed', () => {
    expect(parseQuantity('0', 'un', { allowZero: true })).toEqual({ ok: true, value: '0' });
  });
});

describe('convertQuantity', () => {
  it.each(vectors.conversions)('converts $quantity $unit to $targetUnit', (vector) => {
    const measure = { quantity: vector.quantity, unit: vector.unit as Unit };

    expect(convertQuantity(measure, vector.targetUnit as Unit)).toBe(vector.expected);
  });
});

describe('sumQuantities', () => {
  it("sums in the target's unit", () => {
    expect(sumQuantities({ quantity: '1', unit: 'kg' }, { quantity: '250', unit: 'g' })).toBe(
      '1.25',
    );
  });

  it('returns null when the units do not convert', () => {
    expect(sumQuantities({ quantity: '1', unit: 'kg' }, { quantity: '1', unit: 'un' })).toBeNull();
  });

  it('returns null when the sum exceeds the limit', () => {
    expect(
      sumQuantities({ quantity: '500', unit: 'g' }, { quantity: '100', unit: 'kg' }),
    ).toBeNull();
  });
});

describe('formatMeasure', () => {
  it('uses a decimal comma and no trailing zeros', () => {
    expect(formatMeasure({ quantity: '1.5000', unit: 'l' })).toBe('1,5 L');
  });
});
