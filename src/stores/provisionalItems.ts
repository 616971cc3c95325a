import { z } from 'zod';

import { hasProvisionalName } from '@/domain/scannedItemName';
import { createStorageEntry } from '@/services/storage/storageEntry';
import type { KeyValueStorage } from '@/services/storage/types';
import type { Edit } from '@/services/sync/types';

import { MAX_LIST_ITEMS } from './listActions';
import { MAX_STOCK_ITEMS } from './stockActions';

/** The id of a row that was deleted or bought stays until newer ids displace it. */
const MAX_ID_COUNT = MAX_LIST_ITEMS + MAX_STOCK_ITEMS;

/** Remembers, across restarts and sign-outs, the rows that this phone added without a name. */
export function createProvisionalItems(storage: KeyValueStorage) {
  const entry = createStorageEntry(storage, {
    key: 'provisionalItemIds',
    version: 1,
    schema: z.array(z.string()),
  });
  let itemIds: string[] = [];

  function saveIds(nextIds: string[]): void {
    itemIds = nextIds.slice(-MAX_ID_COUNT);
    // A failed write only leaves a row with its provisional name after a restart.
    void Promise.allSettled([entry.write(itemIds)]);
  }

  return {
    hasId: (itemId: string) => itemIds.includes(itemId),
    removeId: (itemId: string) => saveIds(itemIds.filter((id) => id !== itemId)),
    recordEdit(edit: Edit): void {
      const isAddition = edit.type === 'addListItem' || edit.type === 'addStockItem';
      if (isAddition && hasProvisionalName(edit.item)) saveIds([...itemIds, edit.item.id]);
    },
    async load(): Promise<void> {
      itemIds = (await entry.read()) ?? [];
    },
    async clear(): Promise<void> {
      itemIds = [];
      await entry.write(null);
    },
  };
}

export type ProvisionalItems = ReturnType<typeof createProvisionalItems>;
