import { coalesceRuns } from '@/services/coalesceRuns';
import { createStorageEntry } from '@/services/storage/storageEntry';
import type { KeyValueStorage } from '@/services/storage/types';

import { createReplica, type Replica } from './replica';
import { listSchema, outboxSchema, storesSchema } from './storedSchemas';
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
  const [storedOutbox, list, stores] = await Promise.all([
    entries.outbox.read(),
    entries.list.read(),
    entries.stores.read(),
  ]);
  const saved = { outbox: storedOutbox, list, stores };

  const outbox = storedOutbox ?? createEmptyOutbox(generateId());
  const hasAllSections = list !== null && stores !== null;
  const replica = createReplica(hasAllSections ? outbox : { ...outbox, revision: null }, {
    list,
    stores,
  });

  const saveReplica = coalesceRuns(async () => {
    const current = { outbox: replica.getOutbox(), ...replica.getSections() };
    // The outbox goes last: its revision must never be newer than the stored sections.
    if (current.list !== saved.list) await entries.list.write(current.list);
    if (current.stores !== saved.stores) await entries.stores.write(current.stores);
    if (current.outbox !== saved.outbox) await entries.outbox.write(current.outbox);
    Object.assign(saved, current);
  });

  return { replica, saveReplica };
}

export async function removeSections(storage: KeyValueStorage): Promise<void> {
  const { list, stores } = createEntries(storage);
  await Promise.all([list.write(null), stores.write(null)]);
}

export function removeOutbox(storage: KeyValueStorage): Promise<void> {
  return createEntries(storage).outbox.write(null);
}
