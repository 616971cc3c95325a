import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStorageEntry } from '@/services/storage/storageEntry';
import type { KeyValueStorage } from '@/services/storage/types';
import { RECENT_ITEMS_ENTRY, type RecentItem } from '@/services/suggestions/recentItems';

export type RecentItemsStore = StoreApi<{ items: RecentItem[] }>;

export function createRecentItemsStore(): RecentItemsStore {
  return createStore<{ items: RecentItem[] }>(() => ({ items: [] }));
}

/** Loads one user's recent items and keeps them saved. Returns a function that unloads them. */
export async function persistRecentItems(
  store: RecentItemsStore,
  storage: KeyValueStorage,
): Promise<() => void> {
  const entry = createStorageEntry(storage, RECENT_ITEMS_ENTRY);
  store.setState({ items: (await entry.read()) ?? [] });

  // A failed write costs only a suggestion.
  const unsubscribe = store.subscribe(({ items }) => void Promise.allSettled([entry.write(items)]));
  return () => {
    unsubscribe();
    store.setState({ items: [] });
  };
}
