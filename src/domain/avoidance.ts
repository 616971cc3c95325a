import { ALLERGENS, type Allergen, type AllergenStatus, type Product } from './product';

export interface Avoidances {
  avoidGluten: boolean;
  avoidLactose: boolean;
}

export interface AvoidanceWarning {
  allergen: Allergen;
  level: 'contains' | 'mayContain' | 'notConfirmed';
  hasConflict: boolean;
}

/** `product` is null when it was not found or could not be fetched, which is never safe. */
export function getAllergenStatus(product: Product | null, allergen: Allergen): AllergenStatus {
  if (product === null) return { presence: 'unknown', note: null };
  return allergen === 'gluten'
    ? { presence: product.containsGluten, note: product.glutenNote }
    : { presence: product.containsLactose, note: product.lactoseNote };
}

function getWarningLevel({ presence, note }: AllergenStatus): AvoidanceWarning['level'] {
  if (presence === 'unknown') return 'notConfirmed';
  return note === 'traces' ? 'mayContain' : 'contains';
}

/** Returns one warning for each avoided substance that the product is not known to be free of. */
export function getAvoidanceWarnings(
  product: Product | null,
  avoidances: Avoidances,
): AvoidanceWarning[] {
  const isAvoided = { gluten: avoidances.avoidGluten, lactose: avoidances.avoidLactose };
  return ALLERGENS.flatMap((allergen) => {
    const status = getAllergenStatus(product, allergen);
    if (!isAvoided[allergen] || status.presence === 'no') return [];
    return { allergen, level: getWarningLevel(status), hasConflict: status.note === 'conflict' };
  });
}
