import { createReplica } from '@/services/sync/replica';
import type { ActionContext } from '@/stores/userDataStore';
import type { ListItem, Snapshot, StockItem, Store } from '@/types/api';

export function buildListItem(overrides: Partial<ListItem> = {}): ListItem {
  return {
    id: 'rice',
    name: 'Arroz',
    barcode: null,
    quantity: '1',
    unit: 'un',
    inCart: false,
    pricePaid: null,
    lineTotal: null,
    position: 1000,
    category: 'pantry',
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    revision: 1,
    lastAppliedSequence: 0,
    rejections: [],
    user: { id: 'user', email: 'shopper@example.com', proExpiresAt: null },
    purchasesRevision: 0,
    stock: null,
    list: null,
    stores: null,
    ...overrides,
  };
}

export function buildReplica(
  items: ListItem[] = [],
  stores: Store[] = [],
  stock: StockItem[] = [],
) {
  return createReplica(
    { deviceId: 'device', nextSequence: 1, revision: 1, pendingOperations: [], rejections: [] },
    { list: { name: '', items }, stores, stock, account: null },
  );
}

/** Lets actions edit a replica that is neither stored nor sent. */
export function buildActionContext(
  items: ListItem[] = [],
  stores: Store[] = [],
  stock: StockItem[] = [],
) {
  const replica = buildReplica(items, stores, stock);
  let idCount = 0;
  const context: ActionContext = {
    getData: () => ({ ...replica.getState(), syncErrorCode: null }),
    enqueueEdit: (edit, details) => replica.enqueueEdit(edit, new Date(), details),
    batchEdits: (makeEdits) => makeEdits(),
    guessCategory: () => 'other',
    generateId: () => `id-${++idCount}`,
  };
  const getOperations = () => replica.getOutbox().pendingOperations.map((entry) => entry.operation);
  return { ...context, getOperations };
}

export function buildStockItem(overrides: Partial<StockItem> = {}): StockItem {
  return {
    id: 'stocked-rice',
    name: 'Arroz',
    barcode: null,
    quantity: '1',
    unit: 'un',
    ...overrides,
  };
}
