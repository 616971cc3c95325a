import { normalizeName } from '../names';
import type { ProductRecord } from './record';

const ICE_CREAM_CATEGORIES = ['en:ice-creams', 'en:ice-creams-and-sorbets', 'en:frozen-desserts'];
const ICE_CREAM_NAME = /^(sorvete|picole|sorbet|gelato)\b/;

/** Open Food Facts files these under beverages or milks, although they are sold dry. */
const POWDER_CATEGORIES = [
  'en:beverage-preparations',
  'en:cocoa-and-chocolate-powders',
  'en:dehydrated-beverages',
  'en:dried-products',
  'en:ground-coffees',
  'en:instant-beverages',
  'en:instant-coffees',
  'en:milk-powders',
  'en:tea-bags',
  'en:tea-leaves',
];
const POWDER_NAME = /\b(po|soluvel|moido|powder|powdered|polvo|poudre)\b/;

const LIQUID_CATEGORIES = [
  'en:alcoholic-beverages',
  'en:carbonated-drinks',
  'en:dairy-drinks',
  'en:energy-drinks',
  'en:iced-teas',
  'en:juices-and-nectars',
  'en:plant-based-milk-alternatives',
  'en:plant-milks',
  'en:sodas',
  'en:uht-milks',
  'en:waters',
];
/** These also hold coffee, tea and condensed milk, so they count only when nothing says grams. */
const BROAD_LIQUID_CATEGORIES = ['en:beverages', 'en:milks', 'en:vegetable-oils', 'en:vinegars'];

const VOLUME_UNIT = /^(ml|cl|dl|l|lt|lts|litros?|litres?|liters?|mililitros?|fl)$/;
const MASS_UNIT = /^(mg|g|gr|grs|kg|gramas?|grams?|quilos?|kilos?|oz|lbs?)$/;

/** Returns whether the first unit in `text` is a volume, or null if it has no unit. */
function hasVolumeUnit(text: string | null): boolean | null {
  const words = text?.toLowerCase().match(/[a-z]+/g) ?? [];
  const unit = words.find((word) => VOLUME_UNIT.test(word) || MASS_UNIT.test(word));
  return unit === undefined ? null : VOLUME_UNIT.test(unit);
}

/** Decides which "high in" thresholds apply. */
export function isLiquidProduct(record: ProductRecord, isPrepared: boolean): boolean {
  const name = normalizeName(record.product_name_pt ?? record.product_name ?? '');
  const hasCategory = (tags: string[]) => tags.some((tag) => record.categories_tags.includes(tag));

  // Ice cream is sold by the litre.
  if (hasCategory(ICE_CREAM_CATEGORIES) || ICE_CREAM_NAME.test(name)) return false;

  const isSoldByVolume =
    hasVolumeUnit(record.product_quantity_unit) ?? hasVolumeUnit(record.quantity);
  if (isSoldByVolume !== null) return isSoldByVolume;
  if (hasCategory(POWDER_CATEGORIES) || POWDER_NAME.test(name)) return false;

  const basis = isPrepared ? record.nutrition_data_prepared_per : record.nutrition_data_per;
  // "100g" is the entry form's default, so it does not overrule a category that is always a drink.
  if (basis === '100ml' || hasCategory(LIQUID_CATEGORIES)) return true;
  return basis !== '100g' && hasCategory(BROAD_LIQUID_CATEGORIES);
}
