import Big from 'big.js';

import { sumQuantities } from '@/domain/quantity';
import type { ListItem, ListItemChanges, NewListItem } from '@/types/api';

function isSameAmount(first: string | null, second: string | null): boolean {
  return first === null || second === null ? first === second : new Big(first).eq(second);
}

/** Reduces `changes` to the fields that differ, so that it overwrites no other phone's edit. */
export function getEffectiveChanges(item: ListItem, changes: ListItemChanges): ListItemChanges {
  const { name, barcode, quantity, unit, inCart, pricePaid, lineTotal } = { ...item, ...changes };
  const { categoryTags } = changes;
  const isProductChanged = name !== item.name || barcode !== item.barcode;
  const isMeasureChanged = unit !== item.unit || !isSameAmount(quantity, item.quantity);
  const isPriceChanged = !isSameAmount(pricePaid, item.pricePaid);
  // A scale label's total describes one weight at one price.
  const affectsLabel = isMeasureChanged || isPriceChanged;
  const nextLineTotal = affectsLabel && changes.lineTotal === undefined ? null : lineTotal;
  // Restated for a weighed item even if unchanged, since another phone may have entered one.
  const sendsLineTotal =
    (affectsLabel && (unit !== 'un' || item.unit !== 'un')) ||
    !isSameAmount(nextLineTotal, item.lineTotal);

  return {
    ...(name !== item.name && { name }),
    ...(barcode !== item.barcode && { barcode }),
    ...(isProductChanged && categoryTags && { categoryTags }),
    // Sent as a pair: one phone's 500 with another phone's kg would be neither's intent.
    ...(isMeasureChanged && { quantity, unit }),
    ...(inCart !== item.inCart && { inCart }),
    ...(isPriceChanged && { pricePaid }),
    ...(sendsLineTotal && { lineTotal: nextLineTotal }),
  };
}

/**
 * Returns the changes that fold `addition` into `item`, which is the same product and still to buy.
 * Returns null when their quantities cannot be summed.
 */
export function getMergeChanges(item: ListItem, addition: NewListItem): ListItemChanges | null {
  const identity = {
    barcode: item.barcode ?? addition.barcode,
    categoryTags: addition.categoryTags,
  };
  if (addition.inCart) {
    // The shopper is picking up the planned item, so the actual amount replaces the planned one.
    const { quantity, unit, pricePaid, lineTotal } = addition;
    return { ...identity, quantity, unit, pricePaid, lineTotal, inCart: true };
  }
  const quantity = sumQuantities(item, addition);
  return quantity === null ? null : { ...identity, quantity };
}

/** Returns the changes that revert `changes` on `item`. */
export function getInverseChanges<Item extends object>(item: Item, changes: object): Partial<Item> {
  const fields = Object.entries(item).filter(([field]) => field in changes);
  return Object.fromEntries(fields) as Partial<Item>;
}
