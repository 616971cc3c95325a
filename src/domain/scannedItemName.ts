import { capitalizeName, type ProductIdentity, truncateItemName } from './names';
import type { Product, ProductsByBarcode } from './product';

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

export interface NameChanges {
  name: string;
  categoryTags?: string[];
}

/** Returns what replaces `item`'s provisional name. Null if it has none, or its product is unknown. */
export function findNameChanges(
  item: ProductIdentity,
  products: ProductsByBarcode,
): NameChanges | null {
  if (!hasProvisionalName(item)) return null;
  const product = products[item.barcode ?? ''];
  const name = getProductItemName(product);
  return name ? { name, categoryTags: product?.categoryTags } : null;
}
