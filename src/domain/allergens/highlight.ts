import { getAllergenStatus } from '../avoidance';
import type { Allergen, Product } from '../product';
import { findMentions } from './mentions';
import type { Subject } from './vocabulary';

export interface IngredientSegment {
  text: string;
  /** The substance that this text is evidence of, or null for plain text. */
  allergen: Allergen | null;
}

const SUBJECT_ALLERGENS: Record<Subject, Allergen | null> = {
  gluten: 'gluten',
  glutenGrain: 'gluten',
  oats: 'gluten',
  lactose: 'lactose',
  dairy: 'lactose',
  lactase: null,
};

/** Splits the ingredients so that the words behind a "yes" can be highlighted. */
export function splitIngredients(product: Product): IngredientSegment[] {
  const text = product.ingredientsText ?? '';
  const segments: IngredientSegment[] = [];
  let offset = 0;
  for (const { subject, certainty, start, end } of findMentions(text)) {
    const allergen = SUBJECT_ALLERGENS[subject];
    if (allergen === null || certainty === 'absent' || start < offset) continue;
    if (getAllergenStatus(product, allergen).presence !== 'yes') continue;
    segments.push(
      { text: text.slice(offset, start), allergen: null },
      { text: text.slice(start, end), allergen },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), allergen: null });
  return segments.filter((segment) => segment.text !== '');
}
