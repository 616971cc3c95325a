import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient, type SessionEndReason } from '@/services/api/apiClient';
import { updatePurchaseCache } from '@/services/queries/purchaseCache';
import { persistQueries, removePersistedQueries } from '@/services/queries/queryCache';
import { createUserStorage } from '@/services/storage/userStorage';
import { RECENT_ITEMS_ENTRY } from '@/services/suggestions/recentItems';
import { createLiveUpdates } from '@/services/sync/liveUpdates';
import { loadReplica, removeOutbox, removeSections } from '@/services/sync/replicaStorage';
import { startSyncEngine, type SyncEngine } from '@/services/sync/syncEngine';
import type { DeviceState, DeviceStateStore } from '@/stores/deviceStateStore';
import { persistRecentItems, type RecentItemsStore } from '@/stores/recentItemsStore';
import { SIGNED_OUT_DATA, type UserDataStore } from '@/stores/userDataStore';
import type { Credentials } from '@/types/api';

import type { RuntimeOptions } from './types';

export interface UserScopeOptions extends RuntimeOptions {
  userData: UserDataStore;
  recentItems: RecentItemsStore;
  deviceState: DeviceStateStore;
  queryClient: QueryClient;
}

/** What stays in storage when a scope closes. */
export type Retention = 'everything' | 'unsentEdits' | 'nothing';

/** The services that exist only while one user is signed in. */
export interface UserScope {
  api: ApiClient;
  engine: SyncEngine;
  close(retention: Retention): Promise<void>;
}

export async function openUserScope(
  options: UserScopeOptions,
  { token, user }: Credentials,
  onSessionEnd: (reason: SessionEndReason) => void,
): Promise<UserScope> {
  const { apiUrl, userData, deviceState, queryClient } = options;
  const storage = createUserStorage(options.storage, user.id);
  const requests = new AbortController();
  const api = createApiClient(apiUrl, { token, onSessionEnd, signal: requests.signal });

  const [{ replica, saveReplica }, stopPersistingQueries, unloadRecentItems] = await Promise.all([
    loadReplica(storage, options.generateId),
    persistQueries(queryClient, storage),
    persistRecentItems(options.recentItems, storage),
  ]);
  const engine = startSyncEngine({
    replica,
    saveReplica,
    api,
    getTimeMs: options.getTimeMs,
    isOnline: () => deviceState.getState().isOnline,
    onChange: userData.setState,
    onSnapshot: (snapshot, state) => updatePurchaseCache(queryClient, snapshot, state),
  });

  const liveUpdates = createLiveUpdates({
    apiUrl,
    token,
    onChange: (revision) =>
      void (revision === null ? engine.syncNow() : engine.syncToRevision(revision)),
  });
  const updateSocket = ({ isOnline, isActive }: DeviceState) =>
    liveUpdates.setEnabled(isOnline && isActive);
  updateSocket(deviceState.getState());
  const unsubscribeFromDevice = deviceState.subscribe(updateSocket);

  async function close(retention: Retention): Promise<void> {
    const engineStop = engine.stop();
    requests.abort();
    unsubscribeFromDevice();
    liveUpdates.setEnabled(false);
    unloadRecentItems();
    stopPersistingQueries();
    queryClient.clear();
    userData.setState(SIGNED_OUT_DATA);
    await engineStop;
    if (retention === 'everything') return;

    storage.disableWrites();
    const keepsOutbox =
      retention === 'unsentEdits' && replica.getOutbox().pendingOperations.length > 0;
    await Promise.allSettled([
      removeSections(storage),
      removePersistedQueries(storage),
      storage.removeItem(RECENT_ITEMS_ENTRY.key),
      keepsOutbox ? null : removeOutbox(storage),
    ]);
  }

  return { api, engine, close };
}
