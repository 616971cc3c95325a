import { z } from 'zod';

import {
  itemNameFieldSchema,
  measureFields,
  parseMeasureFields,
  priceFieldSchema,
} from '@/components/ui/fieldSchemas';
import { formatPriceText } from '@/components/ui/usePriceInput';
import { formatQuantity } from '@/domain/quantity';
import type { ListItem } from '@/types/api';

export const itemFormSchema = z
  .object({ name: itemNameFieldSchema, ...measureFields, pricePaid: priceFieldSchema })
  .transform(parseMeasureFields);

export function getItemFormValues(item: ListItem): z.input<typeof itemFormSchema> {
  return {
    name: item.name,
    quantity: formatQuantity(item.quantity),
    unit: item.unit,
    pricePaid: formatPriceText(item.pricePaid),
  };
}
