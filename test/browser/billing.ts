import type { Page } from '@playwright/test';

import { BILLING_BEHAVIOR_KEY, type BillingBehavior } from '../../dev/FakeBilling';

export function setBillingBehavior(page: Page, behavior: BillingBehavior) {
  const entry = { key: BILLING_BEHAVIOR_KEY, behavior };
  return page.evaluate(({ key, behavior }) => localStorage.setItem(key, behavior), entry);
}
