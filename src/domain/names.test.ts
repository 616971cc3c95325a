import { isSameProduct, normalizeName, truncateItemName } from './names';
import vectors from '../../test/vectors.json';

describe('normalizeName', () => {
  it.each(vectors.names)('agrees with the server on $case', ({ name, expected }) => {
    expect(normalizeName(name)).toBe(expected);
  });
});

describe('truncateItemName', () => {
  it('cuts at the limit without splitting a character', () => {
    expect(truncateItemName(`${'a'.repeat(119)}🍎🍎`)).toBe(`${'a'.repeat(119)}🍎`);
  });
});

describe('isSameProduct', () => {
  const sugar = { name: 'Açúcar', barcode: '7890000000017' };

  it('matches equal barcodes under different names', () => {
    expect(isSameProduct(sugar, { ...sugar, name: 'Cristal 1 kg' })).toBe(true);
  });

  it('separates different barcodes under one name', () => {
    expect(isSameProduct(sugar, { ...sugar, barcode: '78900004' })).toBe(false);
  });

  it('compares normalized names when a barcode is missing', () => {
    expect(isSameProduct(sugar, { name: ' ACUCAR', barcode: null })).toBe(true);
  });
});
