import Big from 'big.js';
import { z } from 'zod';

import {
  itemNameFieldSchema,
  measureFields,
  parseMeasureFields,
  priceFieldSchema,
} from '@/components/ui/fields/fieldSchemas';
import { formatPriceText } from '@/components/ui/fields/usePriceInput';
import { calculateUnitPrice, MAX_PRICE } from '@/domain/money';
import { formatQuantity, getPricingUnit, getUnitLabel } from '@/domain/quantity';
import { i18n } from '@/i18n';
import { getEffectiveChanges } from '@/stores/listItemChanges';
import type { ListItem, ListItemChanges } from '@/types/api';

export const itemFormSchema = z
  .object({
    name: itemNameFieldSchema,
    ...measureFields,
    /** The field that holds the price. A counted item has no scale label. */
    priceField: z.enum(['pricePaid', 'lineTotal']),
    pricePaid: priceFieldSchema,
    lineTotal: priceFieldSchema,
  })
  .transform(parseMeasureFields)
  .transform(({ priceField, ...item }, context) => {
    if (priceField === 'pricePaid' || item.unit === 'un') return { ...item, lineTotal: null };
    if (item.lineTotal === null) return { ...item, pricePaid: null };

    const pricePaid = calculateUnitPrice(item.lineTotal, item);
    if (new Big(pricePaid).lte(MAX_PRICE)) return { ...item, pricePaid };
    const unit = getUnitLabel(getPricingUnit(item.unit));
    const message = i18n.t('listItem.unitPriceTooLarge', { unit });
    context.addIssue({ code: 'custom', path: ['lineTotal'], message });
    return z.NEVER;
  });

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type EditedItem = z.output<typeof itemFormSchema>;

export function getItemFormValues(item: ListItem): ItemFormValues {
  return {
    name: item.name,
    quantity: formatQuantity(item.quantity),
    unit: item.unit,
    priceField: item.lineTotal === null ? 'pricePaid' : 'lineTotal',
    pricePaid: formatPriceText(item.pricePaid),
    lineTotal: formatPriceText(item.lineTotal),
  };
}

/** Compares with the item as the editor opened it, which keeps what another phone changed since. */
export function getItemChanges(openedItem: ListItem, editedItem: EditedItem): ListItemChanges {
  const changes = getEffectiveChanges(openedItem, editedItem);
  const isNewlyPriced = Boolean(changes.pricePaid ?? changes.lineTotal);
  return {
    ...changes,
    // Restated, because a new weight alone would discard the label's total.
    ...(editedItem.lineTotal !== null && { lineTotal: editedItem.lineTotal }),
    ...(isNewlyPriced && { inCart: true }),
  };
}
