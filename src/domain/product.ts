import { z } from 'zod';

export const ALLERGENS = ['gluten', 'lactose'] as const;
export const HIGH_IN_NUTRIENTS = ['addedSugar', 'saturatedFat', 'sodium'] as const;

const amountSchema = z.number().nonnegative().nullable();

/** Per 100 g or 100 ml, in grams unless the name says otherwise. A missing value is null. */
const nutrimentsSchema = z.object({
  energyKcal: amountSchema,
  carbohydrates: amountSchema,
  sugars: amountSchema,
  addedSugars: amountSchema,
  fat: amountSchema,
  satFat: amountSchema,
  fiber: amountSchema,
  protein: amountSchema,
  sodiumMg: amountSchema,
});

const presenceSchema = z.enum(['yes', 'no', 'unknown']);

/**
 * Qualifies a presence. `traces` ("may contain") and `conflict` ("the data disagree") go with
 * "yes"; `lactoseFreeDairy` ("lactose-free, contains milk") goes with "no".
 */
const allergenNoteSchema = z.enum(['traces', 'conflict', 'lactoseFreeDairy']);

export const productSchema = z.object({
  barcode: z.string(),
  /** Null when the record has no name, so the shopper has to give one before adding it. */
  name: z.string().nullable(),
  brand: z.string().nullable(),
  imageUrl: z.string().nullable(),
  /** The pack size as printed, such as "395 g". */
  quantityText: z.string().nullable(),
  /** The most specific of `categoryTags`. */
  categoryTag: z.string().nullable(),
  categoryTags: z.array(z.string()),
  ingredientsText: z.string().nullable(),
  nutriments: nutrimentsSchema,
  isLiquid: z.boolean(),
  /** Whether `nutriments` describe the product as prepared rather than as sold. */
  isPrepared: z.boolean(),
  containsGluten: presenceSchema,
  glutenNote: allergenNoteSchema.nullable(),
  containsLactose: presenceSchema,
  lactoseNote: allergenNoteSchema.nullable(),
  score: z.number().int().min(0).max(100).nullable(),
  highIn: z.array(z.enum(HIGH_IN_NUTRIENTS)),
  nutriScore: z.enum(['a', 'b', 'c', 'd', 'e']).nullable(),
  novaGroup: z.literal([1, 2, 3, 4]).nullable(),
  /** An ISO 8601 instant. */
  fetchedAt: z.iso.datetime({ offset: true }),
  source: z.enum(['database', 'manual']),
});

export type Product = z.infer<typeof productSchema>;
export type Nutriments = z.infer<typeof nutrimentsSchema>;
export type Presence = z.infer<typeof presenceSchema>;
export type AllergenNote = z.infer<typeof allergenNoteSchema>;
export type Allergen = (typeof ALLERGENS)[number];
export type HighInNutrient = (typeof HIGH_IN_NUTRIENTS)[number];

export interface AllergenStatus {
  presence: Presence;
  note: AllergenNote | null;
}

export type ProductsByBarcode = Record<string, Product>;
