import { z } from 'zod';

import { cleanName, MAX_STORE_NAME_LENGTH } from '@/domain/names';
import { i18n } from '@/i18n';

const textSchema = z
  .string()
  .overwrite(cleanName)
  .max(MAX_STORE_NAME_LENGTH, { error: () => i18n.t('stores.tooLong') });

export const storeFormSchema = z.object({
  name: textSchema.min(1, { error: () => i18n.t('stores.nameEmpty') }),
  city: textSchema.transform((city) => city || null),
});
