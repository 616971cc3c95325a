import type { StoreApi } from 'zustand/vanilla';

import type { SyncEngine, SyncState } from '@/services/sync/syncEngine';

export type UserDataState = SyncState;
export type UserDataStore = StoreApi<UserDataState>;

export const SIGNED_OUT_DATA: UserDataState = {
  listName: '',
  listItems: {},
  stores: [],
  pendingOperations: [],
  rejections: [],
  // A visitor's empty list is complete, not loading.
  hasSnapshot: true,
  syncErrorCode: null,
};

/** What an action needs in order to turn the shopper's intent into operations. */
export interface ActionContext {
  getData(): UserDataState;
  enqueueEdit: SyncEngine['enqueueEdit'];
  batchEdits: SyncEngine['batchEdits'];
  generateId(): string;
}
