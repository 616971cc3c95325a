import { useRuntime } from '@/runtime/RuntimeProvider';
import type { CheckoutActions } from '@/stores/checkoutActions';

export function useCheckout(): CheckoutActions['finishPurchase'] {
  return useRuntime().checkout.finishPurchase;
}
