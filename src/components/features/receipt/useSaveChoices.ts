import { useState } from 'react';

import type { ReceiptPreview } from '@/types/api';

export type SaveChoices = ReturnType<typeof useSaveChoices>;

/** Replacing a purchase deletes it, so unlike tidying the list it starts switched off. */
export function useSaveChoices({ matchedListItems, replaceablePurchases }: ReceiptPreview) {
  const [removesListItems, setRemovesListItems] = useState(true);
  const [chosenPurchaseId, setReplacePurchaseId] = useState<string | null>(null);
  // The preview is read again after each link, and the chosen purchase may be gone by then.
  const replacePurchaseId =
    replaceablePurchases.find(({ id }) => id === chosenPurchaseId)?.id ?? null;

  return {
    removesListItems,
    setRemovesListItems,
    setReplacePurchaseId,
    options: {
      removeListItemIds: removesListItems ? matchedListItems.map(({ id }) => id) : [],
      replacePurchaseId,
    },
  };
}
