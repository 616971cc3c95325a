import type { ListItem } from '@/types/api';

import type { Fields } from './journal';
import { type StepContext, swapPhones } from './stepContext';

function recordEdit({ journal, phone, timeMs }: StepContext, itemId: string, fields: Fields) {
  journal.edits.push({ phoneName: phone.name, timeMs, itemId, fields, acknowledgedAtMs: Infinity });
}

/** Shared products are left out: the server merges their ids, and the oracle follows ids. */
function getEditableItems({ phone, journal }: StepContext): ListItem[] {
  return phone.runtime.list.getItems().filter(({ name }) => !journal.sharedQuantities.has(name));
}

function editRandomItem(context: StepContext, edit: (item: ListItem) => Fields): void {
  const items = getEditableItems(context);
  if (items.length === 0) return addItem(context);
  const item = context.random.pickElement(items);
  const fields = context.phone.editAt(context.timeMs, () => edit(item));
  recordEdit(context, item.id, { isListed: true, ...fields });
}

function updateRandomItem(context: StepContext, getChanges: (item: ListItem) => Fields): void {
  editRandomItem(context, (item) => {
    context.phone.runtime.list.updateItem(item.id, getChanges(item));
    return getChanges(item);
  });
}

export function addItem(context: StepContext): void {
  const { phone, timeMs, stepIndex, random } = context;
  const name = `Item ${stepIndex}`;
  const pricePaid = random.pickElement([null, '0.99']);
  phone.editAt(timeMs, () => phone.runtime.list.addItem({ name, pricePaid }));
  const item = phone.runtime.list.getItems().find((each) => each.name === name);
  if (item === undefined) throw new Error(`${name} is not on the list after it was added`);
  recordEdit(context, item.id, { ...item, isListed: true });
}

export function addSameProductOnBothPhones(context: StepContext): void {
  const name = `Shared product ${context.stepIndex}`;
  for (const { phone, timeMs } of [context, swapPhones(context)]) {
    phone.editAt(timeMs, () => phone.runtime.list.addItem({ name, quantity: '2' }));
  }
  context.journal.sharedQuantities.set(name, 4);
}

export function toggleSharedProduct(context: StepContext): void {
  const { phone, timeMs, random, journal } = context;
  const { list } = phone.runtime;
  const items = list.getItems().filter(({ name }) => journal.sharedQuantities.has(name));
  if (items.length === 0) return addSameProductOnBothPhones(context);
  const { id, name, inCart } = random.pickElement(items);
  phone.editAt(timeMs, () => (inCart ? list.setInCart(id, false) : list.setPrice(id, '3.99')));
  journal.toggledSharedNames.add(name);
}

export function toggleItem(context: StepContext): void {
  updateRandomItem(context, (item) => ({ inCart: !item.inCart }));
}

export function renameItem(context: StepContext): void {
  updateRandomItem(context, () => ({ name: `Renamed item ${context.stepIndex}` }));
}

export function changeQuantity(context: StepContext): void {
  updateRandomItem(context, () => ({ quantity: `${context.stepIndex + 2}` }));
}

export function enterPrice(context: StepContext): void {
  const pricePaid = `${context.stepIndex}.49`;
  editRandomItem(context, (item) => {
    context.phone.runtime.list.setPrice(item.id, pricePaid);
    return item.inCart ? { pricePaid } : { pricePaid, inCart: true };
  });
}

export function deleteItem(context: StepContext): void {
  const { phone } = context;
  editRandomItem(context, ({ id }) => {
    phone.lastDeletion = { itemId: id, undo: phone.runtime.list.deleteItem(id) };
    return { isListed: false };
  });
}

export function undoDeletion(context: StepContext): void {
  const { phone, timeMs } = context;
  if (phone.lastDeletion === null) return deleteItem(context);
  phone.editAt(timeMs, phone.lastDeletion.undo);
  recordEdit(context, phone.lastDeletion.itemId, { isListed: true });
  phone.lastDeletion = null;
}

export function moveItem(context: StepContext): void {
  const { phone, timeMs, random } = context;
  const items = getEditableItems(context);
  if (items.length < 2) return addItem(context);
  const { id: itemId } = random.pickElement(items);
  const otherIds = items.map(({ id }) => id).filter((id) => id !== itemId);
  const previousItemId = random.pickElement([null, ...otherIds]);
  phone.editAt(timeMs, () => phone.runtime.list.moveItem(itemId, previousItemId));

  // A move renumbers other items too when there is no gap at its destination.
  for (const { id, position } of getEditableItems(context)) {
    const isMoved = position !== items.find((item) => item.id === id)?.position;
    if (isMoved) recordEdit(context, id, { position });
  }
}

export function renameList({ phone, timeMs, stepIndex, journal }: StepContext): void {
  journal.listName = `List ${stepIndex}`;
  phone.editAt(timeMs, () => phone.runtime.list.renameList(journal.listName));
}

export function finishPurchase({ phone, timeMs, random, journal }: StepContext): void {
  const { list, stores, checkout, userData } = phone.runtime;
  const cart = list.getItems().filter(({ inCart }) => inCart);
  // Two names only, so that both phones often create the same store.
  const storeName = random.pickElement(['Mercado Norte', 'Mercado Sul']);
  const result = phone.editAt(timeMs, () => {
    const store = stores.createStore({ name: storeName });
    return store.ok ? checkout.finishPurchase(store.storeId) : store;
  });
  if (!result.ok) return;

  const { purchaseId } = result;
  const sequence = userData.getState().pendingOperations.at(-1)?.operation.sequence ?? NaN;
  journal.checkouts.push({ phoneName: phone.name, timeMs, sequence, purchaseId, storeName, cart });
}
