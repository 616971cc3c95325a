import { addDays } from 'date-fns/addDays';

import { seedAccount } from './seedAccount';

type PriceTable = Record<string, Record<string, string>>;

/** Creates a Pro account with one purchase at each store of `prices`, keyed by store and item. */
export function seedProPrices(prices: PriceTable, daysAgoByStore: Record<string, number> = {}) {
  return seedAccount({
    proExpiresAt: addDays(new Date(), 30),
    purchases: Object.entries(prices).map(([storeName, itemPrices]) => ({
      storeName,
      daysAgo: daysAgoByStore[storeName] ?? 5,
      items: Object.entries(itemPrices).map(([name, pricePaid]) => ({ name, pricePaid })),
    })),
  });
}
