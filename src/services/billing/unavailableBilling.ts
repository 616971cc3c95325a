import { type Billing, NO_ENTITLEMENT } from './billing';

/** The release app has no billing vendor, so it offers no products. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  async purchase(productId) {
    throw new Error(`productId ${productId} is not for sale`);
  },
  restore: async () => NO_ENTITLEMENT,
  getEntitlement: async () => NO_ENTITLEMENT,
};
