import { normalizeName, type ProductIdentity } from '@/domain/names';
import { createStockFinder } from '@/domain/stock';
import type { UserData } from '@/services/sync/types';
import type { StockItem } from '@/types/api';

import { memoizeByIdentity } from './memoizeByIdentity';

type StockItems = UserData['stockItems'];

// Comparing keys is far faster on Hermes than localeCompare.
const getSortKey = memoizeByIdentity(
  (item: StockItem) => `${normalizeName(item.name)}\t${item.id}`,
);

const sortItems = memoizeByIdentity((items: StockItems) =>
  Object.values(items).sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1)),
);

const getStockFinder = memoizeByIdentity((items: StockItems) =>
  createStockFinder(Object.values(items)),
);

export function selectStockItems({ stockItems }: UserData): StockItem[] {
  return sortItems(stockItems);
}

/** Returns a selector that repeats its look-up only when the stock changes. */
export function createStockItemSelector(
  product: ProductIdentity,
): (data: UserData) => StockItem | undefined {
  const findItem = memoizeByIdentity((items: StockItems) => getStockFinder(items)(product));
  return ({ stockItems }) => findItem(stockItems);
}
