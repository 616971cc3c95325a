import { createStore } from 'zustand/vanilla';

import { isProAt } from '@/domain/pro';
import { createApiClient } from '@/services/api/apiClient';
import { createSessionRevoker } from '@/services/api/sessionRevoker';
import { addTimeouts } from '@/services/billing/addTimeouts';
import { createOpenFoodFactsClient } from '@/services/products/openFoodFactsClient';
import { refreshPurchaseDetails } from '@/services/queries/purchaseQueries';
import { createQueryClient } from '@/services/queries/queryCache';
import { createCheckoutActions } from '@/stores/checkoutActions';
import { createDeviceStateStore } from '@/stores/deviceStateStore';
import { exportData } from '@/stores/exportData';
import { createListActions } from '@/stores/listActions';
import { createPreferences } from '@/stores/preferencesStore';
import { createProductLinkActions } from '@/stores/productLinkActions';
import { createProducts } from '@/stores/productsStore';
import { createProvisionalItems } from '@/stores/provisionalItems';
import { createPurchaseActions } from '@/stores/purchaseActions';
import { createReceiptImport } from '@/stores/receiptImportStore';
import { createRecentItemsStore } from '@/stores/recentItemsStore';
import { startNamingScannedItems } from '@/stores/scannedItemNames';
import type { SessionState } from '@/stores/sessionStore';
import { createStockActions } from '@/stores/stockActions';
import { createStoreActions } from '@/stores/storeActions';
import { createSubscriptionActions } from '@/stores/subscriptionActions';
import { SIGNED_OUT_DATA } from '@/stores/userDataStore';

import { createActionContext } from './actionContext';
import { createLifecycle } from './lifecycle';
import { startPrefetchingProducts } from './prefetchProducts';
import { startRefreshTriggers } from './refreshTriggers';
import { createServerContext } from './serverContext';
import { createSession } from './session';
import type { RuntimeOptions } from './types';

/** Builds the app's stores and services. They share no module state, so two can run side by side. */
export function createRuntime(options: RuntimeOptions) {
  const { storage, getTimeMs } = options;
  const deviceState = createDeviceStateStore();
  const userData = createStore(() => SIGNED_OUT_DATA);
  const recentItems = createRecentItemsStore();
  const provisionalItems = createProvisionalItems(storage);
  const editedItemId = createStore<string | null>(() => null);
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
    await Promise.all([preferences.clear(), products.clear(), provisionalItems.clear()]);
  }
  const revoker = createSessionRevoker(options.apiUrl, options.secureStorage);
  const session = createSession({
    ...options,
    userData,
    recentItems,
    deviceState,
    queryClient,
    revoker,
    clearDeviceData,
  });

  const actionContext = createActionContext(
    options,
    session,
    recentItems,
    provisionalItems,
    queryClient,
  );
  const list = createListActions(actionContext);
  const stock = createStockActions(actionContext);

  const server = createServerContext(session, deviceState, getTimeMs);
  const { syncNow } = server;
  const receiptImport = createReceiptImport(server);
  const productLinks = createProductLinkActions(server, () =>
    Promise.all([receiptImport.refreshPreview(), refreshPurchaseDetails(queryClient)]),
  );

  const isPro = () => isProAt(userData.getState().proExpiresAt, getTimeMs());
  const billing = addTimeouts(options.billing);
  const subscription = createSubscriptionActions({ billing, server, isPro });

  function refreshAll(): void {
    void syncNow();
    void queryClient.invalidateQueries();
    void subscription.refreshEntitlement();
    void revoker.retryRevocations();
    void preferences.retryLoad();
    products.prefetcher.retryNow();
  }

  function handleSession({ status }: SessionState): void {
    if (status === 'signedIn') void subscription.refreshEntitlement();
    // An import belongs to the user who started it.
    else receiptImport.cancel();
  }

  async function startServices(): Promise<() => Promise<void>> {
    const cleanups = [
      options.subscribeToConnectivity((isOnline) => deviceState.setState({ isOnline })),
      options.subscribeToAppState((isActive) => deviceState.setState({ isActive })),
    ];
    await Promise.all([preferences.load(), provisionalItems.load(), session.load()]);
    cleanups.push(
      startRefreshTriggers({ deviceState, userData, syncNow, refreshAll }),
      session.store.subscribe(handleSession),
      receiptImport.cancel,
      startNamingScannedItems({
        products: products.store,
        userData,
        provisionalItems,
        editedItemId,
        collections: [list, stock],
        batchEdits: actionContext.batchEdits,
      }),
      startPrefetchingProducts(userData, products.prefetcher),
    );
    void syncNow();
    void Promise.allSettled([revoker.retryRevocations(), options.fileSharing.removeSharedFiles()]);
    handleSession(session.store.getState());

    return async () => {
      cleanups.forEach((cleanup) => cleanup());
      await session.unload();
      queryClient.clear();
    };
  }

  return {
    deviceState,
    editedItemId,
    recentItems,
    userData,
    queryClient,
    preferences,
    products,
    session,
    list,
    stock,
    purchases: createPurchaseActions(actionContext, list),
    stores: createStoreActions(actionContext),
    checkout: createCheckoutActions(actionContext, products.store.getState),
    receiptImport,
    productLinks,
    subscription,
    connectToApi: server.connectToApi,
    publicApi: createApiClient(options.apiUrl),
    exportData: () => exportData(server, options.fileSharing),
    isPro,
    getTimeMs,
    getApi: () => session.requireScope().api,
    dismissRejection: (sequence: number) => session.getScope()?.engine.dismissRejection(sequence),
    syncNow,
    ...createLifecycle(startServices),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
