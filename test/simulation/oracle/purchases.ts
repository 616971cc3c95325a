import type { ListItem, Purchase } from '@/types/api';

import type { CheckoutRecord, Journal } from '../journal';
import type { Outcome } from '../outcome';

/** The server cannot tell a request's transit time from clock offset. */
const TIME_TOLERANCE_MS = 120_000;

function* checkContents(purchase: Purchase, checkout: CheckoutRecord): Generator<string> {
  if (Math.abs(Date.parse(purchase.purchasedAt) - checkout.timeMs) > TIME_TOLERANCE_MS) {
    const expected = new Date(checkout.timeMs).toISOString();
    yield `Wrong purchase: purchasedAt is ${purchase.purchasedAt}; expected ${expected}`;
  }
  if (purchase.store.name !== checkout.storeName) {
    yield `Wrong purchase: the store is ${purchase.store.name}; expected ${checkout.storeName}`;
  }
  for (const { name, quantity, unitPrice } of purchase.items) {
    const wasInCart = checkout.cart.some(
      (item) => item.name === name && item.quantity === quantity && item.pricePaid === unitPrice,
    );
    if (!wasInCart)
      yield `Wrong purchase: ${quantity} x ${name} at ${unitPrice} was not in the cart`;
  }
}

/** A checkout is saved or reported as rejected, and a list item is bought at most once. */
export function* checkPurchases(outcome: Outcome, journal: Journal): Generator<string> {
  const purchasedIds: string[] = [];
  // The server merges the ids of shared products; checkSharedProducts covers those.
  const omitShared = (items: ListItem[]) =>
    items.filter(({ name }) => !journal.sharedQuantities.has(name));

  for (const checkout of journal.checkouts) {
    const purchase = outcome.purchases.find(({ id }) => id === checkout.purchaseId);
    const rejections = outcome.phoneStates.get(checkout.phoneName)?.rejections ?? [];
    const reportCount = rejections.filter(({ sequence }) => sequence === checkout.sequence).length;
    if (reportCount !== (purchase ? 0 : 1)) {
      yield `Wrong verdict: a ${purchase ? 'saved' : 'missing'} purchase has ${reportCount} rejections`;
    }
    if (purchase === undefined) continue;

    yield* checkContents(purchase, checkout);
    // By name, which is unique within a cart, so that the check does not rely on the server's ids.
    for (const { id, name } of omitShared(checkout.cart)) {
      if (!purchase.items.some((item) => item.name === name)) continue;
      if (purchasedIds.includes(id)) yield `Duplicate purchase: ${name} was bought twice`;
      purchasedIds.push(id);
    }
  }

  for (const { cart, purchaseId } of journal.checkouts) {
    const isSaved = outcome.purchases.some(({ id }) => id === purchaseId);
    // A checkout whose priced items were all bought already is rejected with its unpriced ones.
    for (const { id, name } of omitShared(cart).filter(
      (item) => isSaved || item.pricePaid !== null,
    )) {
      if (!purchasedIds.includes(id)) yield `Lost purchase: ${name} is in no purchase`;
    }
  }
  for (const { id, name } of outcome.snapshot.list?.items ?? []) {
    if (purchasedIds.includes(id)) yield `Returned item: ${name} was bought but is on the list`;
  }
}
