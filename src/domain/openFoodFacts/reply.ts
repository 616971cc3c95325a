import { z } from 'zod';

import { detectAllergens, type LabelTexts } from '../allergens/detect';
import { getHighInNutrients } from '../highIn';
import { productSchema, type Product } from '../product';
import { calculateScore } from '../score';
import { isLiquidProduct } from './liquid';
import { readNutriments } from './nutriments';
import { recordSchema, type ProductRecord } from './record';

export type ProductReply =
  | { kind: 'found'; product: Product }
  | { kind: 'notFound' }
  /** Anything else, such as an HTML error page or a rate-limit reply. */
  | { kind: 'invalid' };

/** The values of the request's `fields` parameter. */
export const PRODUCT_FIELDS = Object.keys(recordSchema.shape);

const replySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal(0) }),
  z.object({ status: z.literal(1), product: recordSchema }),
]);

const LANGUAGE_PREFIX = /^[a-z]{2,3}:/;
/** Tags from the taxonomy are lowercase English. The others are contributors' free text. */
const TAXONOMY_TAG = /^en:[a-z0-9-]+$/;

function removeLanguagePrefixes(tags: string[]): string[] {
  return tags.map((tag) => tag.replace(LANGUAGE_PREFIX, ''));
}

function getLabelTexts(record: ProductRecord): LabelTexts {
  const names = [record.product_name_pt, record.product_name, record.generic_name];
  const ingredients = [record.ingredients_text_pt, record.ingredients_text];
  return {
    names: names.filter((text) => text !== null),
    ingredients: ingredients.filter((text) => text !== null),
    categories: removeLanguagePrefixes(record.categories_tags),
    allergens: removeLanguagePrefixes(record.allergens_tags),
    traces: removeLanguagePrefixes(record.traces_tags),
    labels: removeLanguagePrefixes(record.labels_tags),
  };
}

function getMostSpecificCategory(tags: string[]): string | null {
  return tags.filter((tag) => TAXONOMY_TAG.test(tag)).at(-1) ?? tags.at(-1) ?? null;
}

function mapRecord(record: ProductRecord, barcode: string, fetchedAt: Date): Product {
  const { nutriments, isPrepared } = readNutriments(record.nutriments);
  const nutrition = { nutriments, isLiquid: isLiquidProduct(record, isPrepared) };
  const labelTexts = getLabelTexts(record);
  const { gluten, lactose } = detectAllergens(labelTexts);
  return {
    barcode,
    name: labelTexts.names[0] ?? null,
    brand: record.brands?.split(',')[0]?.trim() || null,
    imageUrl: record.image_url,
    quantityText: record.quantity,
    categoryTag: getMostSpecificCategory(record.categories_tags),
    categoryTags: record.categories_tags,
    // Open Food Facts marks emphasis with underscores.
    ingredientsText: labelTexts.ingredients[0]?.replace(/_/g, '') || null,
    ...nutrition,
    isPrepared,
    containsGluten: gluten.presence,
    glutenNote: gluten.note,
    containsLactose: lactose.presence,
    lactoseNote: lactose.note,
    score: calculateScore(nutrition),
    highIn: getHighInNutrients(nutrition),
    nutriScore: productSchema.shape.nutriScore.catch(null).parse(record.nutriscore_grade),
    novaGroup: productSchema.shape.novaGroup.catch(null).parse(Number(record.nova_group)),
    fetchedAt: fetchedAt.toISOString(),
    source: 'database',
  };
}

/** Interprets the body of a v2 product reply, whatever its HTTP status. */
export function parseProductReply(body: unknown, barcode: string, fetchedAt: Date): ProductReply {
  const { data: reply } = replySchema.safeParse(body);
  if (reply === undefined) return { kind: 'invalid' };
  if (reply.status === 0) return { kind: 'notFound' };
  return { kind: 'found', product: mapRecord(reply.product, barcode, fetchedAt) };
}
