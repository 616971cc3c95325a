import { parseBarcode } from './barcode';
import vectors from '../../test/vectors.json';

describe('parseBarcode', () => {
  it.each(vectors.barcodes)('agrees with the server on $case', ({ text, expected }) => {
    const parsed = parseBarcode(text);

    expect(parsed.kind === 'product' ? parsed.barcode : null).toBe(expected);
  });

  it('ignores the spaces printed under the bars', () => {
    expect(parseBarcode(' 7 890000 000017\n')).toEqual({
      kind: 'product',
      barcode: '7890000000017',
    });
  });

  it.each([
    ['07838604', '0078000003864'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('expands the UPC-E code %s', (text, barcode) => {
    expect(parseBarcode(text, 'upc_e')).toEqual({ kind: 'product', barcode });
  });

  it('does not expand 8 digits of another scanner type', () => {
    expect(parseBarcode('01234565', 'ean8')).toEqual({ kind: 'product', barcode: '01234565' });
  });

  it('recognizes a weighing label', () => {
    expect(parseBarcode('2000000000008')).toEqual({ kind: 'storeLabel' });
  });

  it.each([
    [' ', 'empty'],
    ['789O000000017', 'notDigits'],
    ['789000', 'wrongLength'],
    ['7890000000018', 'wrongCheckDigit'],
  ])('reports %j as %s', (text, error) => {
    expect(parseBarcode(text)).toEqual({ kind: 'invalid', error });
  });
});
