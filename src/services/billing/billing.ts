export interface BillingProduct {
  id: string;
  period: 'monthly' | 'yearly';
  /** As the store formats it for the shopper. */
  priceText: string;
  /** A decimal string. */
  price: string;
  currencyCode: string;
}

export interface Entitlement {
  isPro: boolean;
  expiresAt: string | null;
  /** Opaque proof of the subscription. The server trusts this alone, never `isPro`. */
  purchaseToken: string | null;
}

export const NO_ENTITLEMENT: Entitlement = { isPro: false, expiresAt: null, purchaseToken: null };

/** The app store's side of a subscription. A store timeout rejects with the code 'timeout'. */
export interface Billing {
  getProducts(): Promise<BillingProduct[]>;
  /** Resolves to null when the shopper cancels. */
  purchase(productId: string): Promise<Entitlement | null>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
