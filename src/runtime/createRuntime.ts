import { createStore } from 'zustand/vanilla';

import { AppError } from '@/services/errors';
import { createOpenFoodFactsClient } from '@/services/products/openFoodFactsClient';
import { createQueryClient } from '@/services/queries/queryCache';
import { createCheckoutActions } from '@/stores/checkoutActions';
import { createListActions } from '@/stores/listActions';
import { createPreferences } from '@/stores/preferencesStore';
import { createProducts } from '@/stores/productsStore';
import { createStoreActions } from '@/stores/storeActions';
import { type ActionContext, SIGNED_OUT_DATA } from '@/stores/userDataStore';

import { createLifecycle } from './lifecycle';
import { startPrefetchingProducts } from './prefetchProducts';
import { createSession } from './session';
import type { RuntimeOptions } from './types';
import type { UserScope } from './userScope';

/** Builds the app's stores and services. They share no module state, so two can run side by side. */
export function createRuntime(options: RuntimeOptions) {
  const { storage, getTimeMs } = options;
  const connectivity = createStore(() => ({ isOnline: true }));
  const isOnline = () => connectivity.getState().isOnline;
  const userData = createStore(() => SIGNED_OUT_DATA);
  const queryClient = createQueryClient();
  const preferences = createPreferences(storage, options.secureStorage);

  const client = createOpenFoodFactsClient({
    baseUrl: options.openFoodFactsUrl,
    userAgent: `CestaClara/${options.appVersion} (${options.operatorContact ?? options.apiUrl})`,
    getTimeMs,
    isOnline,
  });
  const products = createProducts({ client, storage, getTimeMs });

  async function clearDeviceData(): Promise<void> {
    preferences.reset();
    await products.clear();
  }
  const session = createSession({ ...options, userData, queryClient, isOnline, clearDeviceData });

  function requireScope(): UserScope {
    const scope = session.getScope();
    if (scope === null) throw new AppError('session_expired', 'no user is signed in');
    return scope;
  }

  const actionContext: ActionContext = {
    getData: userData.getState,
    enqueueEdit: (edit, details) => session.getScope()?.engine.enqueueEdit(edit, details),
    generateId: options.generateId,
  };

  async function syncNow(): Promise<void> {
    await session.getScope()?.engine.syncNow();
  }

  function refreshAll(): void {
    void syncNow();
    void queryClient.invalidateQueries();
    products.prefetcher.retryNow();
  }

  function handleConnectivity(isNowOnline: boolean): void {
    const hasReconnected = isNowOnline && !isOnline();
    connectivity.setState({ isOnline: isNowOnline });
    if (hasReconnected) refreshAll();
  }

  function handleAppState(isActive: boolean): void {
    if (isActive) refreshAll();
    // Timers pause in the background, so edits that are waiting for their batch go now.
    else if (userData.getState().pendingOperations.length > 0) void syncNow();
  }

  async function startServices(): Promise<() => Promise<void>> {
    await Promise.all([preferences.load(), session.load()]);
    const cleanups = [
      options.subscribeToConnectivity(handleConnectivity),
      options.subscribeToAppState(handleAppState),
      startPrefetchingProducts(userData, products.prefetcher),
    ];
    void syncNow();

    return async () => {
      cleanups.forEach((cleanup) => cleanup());
      await session.unload();
      queryClient.clear();
    };
  }

  return {
    connectivity,
    userData,
    queryClient,
    preferences,
    products,
    session,
    list: createListActions(actionContext),
    stores: createStoreActions(actionContext),
    checkout: createCheckoutActions(actionContext),
    getApi: () => requireScope().api,
    dismissRejection: (sequence: number) => session.getScope()?.engine.dismissRejection(sequence),
    syncNow,
    ...createLifecycle(startServices),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
