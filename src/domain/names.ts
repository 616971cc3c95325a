export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_STORE_NAME_LENGTH = 60;

export interface ProductIdentity {
  name: string;
  barcode: string | null;
}

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns the name to store and show: one line, single spaces, no invisible characters. */
export function cleanName(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(WHITESPACE_AND_CONTROLS, ' ').trim();
}

/** Returns the key that names are compared by, which ignores case, accents and spacing. */
export function normalizeName(name: string): string {
  return cleanName(name.normalize('NFKD').toLowerCase().replace(COMBINING_MARKS, ''));
}

/** Cuts text that the shopper did not type, such as a product's name, to the item name limit. */
export function truncateItemName(name: string): string {
  return [...cleanName(name)].slice(0, MAX_ITEM_NAME_LENGTH).join('').trimEnd();
}

/** Compares barcodes when both items have one, and normalized names otherwise. */
export function isSameProduct(first: ProductIdentity, second: ProductIdentity): boolean {
  if (first.barcode !== null && second.barcode !== null) return first.barcode === second.barcode;
  return normalizeName(first.name) === normalizeName(second.name);
}

/** Returns the normalized words of a name, without punctuation. */
export function splitNameWords(name: string): string[] {
  return normalizeName(name).match(/[\p{L}\d]+/gu) ?? [];
}

/** Capitalizes the first letter, unless the first word has capitals of its own, as "iFood" does. */
export function capitalizeName(name: string): string {
  const [firstWord = ''] = name.split(' ');
  if (firstWord !== firstWord.toLowerCase()) return name;
  return name.charAt(0).toUpperCase() + name.slice(1);
}
