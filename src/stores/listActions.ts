import { getAppendPosition, planMove } from '@/domain/listPosition';
import { cleanName, truncateItemName } from '@/domain/names';
import type { Product } from '@/domain/product';
import { isSumOverLimit } from '@/domain/quantity';
import type { ActionResult, ErrorCode } from '@/services/errors';
import type { ListItem, ListItemChanges, NewListItem } from '@/types/api';

import { findSameProducts } from './findSameProducts';
import { getEffectiveChanges, getInverseChanges, getMergeChanges } from './listItemChanges';
import { selectListItems } from './listSelectors';
import type { ActionContext } from './userDataStore';

export const MAX_LIST_ITEMS = 500;

export type ListItemInput = Pick<NewListItem, 'name'> &
  Partial<Omit<NewListItem, 'id' | 'position'>>;

export type AddItemResult = ActionResult<{ itemId: string; isMerged: boolean; undo(): void }>;

type AdditionPlan = ActionResult<{ merge: { itemId: string; changes: ListItemChanges } | null }>;

export interface AddItemsResult {
  /** The rows that were added or increased. */
  addedCount: number;
  /** The inputs that a limit refused. */
  refusedInputs: ListItemInput[];
  /** Why the first of them was refused. */
  refusalCode: ErrorCode | null;
  undo(): void;
}

export interface ListActions {
  getItems(): ListItem[];
  /** Merges into the same product if it is still to buy. An item with a price goes in the cart. */
  addItem(input: ListItemInput): AddItemResult;
  addItems(inputs: readonly ListItemInput[]): AddItemsResult;
  /** Returns the code that `addItem` would refuse `input` with, and changes nothing. */
  getRefusalCode(input: ListItemInput): ErrorCode | null;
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
  /** Returns a function that restores the item, unless the list has filled up since. */
  deleteItem(itemId: string): () => ActionResult;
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
  const isFull = () => getItems().length >= MAX_LIST_ITEMS;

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

  function deleteItem(itemId: string): () => ActionResult {
    const item = getData().listItems[itemId];
    if (item !== undefined) enqueueEdit({ type: 'deleteListItem', itemId });
    return () => {
      if (isFull()) return { ok: false, code: 'list_full' };
      if (item !== undefined)
        enqueueEdit({ type: 'restoreListItem', itemId }, { restoredItem: item });
      return { ok: true };
    };
  }

  function planAddition(item: NewListItem): AdditionPlan {
    const sameProducts = findSameProducts(selectListItems(getData(), 'toBuy'), item);
    for (const candidate of sameProducts) {
      const changes = getMergeChanges(candidate, item);
      if (changes !== null) return { ok: true, merge: { itemId: candidate.id, changes } };
    }
    if (sameProducts.some((candidate) => isSumOverLimit(candidate, item))) {
      return { ok: false, code: 'quantity_too_high' };
    }
    return isFull() ? { ok: false, code: 'list_full' } : { ok: true, merge: null };
  }

  function addItem(input: ListItemInput): AddItemResult {
    const item = buildItem(input);
    const plan = planAddition(item);
    if (!plan.ok) return plan;
    if (plan.merge !== null) {
      const { itemId, changes } = plan.merge;
      return { ok: true, itemId, isMerged: true, undo: updateItem(itemId, changes) };
    }

    enqueueEdit({ type: 'addListItem', item }, { categories: [guessCategory(item)] });
    // The server may merge the item into another phone's row. Its id then still undoes this share.
    const undo = () => enqueueEdit({ type: 'deleteListItem', itemId: item.id });
    return { ok: true, itemId: item.id, isMerged: false, undo };
  }

  function addItems(inputs: readonly ListItemInput[]): AddItemsResult {
    const results = batchEdits(() => inputs.map(addItem));
    const additions = results.filter((result) => result.ok);
    const undosNewestFirst = additions.map(({ undo }) => undo).reverse();
    return {
      addedCount: new Set(additions.map(({ itemId }) => itemId)).size,
      refusedInputs: inputs.filter((_input, index) => !results[index]?.ok),
      refusalCode: results.find((result) => !result.ok)?.code ?? null,
      undo: () => batchEdits(() => undosNewestFirst.forEach((undo) => undo())),
    };
  }

  return {
    getItems,
    addItem,
    addItems,
    getRefusalCode(input) {
      const plan = planAddition(buildItem(input));
      return plan.ok ? null : plan.code;
    },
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
