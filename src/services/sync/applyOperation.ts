import { indexItems, insertItem, removeItems, updateItem } from './itemRecords';
import { adjustStock, applyStockUpdates, planStockUpdates } from './stockChanges';
import type { PendingOperation, Sections, UserData } from './types';

/** The tags are input for the server's categories, and never come back in a snapshot. */
function omitCategoryTags<Fields extends { categoryTags?: string[] }>({
  categoryTags,
  ...fields
}: Fields): Omit<Fields, 'categoryTags'> {
  return fields;
}

function mergeStores(stores: UserData['stores'], sourceId: string, targetId: string) {
  const source = stores[sourceId];
  const target = stores[targetId];
  if (source === undefined || target === undefined) return stores;
  return updateItem(removeItems(stores, [sourceId]), targetId, {
    cnpj: target.cnpj ?? source.cnpj,
  });
}

function predictChanges(data: UserData, pending: PendingOperation): Partial<UserData> {
  const { listItems, stockItems, stores } = data;
  const { operation } = pending;
  switch (operation.type) {
    case 'addListItem': {
      const category = pending.categories?.[0] ?? 'other';
      return {
        listItems: insertItem(listItems, { ...omitCategoryTags(operation.item), category }),
      };
    }
    case 'updateListItem':
      return {
        listItems: updateItem(listItems, operation.itemId, omitCategoryTags(operation.changes)),
      };
    case 'moveListItem':
      return {
        listItems: updateItem(listItems, operation.itemId, { position: operation.position }),
      };
    case 'deleteListItem':
      return { listItems: removeItems(listItems, [operation.itemId]) };
    case 'restoreListItem':
      return { listItems: insertItem(listItems, pending.restoredItem) };
    case 'renameList':
      return { listName: operation.name };

    case 'addStockItem':
      return { stockItems: insertItem(stockItems, operation.item) };
    case 'updateStockItem':
      return { stockItems: updateItem(stockItems, operation.itemId, operation.changes) };
    case 'adjustStockItem': {
      const { itemId, delta, unit } = operation;
      return { stockItems: adjustStock(stockItems, itemId, { quantity: delta, unit }) };
    }
    case 'deleteStockItem':
      return { stockItems: removeItems(stockItems, [operation.itemId]) };
    case 'restoreStockItem':
      return { stockItems: insertItem(stockItems, pending.restoredStockItem) };

    case 'createStore':
      return { stores: insertItem(stores, { ...operation.store, cnpj: null }) };
    case 'renameStore': {
      const { storeId, name, city } = operation;
      return { stores: updateItem(stores, storeId, { name, city }) };
    }
    case 'mergeStores':
      return { stores: mergeStores(stores, operation.sourceStoreId, operation.targetStoreId) };

    case 'checkout': {
      const boughtIds = operation.items.map((item) => item.listItemId);
      const stockUpdates = planStockUpdates(stockItems, operation.items);
      return {
        listItems: removeItems(listItems, boughtIds),
        stockItems: applyStockUpdates(stockItems, stockUpdates, 1),
      };
    }
    case 'deletePurchase': {
      const stockUpdates = operation.revertStock ? (pending.stockUpdates ?? []) : [];
      return { stockItems: applyStockUpdates(stockItems, stockUpdates, -1) };
    }
  }
}

/** Predicts the server's result. Whatever the operation does not touch keeps its identity. */
export function applyOperation(data: UserData, pending: PendingOperation): UserData {
  return { ...data, ...predictChanges(data, pending) };
}

export function buildUserData(
  { list, stock, stores }: Sections,
  pendingOperations: readonly PendingOperation[],
): UserData {
  return pendingOperations.reduce(applyOperation, {
    listName: list?.name ?? '',
    listItems: indexItems(list?.items ?? []),
    stockItems: indexItems(stock ?? []),
    stores: indexItems(stores ?? []),
  });
}
