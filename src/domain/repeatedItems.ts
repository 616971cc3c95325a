import { normalizeName, type ProductIdentity } from './names';
import { applyPackSize } from './packSize';
import { getPurchaseItemName } from './purchaseItemName';
import { sumQuantities, type Measure } from './quantity';

type RepeatedItem = ProductIdentity & Measure;

interface BoughtItem extends RepeatedItem {
  receiptLine: { description: string; link: { packSize: Measure | null } | null } | null;
}

/** A tray linked as 30 un is 30 eggs on the list, as it is in stock. */
function getListQuantity(item: BoughtItem): string {
  const contents = applyPackSize(item, item.receiptLine?.link?.packSize ?? null);
  return contents.unit === item.unit ? contents.quantity : item.quantity;
}

/** Returns what repeating a purchase adds to the list. A product's several lines become one. */
export function getRepeatedItems(items: readonly BoughtItem[]): RepeatedItem[] {
  const repeatedItems: RepeatedItem[] = [];
  const itemsByKey = new Map<string, RepeatedItem>();
  for (const item of items) {
    const { barcode, unit } = item;
    const name = getPurchaseItemName(item);
    const addition = { name, barcode, unit, quantity: getListQuantity(item) };
    const key = `${unit} ${barcode ?? normalizeName(name)}`;
    const target = itemsByKey.get(key);
    const sum = target && sumQuantities(target, addition);
    if (target && sum) {
      target.quantity = sum;
    } else {
      repeatedItems.push(addition);
      itemsByKey.set(key, addition);
    }
  }
  return repeatedItems;
}
