import { getAppendPosition, planMove } from '@/domain/listPosition';
import { cleanName, isSameProduct } from '@/domain/names';
import type { ActionResult } from '@/services/errors';
import type { ListItem, ListItemChanges, NewListItem } from '@/types/api';

import { getEffectiveChanges, getInverseChanges, getMergeChanges } from './listItemChanges';
import { selectListItems } from './listSelectors';
import type { ActionContext } from './userDataStore';

export const MAX_LIST_ITEMS = 500;

export type ListItemInput = Pick<NewListItem, 'name'> &
  Partial<Omit<NewListItem, 'id' | 'position'>>;

export type AddItemResult = ActionResult<{ itemId: string; isMerged: boolean; undo(): void }>;

export interface ListActions {
  getItems(): ListItem[];
  /** Merges into the same product if it is still to buy. An item with a price goes in the cart. */
  addItem(input: ListItemInput): AddItemResult;
  /** Returns a function that reverts the edit. */
  updateItem(itemId: string, changes: ListItemChanges): () => void;
  setInCart(itemId: string, inCart: boolean): void;
  /** A price puts the item in the cart. Clearing it leaves the item where it is. */
  setPrice(itemId: string, pricePaid: string | null): void;
  /** Places the item after `previousItemId`, or first for null. */
  moveItem(itemId: string, previousItemId: string | null): void;
  /** Returns a function that restores the item. */
  deleteItem(itemId: string): () => void;
  renameList(name: string): void;
}

export function createListActions({
  getData,
  enqueueEdit,
  generateId,
}: ActionContext): ListActions {
  const getItems = () => selectListItems(getData());

  function buildItem(input: ListItemInput): NewListItem {
    const pricePaid = input.pricePaid ?? null;
    return {
      id: generateId(),
      name: cleanName(input.name),
      barcode: input.barcode ?? null,
      quantity: input.quantity ?? '1',
      unit: input.unit ?? 'un',
      inCart: input.inCart ?? pricePaid !== null,
      pricePaid,
      lineTotal: input.lineTotal ?? null,
      position: getAppendPosition(getItems()),
      categoryTags: input.categoryTags ?? [],
    };
  }

  function updateItem(itemId: string, requestedChanges: ListItemChanges): () => void {
    const item = getData().listItems[itemId];
    const changes = item === undefined ? {} : getEffectiveChanges(item, requestedChanges);
    if (Object.keys(changes).length > 0) enqueueEdit({ type: 'updateListItem', itemId, changes });
    return () => item && updateItem(itemId, getInverseChanges(item, changes));
  }

  function deleteItem(itemId: string): () => void {
    const item = getData().listItems[itemId];
    if (item !== undefined) enqueueEdit({ type: 'deleteListItem', itemId });
    return () => item && enqueueEdit({ type: 'restoreListItem', itemId }, { restoredItem: item });
  }

  function addItem(input: ListItemInput): AddItemResult {
    const item = buildItem(input);
    for (const candidate of selectListItems(getData(), 'toBuy')) {
      const changes = isSameProduct(candidate, item) ? getMergeChanges(candidate, item) : null;
      if (changes === null) continue;
      const undo = updateItem(candidate.id, changes);
      return { ok: true, itemId: candidate.id, isMerged: true, undo };
    }

    if (getItems().length >= MAX_LIST_ITEMS) return { ok: false, code: 'list_full' };
    enqueueEdit({ type: 'addListItem', item });
    return { ok: true, itemId: item.id, isMerged: false, undo: () => void deleteItem(item.id) };
  }

  return {
    getItems,
    addItem,
    updateItem,
    deleteItem,
    setInCart: (itemId, inCart) => void updateItem(itemId, { inCart }),
    setPrice(itemId, pricePaid) {
      updateItem(itemId, pricePaid === null ? { pricePaid } : { pricePaid, inCart: true });
    },
    moveItem(itemId, previousItemId) {
      for (const { id, position } of planMove(getItems(), itemId, previousItemId)) {
        enqueueEdit({ type: 'moveListItem', itemId: id, position });
      }
    },
    renameList: (name) => enqueueEdit({ type: 'renameList', name: cleanName(name) }),
  };
}
