import { type AppOptions, renderSignedInApp, scanCode } from './renderApp';

/** Opens the receipt scanner on a signed-in phone, and shows it `qrCode`. */
export async function scanReceipt(qrCode: string, options: AppOptions & { email?: string } = {}) {
  const app = await renderSignedInApp({ ...options, url: '/receipt/scan' });
  await scanCode(qrCode, 'qr');
  return app;
}

export function countPurchases(app: Awaited<ReturnType<typeof renderSignedInApp>>) {
  const request = app.runtime.getApi().get('/api/v1/purchases', { query: { timeZone: 'UTC' } });
  return request.then(({ purchases }) => purchases.length);
}
