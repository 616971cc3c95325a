import type { ListItem } from '@/types/api';

import type { PendingOperation, Sections, UserData } from './types';

/** The tags are input for the server's categories, and never come back in a snapshot. */
function omitCategoryTags<Fields extends { categoryTags?: string[] }>({
  categoryTags,
  ...fields
}: Fields): Omit<Fields, 'categoryTags'> {
  return fields;
}

function insertItem(data: UserData, item: ListItem | undefined): UserData {
  if (item === undefined || item.id in data.listItems) return data;
  return { ...data, listItems: { ...data.listItems, [item.id]: item } };
}

function updateItem(data: UserData, itemId: string, changes: Partial<ListItem>): UserData {
  const item = data.listItems[itemId];
  if (item === undefined) return data;
  return { ...data, listItems: { ...data.listItems, [itemId]: { ...item, ...changes } } };
}

function removeItems(data: UserData, itemIds: string[]): UserData {
  const listItems = { ...data.listItems };
  itemIds.forEach((itemId) => delete listItems[itemId]);
  return { ...data, listItems };
}

/** Predicts the server's result. Whatever the operation does not touch keeps its identity. */
export function applyOperation(data: UserData, pending: PendingOperation): UserData {
  const { operation } = pending;
  switch (operation.type) {
    case 'addListItem':
      return insertItem(data, omitCategoryTags(operation.item));
    case 'updateListItem':
      return updateItem(data, operation.itemId, omitCategoryTags(operation.changes));
    case 'moveListItem':
      return updateItem(data, operation.itemId, { position: operation.position });
    case 'deleteListItem':
      return removeItems(data, [operation.itemId]);
    case 'restoreListItem':
      return insertItem(data, pending.restoredItem);
    case 'renameList':
      return { ...data, listName: operation.name };
    case 'createStore':
      if (data.stores.some((store) => store.id === operation.store.id)) return data;
      return { ...data, stores: [...data.stores, { ...operation.store, cnpj: null }] };
    case 'checkout':
      return removeItems(
        data,
        operation.items.map((item) => item.listItemId),
      );
  }
}

export function buildUserData(
  { list, stores }: Sections,
  pendingOperations: readonly PendingOperation[],
): UserData {
  return pendingOperations.reduce(applyOperation, {
    listName: list?.name ?? '',
    listItems: Object.fromEntries((list?.items ?? []).map((item) => [item.id, item])),
    stores: stores ?? [],
  });
}
