import { parseQuantity } from './quantity';

const LEADING_NUMBER = /^([\d.,]+) ?(?:[x×]|un|kg|g|l|ml)? \D/i;
const TRAILING_COUNT = / [x×] ?(\d+)$/i;

/**
 * `parseListEntry` leaves a quantity that is past a limit in the name, as in "100000 arroz".
 * Returns which limit that is, or null when `name` has no such quantity.
 */
export function findQuantityLimitError(name: string): 'tooLarge' | 'tooPrecise' | null {
  const quantityText = (LEADING_NUMBER.exec(name) ?? TRAILING_COUNT.exec(name))?.[1];
  if (quantityText === undefined) return null;
  const parsed = parseQuantity(quantityText, 'un');
  if (parsed.ok) return null;
  return parsed.error === 'tooLarge' || parsed.error === 'tooPrecise' ? parsed.error : null;
}
