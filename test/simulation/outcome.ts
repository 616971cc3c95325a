import { randomUUID } from 'node:crypto';

import { classifyError } from '@/services/errors';
import type { UserDataState } from '@/stores/userDataStore';
import type { Purchase, Snapshot } from '@/types/api';

import { deliverBoth } from './faultyNetwork';
import type { Journal } from './journal';
import type { SimulatedPhone } from './simulatedPhone';

/** The state of the phones and of the server once the network has recovered. */
export interface Outcome {
  phoneStates: Map<string, UserDataState>;
  snapshot: Snapshot;
  purchases: Purchase[];
}

export async function collectOutcome(
  phones: readonly [SimulatedPhone, SimulatedPhone],
  journal: Journal,
): Promise<Outcome> {
  const [firstPhone, secondPhone] = phones;
  for (const phone of [firstPhone, secondPhone, firstPhone]) await phone.sync(deliverBoth);
  const phoneStates = new Map(
    phones.map(({ name, runtime }) => [name, runtime.userData.getState()]),
  );

  const api = firstPhone.runtime.getApi();
  async function fetchPurchaseIfSaved(purchaseId: string): Promise<Purchase[]> {
    try {
      return [
        await api.get('/api/v1/purchases/{purchase_id}', { path: { purchase_id: purchaseId } }),
      ];
    } catch (error) {
      if (classifyError(error) === 'not_found') return [];
      throw error;
    }
  }

  return firstPhone.network.runWithTransport(deliverBoth, async () => {
    const snapshot = await api.get('/api/v1/snapshot', { query: { deviceId: randomUUID() } });
    const purchaseIds = journal.checkouts.map(({ purchaseId }) => purchaseId);
    const purchases = await Promise.all(purchaseIds.map(fetchPurchaseIfSaved));
    return { phoneStates, snapshot, purchases: purchases.flat() };
  });
}
