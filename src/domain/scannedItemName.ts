import { capitalizeName, type ProductIdentity, truncateItemName } from './names';
import type { Product } from './product';

/** Saved rows are recognized by these prefixes, so they must not change. */
const PROVISIONAL_PREFIXES = { 'pt-BR': 'Produto', en: 'Product' };

/** Returns the name that a scan is saved under until its product's name is known. */
export function createProvisionalName(
  barcode: string,
  language: keyof typeof PROVISIONAL_PREFIXES,
): string {
  return `${PROVISIONAL_PREFIXES[language]} ${barcode}`;
}

export function hasProvisionalName({ name, barcode }: ProductIdentity): boolean {
  if (barcode === null || !name.endsWith(barcode)) return false;
  return Object.values(PROVISIONAL_PREFIXES).some((prefix) => name === `${prefix} ${barcode}`);
}

/** Returns the product's name as an item name, or '' when it has none. */
export function getProductItemName(product: Product | undefined): string {
  return truncateItemName(capitalizeName(product?.name ?? ''));
}
