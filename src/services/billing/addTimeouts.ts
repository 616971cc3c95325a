import { AppError } from '@/services/errors';

import type { Billing } from './billing';

const READ_TIMEOUT_MS = 10_000;
/** These calls include the time that the shopper spends in the store's own dialog. */
const DIALOG_TIMEOUT_MS = 180_000;

function rejectAfter<Result>(timeoutMs: number, call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('timeout', `Billing did not answer within ${timeoutMs} ms`)),
      timeoutMs,
    );
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Bounds every call, so that a silent store never leaves a spinner running. */
export function addTimeouts(billing: Billing): Billing {
  return {
    getProducts: () => rejectAfter(READ_TIMEOUT_MS, billing.getProducts()),
    purchase: (productId) => rejectAfter(DIALOG_TIMEOUT_MS, billing.purchase(productId)),
    restore: () => rejectAfter(DIALOG_TIMEOUT_MS, billing.restore()),
    getEntitlement: () => rejectAfter(READ_TIMEOUT_MS, billing.getEntitlement()),
  };
}
