import { coalesceRuns } from '@/services/coalesceRuns';
import { createStorageEntry } from '@/services/storage/storageEntry';
import type { KeyValueStorage } from '@/services/storage/types';

import { UNREADABLE_EDITS } from './describeRejection';
import { createReplica, type Replica } from './replica';
import {
  accountSchema,
  listSchema,
  outboxSchema,
  stockSchema,
  storesSchema,
} from './storedSchemas';
import type { Outbox } from './types';

export interface StoredReplica {
  replica: Replica;
  /** Writes the entries that changed. An edit changes the outbox alone, whatever the list's size. */
  saveReplica(): Promise<void>;
}

function createEntries(storage: KeyValueStorage) {
  return {
    outbox: createStorageEntry(storage, { key: 'outbox', version: 1, schema: outboxSchema }),
    list: createStorageEntry(storage, { key: 'list', version: 1, schema: listSchema }),
    stock: createStorageEntry(storage, { key: 'stock', version: 1, schema: stockSchema }),
    account: createStorageEntry(storage, { key: 'account', version: 1, schema: accountSchema }),
    stores: createStorageEntry(storage, { key: 'stores', version: 1, schema: storesSchema }),
  };
}

function createEmptyOutbox(deviceId: string): Outbox {
  return { deviceId, nextSequence: 1, revision: null, pendingOperations: [], rejections: [] };
}

export async function loadReplica(
  storage: KeyValueStorage,
  generateId: () => string,
): Promise<StoredReplica> {
  const entries = createEntries(storage);
  const [storedOutbox, list, stock, stores, account] = await Promise.all([
    entries.outbox
      .readStrictly()
      .catch(() => ({ ...createEmptyOutbox(generateId()), rejections: [UNREADABLE_EDITS] })),
    entries.list.read(),
    entries.stock.read(),
    entries.stores.read(),
    entries.account.read(),
  ]);
  const sections = { list, stock, stores, account };
  // The outbox is always written once, in case reading it dropped anything.
  const saved = { outbox: null as Outbox | null, ...sections };

  const outbox = storedOutbox ?? createEmptyOutbox(generateId());
  const hasAllSections = Object.values(sections).every((section) => section !== null);
  const replica = createReplica(hasAllSections ? outbox : { ...outbox, revision: null }, sections);

  const saveReplica = coalesceRuns(async () => {
    const current = { outbox: replica.getOutbox(), ...replica.getSections() };
    // The outbox goes last: its revision must never be newer than the stored sections.
    if (current.list !== saved.list) await entries.list.write(current.list);
    if (current.stores !== saved.stores) await entries.stores.write(current.stores);
    if (current.stock !== saved.stock) await entries.stock.write(current.stock);
    if (current.account !== saved.account) await entries.account.write(current.account);
    if (current.outbox !== saved.outbox) await entries.outbox.write(current.outbox);
    Object.assign(saved, current);
  });

  return { replica, saveReplica };
}

export async function removeSections(storage: KeyValueStorage): Promise<void> {
  const { outbox, ...sections } = createEntries(storage);
  await Promise.all(Object.values(sections).map((entry) => entry.write(null)));
}

export function removeOutbox(storage: KeyValueStorage): Promise<void> {
  return createEntries(storage).outbox.write(null);
}
