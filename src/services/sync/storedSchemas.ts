/** Validators for stored data. Each is checked against the generated API type that it describes. */
import { z } from 'zod';

import { CATEGORIES } from '@/domain/categories';
import { UNITS } from '@/domain/quantity';
import type { ErrorCode } from '@/services/errors';
import type { ListItem, Operation, ShoppingList, StockItem, Store } from '@/types/api';

import { UNREADABLE_EDITS } from './describeRejection';
import type { AccountStatus, Outbox } from './types';

const id = z.string();
const decimal = z.string().regex(/^-?\d+(\.\d+)?$/);
const categoryTags = z.array(z.string()).optional();

const itemFields = z.object({
  name: z.string(),
  barcode: z.string().nullable(),
  quantity: decimal,
  unit: z.enum(UNITS),
  pricePaid: decimal.nullable(),
  lineTotal: decimal.nullable(),
});
const category = z.enum(CATEGORIES).catch('other');
const newListItem = itemFields.extend({ id, inCart: z.boolean(), position: z.int() });
const listItem = newListItem.extend({ category }) satisfies z.ZodType<ListItem>;
const stockItem = listItem.pick({
  id: true,
  name: true,
  barcode: true,
  quantity: true,
  unit: true,
});
const stockUpdate = z.object({
  stockItemId: id,
  addedQuantity: decimal.nullable(),
  unit: z.enum(UNITS),
});
const newStore = z.object({ id, name: z.string(), city: z.string().nullable() });
const store = newStore.extend({ cnpj: z.string().nullable() });

function defineOperation<Type extends Operation['type'], Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({ sequence: z.int(), editedAt: z.string(), type: z.literal(type), ...shape });
}

/** Keyed by type, so that a new operation does not compile until it can be read back. */
const OPERATION_SCHEMAS = {
  addListItem: defineOperation('addListItem', { item: newListItem.extend({ categoryTags }) }),
  updateListItem: defineOperation('updateListItem', {
    itemId: id,
    changes: newListItem.omit({ id: true, position: true }).partial().extend({ categoryTags }),
  }),
  moveListItem: defineOperation('moveListItem', { itemId: id, position: z.int() }),
  deleteListItem: defineOperation('deleteListItem', { itemId: id }),
  restoreListItem: defineOperation('restoreListItem', { itemId: id }),
  renameList: defineOperation('renameList', { name: z.string() }),
  addStockItem: defineOperation('addStockItem', { item: stockItem }),
  updateStockItem: defineOperation('updateStockItem', {
    itemId: id,
    changes: stockItem.omit({ id: true }).partial(),
  }),
  adjustStockItem: defineOperation('adjustStockItem', {
    itemId: id,
    delta: decimal,
    unit: z.enum(UNITS),
  }),
  deleteStockItem: defineOperation('deleteStockItem', { itemId: id }),
  restoreStockItem: defineOperation('restoreStockItem', { itemId: id }),
  renameStore: defineOperation('renameStore', {
    storeId: id,
    name: z.string(),
    city: z.string().nullable(),
  }),
  mergeStores: defineOperation('mergeStores', { sourceStoreId: id, targetStoreId: id }),
  deletePurchase: defineOperation('deletePurchase', { purchaseId: id, revertStock: z.boolean() }),
  createStore: defineOperation('createStore', { store: newStore }),
  checkout: defineOperation('checkout', {
    purchaseId: id,
    storeId: id,
    items: z.array(itemFields.extend({ listItemId: id })),
  }),
} satisfies { [Type in Operation['type']]: z.ZodType<Extract<Operation, { type: Type }>> };

const pendingOperation = z.object({
  operation: z.union(Object.values(OPERATION_SCHEMAS)),
  categories: z.array(category).optional(),
  restoredItem: listItem.optional(),
  restoredStockItem: stockItem.optional(),
  store: store.optional(),
  stockUpdates: z.array(stockUpdate.nullable()).optional(),
});

const rejectedEdit = z.object({
  sequence: z.int(),
  code: z.custom<ErrorCode>((code) => typeof code === 'string'),
  type: z.keyof(z.object(OPERATION_SCHEMAS)).nullable(),
  name: z.string().nullable(),
});

/** A damaged operation is dropped and reported, and the others are kept. */
export const outboxSchema: z.ZodType<Outbox> = z
  .object({
    deviceId: id,
    nextSequence: z.int().positive(),
    revision: z.int().nullable(),
    pendingOperations: z.array(pendingOperation.nullable().catch(null)),
    rejections: z.array(rejectedEdit.catch(UNREADABLE_EDITS)),
  })
  .transform(({ pendingOperations, rejections, ...outbox }) => ({
    ...outbox,
    pendingOperations: pendingOperations.filter((pending) => pending !== null),
    rejections: pendingOperations.includes(null) ? [...rejections, UNREADABLE_EDITS] : rejections,
  }));

export const listSchema: z.ZodType<ShoppingList> = z.object({
  name: z.string(),
  items: z.array(listItem),
});

export const stockSchema: z.ZodType<StockItem[]> = z.array(stockItem);

export const accountSchema: z.ZodType<AccountStatus> = z.object({
  proExpiresAt: z.string().nullable(),
  purchasesRevision: z.int(),
});

export const storesSchema: z.ZodType<Store[]> = z.array(store);
