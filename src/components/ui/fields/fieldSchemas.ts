import { z } from 'zod';

import { parsePrice } from '@/domain/money';
import { cleanName, MAX_ITEM_NAME_LENGTH } from '@/domain/names';
import { type Measure, parseQuantity, type Unit, UNITS } from '@/domain/quantity';
import { i18n } from '@/i18n';

// Each schema takes the text as typed, and translates its message when it validates.

export const itemNameFieldSchema = z
  .string()
  .transform(cleanName)
  .pipe(
    z
      .string()
      .min(1, { error: () => i18n.t('fields.nameError.empty') })
      .max(MAX_ITEM_NAME_LENGTH, { error: () => i18n.t('fields.nameError.tooLong') }),
  );

/** Outputs a decimal string, or null for an empty field. */
export const priceFieldSchema = z.string().transform((text, context) => {
  const parsed = parsePrice(text);
  if (parsed.ok) return parsed.value;
  if (parsed.error === 'empty') return null;
  context.addIssue(i18n.t(`fields.priceError.${parsed.error}`));
  return z.NEVER;
});

/** The fields that `parseMeasureFields` reads. Spread them into the form's object schema. */
export const measureFields = { quantity: z.string(), unit: z.enum(UNITS) };

/** Transforms a whole form, because the meaning of "1.500" depends on the unit. */
export function parseMeasureFields<T extends { quantity: string; unit: Unit }>(
  values: T,
  context: z.RefinementCtx,
  options?: { allowZero: boolean },
): T & Measure {
  const parsed = parseQuantity(values.quantity, values.unit, options);
  if (parsed.ok) return { ...values, quantity: parsed.value };
  context.addIssue({
    code: 'custom',
    path: ['quantity'],
    message: i18n.t(`fields.quantityError.${parsed.error}`),
  });
  return z.NEVER;
}
