import { setTimeout as sleep } from 'node:timers/promises';

import type { Runtime } from '@/runtime/createRuntime';

const POLL_INTERVAL_MS = 50;

/** Imports and saves a receipt without any screen, and returns the purchase's id. */
export async function saveReceipt({ receiptImport }: Runtime, qrCode: string): Promise<string> {
  receiptImport.start(qrCode, 'America/Cuiaba');
  while (receiptImport.store.getState().status === 'loading') await sleep(POLL_INTERVAL_MS);
  const result = await receiptImport.save({});
  if (!result.ok) throw new Error(`receipt was not saved: ${result.code}`);
  return result.purchaseId;
}
