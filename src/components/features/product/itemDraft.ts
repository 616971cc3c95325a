import { capitalizeName, truncateItemName } from '@/domain/names';
import type { Product } from '@/domain/product';

/** What a scan tells about an item. `name` is empty when the shopper has to give one. */
export interface ItemDraft {
  name: string;
  barcode: string | null;
  categoryTags: string[];
}

export function createItemDraft(barcode: string | null, product?: Product): ItemDraft {
  return {
    name: truncateItemName(capitalizeName(product?.name ?? '')),
    barcode,
    categoryTags: product?.categoryTags ?? [],
  };
}
