import type { Billing, BillingProduct, Entitlement } from '@/services/billing/billing';
import { classifyError } from '@/services/errors';

import type { ServerContext } from './serverContext';

export type SubscriptionOutcome =
  | 'subscribed'
  | 'cancelled'
  | 'failed'
  | 'timedOut'
  | 'nothingToRestore'
  /** The store was not asked, so nothing was charged. */
  | 'offline'
  | 'linkedToAnotherAccount'
  /** The store has the subscription, but the server has not confirmed it yet. */
  | 'notConfirmed';

/** Only `getProducts` rejects. */
export interface SubscriptionActions {
  getProducts(): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<SubscriptionOutcome>;
  restore(): Promise<SubscriptionOutcome>;
  /** Reports renewals and cancellations. If Billing is unreachable, the cached expiry stands. */
  refreshEntitlement(): Promise<void>;
}

interface SubscriptionOptions {
  billing: Billing;
  server: ServerContext;
  isPro(): boolean;
}

export function createSubscriptionActions({
  billing,
  server,
  isPro,
}: SubscriptionOptions): SubscriptionActions {
  /** The server's expiry is the one authority, so only its snapshot can turn Pro on. */
  async function sendToken(purchaseToken: string): Promise<SubscriptionOutcome> {
    try {
      const api = await server.connectToApi();
      await api.put('/api/v1/subscription', { body: { purchaseToken } });
    } catch (error) {
      const code = classifyError(error);
      if (code === 'subscription_linked_elsewhere') return 'linkedToAnotherAccount';
      return code === 'invalid_purchase_token' ? 'failed' : 'notConfirmed';
    }
    await server.syncNow();
    return isPro() ? 'subscribed' : 'notConfirmed';
  }

  async function runStoreDialog(
    showDialog: () => Promise<Entitlement | null>,
    outcomeWithoutEntitlement: SubscriptionOutcome,
  ): Promise<SubscriptionOutcome> {
    if (!server.isOnline()) return 'offline';
    try {
      const entitlement = await showDialog();
      if (entitlement === null) return 'cancelled';
      if (!entitlement.isPro || entitlement.purchaseToken === null)
        return outcomeWithoutEntitlement;
      return await sendToken(entitlement.purchaseToken);
    } catch (error) {
      return classifyError(error) === 'timeout' ? 'timedOut' : 'failed';
    }
  }

  return {
    getProducts: () => billing.getProducts(),
    purchase: (productId) => runStoreDialog(() => billing.purchase(productId), 'failed'),
    restore: () => runStoreDialog(() => billing.restore(), 'nothingToRestore'),
    async refreshEntitlement() {
      const entitlement = await billing.getEntitlement().catch(() => null);
      if (entitlement?.purchaseToken) await sendToken(entitlement.purchaseToken);
    },
  };
}
