import { calculateLineTotal, calculateTotal } from '@/domain/money';
import { convertToPricingUnit } from '@/domain/quantity';
import type { Purchase } from '@/types/api';

import type { PendingOperation } from './types';

export interface PurchaseChanges {
  /** Oldest first. */
  addedPurchases: Purchase[];
  deletedIds: string[];
}

function predictPurchase({
  operation,
  store,
  stockUpdates,
  categories,
}: PendingOperation): Purchase[] {
  if (operation.type !== 'checkout' || store === undefined) return [];
  const items = operation.items.map((item, index) => ({
    id: item.listItemId,
    name: item.name,
    barcode: item.barcode,
    ...convertToPricingUnit(item),
    unitPrice: item.pricePaid,
    lineTotal: calculateLineTotal(item),
    stockUpdate: stockUpdates?.[index] ?? null,
    category: categories?.[index] ?? 'other',
    receiptLine: null,
  }));
  const { purchaseId: id, editedAt: purchasedAt } = operation;
  return [
    {
      id,
      store,
      purchasedAt,
      source: 'manual',
      discount: '0.00',
      skippedItemCount: 0,
      keptStockUpdates: [],
      total: calculateTotal(operation.items),
      items,
    },
  ];
}

/** Predicts the purchases that the pending checkouts will create. */
export function listPendingPurchases(operations: readonly PendingOperation[]): Purchase[] {
  return operations.flatMap(predictPurchase);
}

export function getPurchaseChanges(operations: readonly PendingOperation[]): PurchaseChanges {
  return {
    addedPurchases: listPendingPurchases(operations),
    deletedIds: operations.flatMap(({ operation }) =>
      operation.type === 'deletePurchase' ? [operation.purchaseId] : [],
    ),
  };
}
