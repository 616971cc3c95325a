import {
  type Billing,
  type BillingProduct,
  type Entitlement,
  NO_ENTITLEMENT,
} from '@/services/billing/billing';
import { AppError } from '@/services/errors';
import type { KeyValueStorage } from '@/services/storage/types';
import { addMonths } from 'date-fns/addMonths';

/** 'cancel', 'fail' and 'timeout' still list the products, so that a purchase can be tried. */
export const BILLING_BEHAVIORS = [
  'succeed',
  'cancel',
  'fail',
  'timeout',
  'unreachable',
  'silent',
  'noProducts',
] as const;

export type BillingBehavior = (typeof BILLING_BEHAVIORS)[number];

export const BILLING_BEHAVIOR_KEY = 'fakeBilling.behavior';
const TOKEN_KEY = 'fakeBilling.token';

const PRODUCTS: BillingProduct[] = [
  {
    id: 'pro_monthly',
    period: 'monthly',
    priceText: 'R$\u00a09,90',
    price: '9.90',
    currencyCode: 'BRL',
  },
  {
    id: 'pro_yearly',
    period: 'yearly',
    priceText: 'R$\u00a079,90',
    price: '79.90',
    currencyCode: 'BRL',
  },
];

interface FakeBillingOptions {
  storage: KeyValueStorage;
  generateId(): string;
  /** How long a purchase or a restore takes. */
  dialogDurationMs?: number;
}

/** The token is `fake:SUBSCRIPTION_ID:EXPIRY_MS`, which the server's fake verifier accepts. */
export class FakeBilling implements Billing {
  constructor(private readonly options: FakeBillingOptions) {}

  async getBehavior(): Promise<BillingBehavior> {
    const stored = await this.options.storage.getItem(BILLING_BEHAVIOR_KEY);
    return BILLING_BEHAVIORS.find((behavior) => behavior === stored) ?? 'succeed';
  }

  setBehavior(behavior: BillingBehavior): Promise<void> {
    return this.options.storage.setItem(BILLING_BEHAVIOR_KEY, behavior);
  }

  async expireSubscription(): Promise<void> {
    const subscriptionId = (await this.options.storage.getItem(TOKEN_KEY))?.split(':')[1];
    if (subscriptionId !== undefined)
      await this.saveToken(subscriptionId, new Date(Date.now() - 1));
  }

  async getProducts(): Promise<BillingProduct[]> {
    return (await this.connect()) === 'noProducts' ? [] : PRODUCTS;
  }

  async purchase(productId: string): Promise<Entitlement | null> {
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (product === undefined) throw new Error(`productId ${productId} is unknown`);
    if ((await this.showDialog()) === 'cancel') return null;

    const expiresAt = addMonths(new Date(), product.period === 'yearly' ? 12 : 1);
    await this.saveToken(this.options.generateId(), expiresAt);
    return this.getEntitlement();
  }

  async restore(): Promise<Entitlement> {
    await this.showDialog();
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.connect();
    const purchaseToken = await this.options.storage.getItem(TOKEN_KEY);
    if (purchaseToken === null) return NO_ENTITLEMENT;
    const expiresAt = new Date(Number(purchaseToken.split(':')[2]));
    return { isPro: expiresAt > new Date(), expiresAt: expiresAt.toISOString(), purchaseToken };
  }

  private saveToken(subscriptionId: string, expiresAt: Date): Promise<void> {
    const token = `fake:${subscriptionId}:${expiresAt.getTime()}`;
    return this.options.storage.setItem(TOKEN_KEY, token);
  }

  private async connect(): Promise<BillingBehavior> {
    const behavior = await this.getBehavior();
    if (behavior === 'unreachable') throw new Error('the fake store is unreachable');
    return behavior === 'silent' ? new Promise(() => {}) : behavior;
  }

  private async showDialog(): Promise<BillingBehavior> {
    const behavior = await this.connect();
    await new Promise((resolve) => setTimeout(resolve, this.options.dialogDurationMs ?? 0));
    if (behavior === 'fail') throw new Error('the fake store declined the request');
    if (behavior === 'timeout') throw new AppError('timeout', 'the fake store timed out');
    return behavior;
  }
}
