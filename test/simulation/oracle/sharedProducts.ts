import type { Journal } from '../journal';
import type { Outcome } from '../outcome';

/** A product that both phones added is one row, and no part of its quantity disappears. */
export function* checkSharedProducts(outcome: Outcome, journal: Journal): Generator<string> {
  const listedItems = outcome.snapshot.list?.items ?? [];
  const purchasedItems = outcome.purchases.flatMap(({ items }) => items);

  for (const [name, expected] of journal.sharedQuantities) {
    const getQuantities = (items: { name: string; quantity: string }[]) =>
      items.filter((item) => item.name === name).map(({ quantity }) => Number(quantity));
    const listed = getQuantities(listedItems);
    const purchased = getQuantities(purchasedItems);
    const total = [...listed, ...purchased].reduce((sum, quantity) => sum + quantity, 0);
    // A purchase records what its shopper saw, which may be the summed row or one phone's share.
    const isTotalCorrect = purchased.length > 0 ? total >= expected : total === expected;
    const isOneRow = listed.length === 1 || journal.toggledSharedNames.has(name);
    if (!isTotalCorrect || !isOneRow) {
      yield `Wrong merge: ${name} is listed as [${listed}] and bought as [${purchased}]; expected ${expected}`;
    }
  }
}
