import { decode } from 'html-entities';
import { z } from 'zod';

import { cleanName } from '../names';

/** Bounds the time spent on a record and the size of its cache entry. Real labels are far shorter. */
const MAX_TEXT_LENGTH = 20_000;

/** Any field can be absent, empty or of another type, and one bad field must not lose the rest. */
const textSchema = z
  .union([z.string(), z.number()])
  .transform((value) => cleanName(decode(String(value).slice(0, MAX_TEXT_LENGTH))) || null)
  .catch(null);

const tagsSchema = z
  .array(textSchema)
  .transform((tags) => tags.filter((tag) => tag !== null))
  .catch([]);

export const recordSchema = z.object({
  product_name: textSchema,
  product_name_pt: textSchema,
  generic_name: textSchema,
  brands: textSchema,
  image_url: z
    .url({ protocol: /^https?$/ })
    .nullable()
    .catch(null),
  quantity: textSchema,
  product_quantity_unit: textSchema,
  categories_tags: tagsSchema,
  ingredients_text: textSchema,
  ingredients_text_pt: textSchema,
  allergens_tags: tagsSchema,
  traces_tags: tagsSchema,
  labels_tags: tagsSchema,
  nutriments: z.record(z.string(), z.unknown()).catch({}),
  nutrition_data_per: textSchema,
  nutrition_data_prepared_per: textSchema,
  nutriscore_grade: textSchema,
  nova_group: textSchema,
});

export type ProductRecord = z.infer<typeof recordSchema>;
