import {
  calculateLineTotal,
  calculateTotal,
  calculateUnitPrice,
  formatMoney,
  parsePrice,
} from './money';
import type { Unit } from './quantity';
import vectors from '../../test/vectors.json';

describe('parsePrice', () => {
  it.each([
    ['5,49', '5.49'],
    ['5.49', '5.49'],
    ['5', '5.00'],
    ['5,', '5.00'],
    [',5', '0.50'],
    ['0', '0.00'],
    ['R$\u00a01.234,56 ', '1234.56'],
    ['1,234.56', '1234.56'],
    ['1.234', '1234.00'],
    ['99.999,99', '99999.99'],
  ])('reads %j as %s', (text, value) => {
    expect(parsePrice(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['R$ ', 'empty'],
    ['-1', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['100000', 'tooLarge'],
    ['5,499', 'tooPrecise'],
  ])('reports %j as %s', (text, error) => {
    expect(parsePrice(text)).toEqual({ ok: false, error });
  });
});

describe('formatMoney', () => {
  it.each([
    ['0', 'R$\u00a00,00'],
    ['11.5', 'R$\u00a011,50'],
    ['1234567.89', 'R$\u00a01.234.567,89'],
    ['-3.2', '-R$\u00a03,20'],
  ])('formats %s as %s', (amount, expected) => {
    expect(formatMoney(amount)).toBe(expected);
  });
});

describe('calculateLineTotal', () => {
  it.each(vectors.lineTotals)('agrees with the server on $case', (vector) => {
    expect(calculateLineTotal({ ...vector, unit: vector.unit as Unit })).toBe(vector.expected);
  });
});

describe('calculateUnitPrice', () => {
  it.each(vectors.unitPrices)('divides $lineTotal by $quantity $unit', (vector) => {
    const measure = { quantity: vector.quantity, unit: vector.unit as Unit };

    expect(calculateUnitPrice(vector.lineTotal, measure)).toBe(vector.expected);
  });
});

describe('calculateTotal', () => {
  it('rounds each line before summing', () => {
    const item = { quantity: '0.5', unit: 'kg', pricePaid: '2.01' } as const;

    expect(calculateTotal([item, item])).toBe('2.02');
  });

  it('adds nothing for an item without a price', () => {
    expect(calculateTotal([{ quantity: '2', unit: 'un', pricePaid: null }])).toBe('0.00');
  });
});
