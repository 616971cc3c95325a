import type { Category } from '@/types/api';

/** In the order of a walk through a store. */
export const CATEGORIES = [
  'produce',
  'bakery',
  'meat',
  'dairy',
  'pantry',
  'snacks',
  'beverages',
  'frozen',
  'cleaning',
  'personal_care',
  'pet',
  'other',
] as const satisfies Category[];
