import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { measureFields, parseMeasureFields } from '@/components/ui/fields/fieldSchemas';
import { formatQuantity, type Measure } from '@/domain/quantity';

/** Outputs the pack size, or null while it is switched off. */
export const packSizeSchema = z
  .object({ hasPackSize: z.boolean(), ...measureFields })
  .transform(({ hasPackSize, ...measure }, context): Measure | null =>
    hasPackSize ? parseMeasureFields(measure, context) : null,
  );

export function usePackSizeForm(packSize: Measure | null) {
  return useForm({
    resolver: zodResolver(packSizeSchema),
    defaultValues: {
      hasPackSize: packSize !== null,
      quantity: formatQuantity(packSize?.quantity ?? '1'),
      unit: packSize?.unit ?? 'un',
    },
  });
}
