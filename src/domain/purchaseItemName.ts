import { capitalizeName } from './names';

interface NamedItem {
  name: string;
  receiptLine: { description: string } | null;
}

/**
 * Returns the name for the list or the stock. A printed description loses its capitals and nothing
 * else, so that its normalized name still matches the same line on the next receipt.
 */
export function getPurchaseItemName({ name, receiptLine }: NamedItem): string {
  const isPrintedInCapitals = name === receiptLine?.description && name === name.toUpperCase();
  return isPrintedInCapitals ? capitalizeName(name.toLowerCase()) : name;
}
