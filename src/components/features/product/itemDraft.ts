import type { Product } from '@/domain/product';
import { getProductItemName } from '@/domain/scannedItemName';

/** What a scan tells about an item. `name` is empty when the shopper has to give one. */
export interface ItemDraft {
  name: string;
  barcode: string | null;
  categoryTags: string[];
}

export function createItemDraft(barcode: string | null, product?: Product): ItemDraft {
  return {
    name: getProductItemName(product),
    barcode,
    categoryTags: product?.categoryTags ?? [],
  };
}
