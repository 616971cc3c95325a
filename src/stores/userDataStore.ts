import type { StoreApi } from 'zustand/vanilla';

import type { ProductIdentity } from '@/domain/names';
import type { SyncEngine, SyncState } from '@/services/sync/syncEngine';
import type { Category } from '@/types/api';

export type UserDataState = SyncState;
export type UserDataStore = StoreApi<UserDataState>;

export const SIGNED_OUT_DATA: UserDataState = {
  listName: '',
  listItems: {},
  stockItems: {},
  stores: {},
  proExpiresAt: null,
  purchasesRevision: null,
  pendingOperations: [],
  rejections: [],
  // A visitor's empty list is complete, not loading.
  hasSnapshot: true,
  syncErrorCode: null,
};

export type LoadStatus = 'loading' | 'error' | 'ready';

/** Anything but 'ready' occurs only while this phone has nothing to show yet. */
export function selectLoadStatus(state: UserDataState): LoadStatus {
  if (state.hasSnapshot || state.pendingOperations.length > 0) return 'ready';
  return state.syncErrorCode === null ? 'loading' : 'error';
}

/** What an action needs in order to turn the shopper's intent into operations. */
export interface ActionContext {
  getData(): UserDataState;
  enqueueEdit: SyncEngine['enqueueEdit'];
  batchEdits: SyncEngine['batchEdits'];
  /** The server assigns categories. This stands in until it has seen the item. */
  guessCategory(product: ProductIdentity): Category;
  generateId(): string;
}
