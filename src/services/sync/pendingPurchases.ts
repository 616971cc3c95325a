import { calculateLineTotal, calculateTotal } from '@/domain/money';
import { convertToPricingUnit } from '@/domain/quantity';
import type { CheckoutOperation, Purchase, Store } from '@/types/api';

import type { PendingOperation } from './types';

function buildPurchase(checkout: CheckoutOperation, store: Store): Purchase {
  return {
    id: checkout.purchaseId,
    store,
    purchasedAt: checkout.editedAt,
    source: 'manual',
    total: calculateTotal(checkout.items),
    items: checkout.items.map((item) => ({
      id: item.listItemId,
      name: item.name,
      barcode: item.barcode,
      ...convertToPricingUnit(item),
      unitPrice: item.pricePaid,
      lineTotal: calculateLineTotal(item),
    })),
  };
}

/** Predicts the purchases that the pending checkouts will create, oldest first. */
export function listPendingPurchases(pendingOperations: readonly PendingOperation[]): Purchase[] {
  return pendingOperations.flatMap(({ operation, store }) =>
    operation.type === 'checkout' && store !== undefined ? [buildPurchase(operation, store)] : [],
  );
}
