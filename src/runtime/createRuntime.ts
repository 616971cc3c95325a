import { createStore } from 'zustand/vanilla';

import { createOpenFoodFactsClient } from '@/services/products/openFoodFactsClient';
import { refreshPurchaseDetails } from '@/services/queries/purchaseQueries';
import { createQueryClient } from '@/services/queries/queryCache';
import { createCheckoutActions } from '@/stores/checkoutActions';
import { createDeviceStateStore, type DeviceState } from '@/stores/deviceStateStore';
import { createListActions } from '@/stores/listActions';
import { createPreferences } from '@/stores/preferencesStore';
import { createProductLinkActions } from '@/stores/productLinkActions';
import { createProducts } from '@/stores/productsStore';
import { createPurchaseActions } from '@/stores/purchaseActions';
import { createReceiptImport } from '@/stores/receiptImportStore';
import { createRecentItemsStore } from '@/stores/recentItemsStore';
import { createStockActions } from '@/stores/stockActions';
import { createStoreActions } from '@/stores/storeActions';
import { SIGNED_OUT_DATA } from '@/stores/userDataStore';

import { createActionContext } from './actionContext';
import { createLifecycle } from './lifecycle';
import { startPrefetchingProducts } from './prefetchProducts';
import { createServerContext } from './serverContext';
import { createSession } from './session';
import type { RuntimeOptions } from './types';

/** Builds the app's stores and services. They share no module state, so two can run side by side. */
export function createRuntime(options: RuntimeOptions) {
  const { storage, getTimeMs } = options;
  const deviceState = createDeviceStateStore();
  const userData = createStore(() => SIGNED_OUT_DATA);
  const recentItems = createRecentItemsStore();
  const queryClient = createQueryClient();
  const preferences = createPreferences(storage, options.secureStorage);

  const client = createOpenFoodFactsClient({
    baseUrl: options.openFoodFactsUrl,
    userAgent: `CestaClara/${options.appVersion} (${options.operatorContact ?? options.apiUrl})`,
    getTimeMs,
    isOnline: () => deviceState.getState().isOnline,
  });
  const products = createProducts({ client, storage, getTimeMs });

  async function clearDeviceData(): Promise<void> {
    preferences.reset();
    await products.clear();
  }
  const session = createSession({
    ...options,
    userData,
    recentItems,
    deviceState,
    queryClient,
    clearDeviceData,
  });

  const actionContext = createActionContext(options, session, recentItems, queryClient);
  const list = createListActions(actionContext);

  const server = createServerContext(session, deviceState, getTimeMs);
  const { syncNow } = server;
  const receiptImport = createReceiptImport(server);
  const productLinks = createProductLinkActions(server, () =>
    Promise.all([receiptImport.refreshPreview(), refreshPurchaseDetails(queryClient)]),
  );

  function refreshAll(): void {
    void syncNow();
    void queryClient.invalidateQueries();
    products.prefetcher.retryNow();
  }

  function handleDeviceState(state: DeviceState, previous: DeviceState): void {
    const hasReconnected = state.isOnline && !previous.isOnline;
    const hasPendingEdits = userData.getState().pendingOperations.length > 0;
    if (hasReconnected || (state.isActive && !previous.isActive)) refreshAll();
    // Timers pause in the background, so edits that are waiting for their batch go now.
    else if (hasPendingEdits) void syncNow();
  }

  async function startServices(): Promise<() => Promise<void>> {
    const cleanups = [
      options.subscribeToConnectivity((isOnline) => deviceState.setState({ isOnline })),
      options.subscribeToAppState((isActive) => deviceState.setState({ isActive })),
    ];
    await Promise.all([preferences.load(), session.load()]);
    cleanups.push(
      deviceState.subscribe(handleDeviceState),
      // An import belongs to the user who started it.
      session.store.subscribe(({ status }) => status !== 'signedIn' && receiptImport.cancel()),
      receiptImport.cancel,
      startPrefetchingProducts(userData, products.prefetcher),
    );
    void syncNow();

    return async () => {
      cleanups.forEach((cleanup) => cleanup());
      await session.unload();
      queryClient.clear();
    };
  }

  return {
    deviceState,
    recentItems,
    userData,
    queryClient,
    preferences,
    products,
    session,
    list,
    stock: createStockActions(actionContext),
    purchases: createPurchaseActions(actionContext, list),
    stores: createStoreActions(actionContext),
    checkout: createCheckoutActions(actionContext),
    receiptImport,
    productLinks,
    getTimeMs,
    getApi: () => session.requireScope().api,
    dismissRejection: (sequence: number) => session.getScope()?.engine.dismissRejection(sequence),
    syncNow,
    ...createLifecycle(startServices),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
