import { getAppendPosition, planMove } from '@/domain/listPosition';
import { cleanName, truncateItemName } from '@/domain/names';
import type { Product } from '@/domain/product';
import type { ActionResult } from '@/services/errors';
import type { ListItem, ListItemChanges, NewListItem } from '@/types/api';

import { findSameProducts } from './findSameProducts';
import { getEffectiveChanges, getInverseChanges, getMergeChanges } from './listItemChanges';
import { selectListItems } from './listSelectors';
import type { ActionContext } from './userDataStore';

export const MAX_LIST_ITEMS = 500;

export type ListItemInput = Pick<NewListItem, 'name'> &
  Partial<Omit<NewListItem, 'id' | 'position'>>;

export type AddItemResult = ActionResult<{ itemId: string; isMerged: boolean; undo(): void }>;

export interface AddItemsResult {
  addedCount: number;
  /** The inputs that did not fit within `MAX_LIST_ITEMS`. */
  refusedInputs: ListItemInput[];
  undo(): void;
}

export interface ListActions {
  getItems(): ListItem[];
  /** Merges into the same product if it is still to buy. An item with a price goes in the cart. */
  addItem(input: ListItemInput): AddItemResult;
  addItems(inputs: readonly ListItemInput[]): AddItemsResult;
  /** Gives a typed row a product's barcode and name. Returns a function that reverts the edit. */
  attachProduct(
    itemId: string,
    product: Pick<Product, 'barcode' | 'name' | 'categoryTags'>,
  ): () => void;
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
  batchEdits,
  guessCategory,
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
    for (const candidate of findSameProducts(selectListItems(getData(), 'toBuy'), item)) {
      const changes = getMergeChanges(candidate, item);
      if (changes === null) continue;
      const undo = updateItem(candidate.id, changes);
      return { ok: true, itemId: candidate.id, isMerged: true, undo };
    }

    if (getItems().length >= MAX_LIST_ITEMS) return { ok: false, code: 'list_full' };
    enqueueEdit({ type: 'addListItem', item }, { categories: [guessCategory(item)] });
    // The server may merge the item into another phone's row. Its id then still undoes this share.
    const undo = () => enqueueEdit({ type: 'deleteListItem', itemId: item.id });
    return { ok: true, itemId: item.id, isMerged: false, undo };
  }

  function addItems(inputs: readonly ListItemInput[]): AddItemsResult {
    const results = batchEdits(() => inputs.map(addItem));
    const undosNewestFirst = results
      .flatMap((result) => (result.ok ? [result.undo] : []))
      .reverse();
    return {
      addedCount: undosNewestFirst.length,
      refusedInputs: inputs.filter((_input, index) => !results[index]?.ok),
      undo: () => batchEdits(() => undosNewestFirst.forEach((undo) => undo())),
    };
  }

  return {
    getItems,
    addItem,
    addItems,
    attachProduct: (itemId, { barcode, name, categoryTags }) =>
      updateItem(itemId, { barcode, categoryTags, ...(name && { name: truncateItemName(name) }) }),
    updateItem,
    deleteItem,
    setInCart: (itemId, inCart) => void updateItem(itemId, { inCart }),
    setPrice(itemId, pricePaid) {
      updateItem(itemId, pricePaid === null ? { pricePaid } : { pricePaid, inCart: true });
    },
    moveItem(itemId, previousItemId) {
      batchEdits(() => {
        for (const { id, position } of planMove(getItems(), itemId, previousItemId)) {
          enqueueEdit({ type: 'moveListItem', itemId: id, position });
        }
      });
    },
    renameList: (name) => enqueueEdit({ type: 'renameList', name: cleanName(name) }),
  };
}
