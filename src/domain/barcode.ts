export type BarcodeError = 'empty' | 'notDigits' | 'wrongLength' | 'wrongCheckDigit';

export type ParsedBarcode =
  | { kind: 'product'; barcode: string }
  /** A store's own weighing label. It identifies no product, so it is never looked up or saved. */
  | { kind: 'storeLabel' }
  | { kind: 'invalid'; error: BarcodeError };

const GTIN_LENGTHS = [8, 12, 13, 14];
const SEPARATORS = /[\s.\-\u200b-\u200f]/g;

/** Returns the form that Open Food Facts uses: no leading zeros, then padded to 8 or 13 digits. */
export function normalizeBarcode(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum > 0 && weightedSum % 10 === 0;
}

/** Restores the zeros that UPC-E suppresses. The sixth data digit says where they belong. */
function expandUpcE(digits: string): string {
  const layoutDigit = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  if (layoutDigit <= '2') {
    return `${digits.slice(0, 3)}${layoutDigit}0000${digits.slice(3, 6)}${checkDigit}`;
  }
  if (layoutDigit <= '4') {
    const splitIndex = Number(layoutDigit) + 1;
    return `${digits.slice(0, splitIndex)}00000${digits.slice(splitIndex, 6)}${checkDigit}`;
  }
  return `${digits.slice(0, 6)}0000${layoutDigit}${checkDigit}`;
}

/** Parses a typed or scanned code. `scannerType` is the symbology that the camera reported. */
export function parseBarcode(text: string, scannerType?: string): ParsedBarcode {
  const input = text.replace(SEPARATORS, '');
  if (input === '') return { kind: 'invalid', error: 'empty' };
  if (!/^\d+$/.test(input)) return { kind: 'invalid', error: 'notDigits' };
  if (!GTIN_LENGTHS.includes(input.length)) return { kind: 'invalid', error: 'wrongLength' };

  const digits = scannerType === 'upc_e' && input.length === 8 ? expandUpcE(input) : input;
  if (!hasValidCheckDigit(digits)) return { kind: 'invalid', error: 'wrongCheckDigit' };

  const barcode = normalizeBarcode(digits);
  if (barcode.length === 13 && barcode.startsWith('2')) return { kind: 'storeLabel' };
  return { kind: 'product', barcode };
}
