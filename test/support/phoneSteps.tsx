import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import { listPendingPurchases } from '@/services/sync/pendingPurchases';

import type { Phone } from './phones';

/** Buys the cart, and returns the purchase as the phone predicts it. */
export function finishPurchase(phone: Phone, storeName = 'Mercado Buriti') {
  const store = phone.stores.createStore({ name: storeName, city: 'Cuiabá' });
  if (!store.ok) throw new Error(`createStore returned ${store.code}`);
  const result = phone.checkout.finishPurchase(store.storeId);
  if (!result.ok) throw new Error(`finishPurchase returned ${result.code}`);
  return listPendingPurchases(phone.userData.getState().pendingOperations).at(-1)!;
}

export function renderPhoneHook<Result>(phone: Phone, useHook: () => Result) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <RuntimeProvider runtime={phone}>{children}</RuntimeProvider>
  );
  return renderHook(useHook, { wrapper });
}

export function previewReceipt(phone: Phone, qrCode: string) {
  phone.receiptImport.start(qrCode, 'America/Cuiaba');
  return waitFor(() => getReceiptPreview(phone));
}

export function getReceiptPreview(phone: Phone) {
  const state = phone.receiptImport.store.getState();
  if (state.status !== 'ready') throw new Error(`the import is ${JSON.stringify(state)}`);
  return state.preview;
}
