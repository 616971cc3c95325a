import { isSameProduct, normalizeName, type ProductIdentity } from '@/domain/names';

import { memoizeByIdentity } from './memoizeByIdentity';

// A long paste compares every line with every row, so each name is normalized only once.
const getNameKey = memoizeByIdentity(({ name }: ProductIdentity) => normalizeName(name));

/** Returns the items that are the same product as `product`, barcode matches first. */
export function findSameProducts<Item extends ProductIdentity>(
  items: readonly Item[],
  product: ProductIdentity,
): Item[] {
  const hasSameBarcode = (item: Item) => item.barcode !== null && item.barcode === product.barcode;
  const nameKey = getNameKey(product);
  const nameMatches = items.filter(
    (item) => !hasSameBarcode(item) && getNameKey(item) === nameKey && isSameProduct(item, product),
  );
  return [...items.filter(hasSameBarcode), ...nameMatches];
}
