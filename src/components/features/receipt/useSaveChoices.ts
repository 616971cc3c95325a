import { useState } from 'react';

import type { ReceiptPreview } from '@/types/api';

export type SaveChoices = ReturnType<typeof useSaveChoices>;

/** Only what the receipt confirms starts switched on: the other choices delete typed prices. */
export function useSaveChoices({
  matchedListItems,
  otherCartItems,
  replaceablePurchases,
}: ReceiptPreview) {
  const [removesListItems, setRemovesListItems] = useState(true);
  const [clearsCart, setClearsCart] = useState(false);
  const [chosenPurchaseId, setReplacePurchaseId] = useState<string | null>(null);
  // The preview is read again after each link, and the chosen purchase may be gone by then.
  const replacePurchaseId =
    replaceablePurchases.find(({ id }) => id === chosenPurchaseId)?.id ?? null;
  const removedItems = [
    ...(removesListItems ? matchedListItems : []),
    ...(clearsCart ? otherCartItems : []),
  ];

  return {
    removesListItems,
    setRemovesListItems,
    clearsCart,
    setClearsCart,
    setReplacePurchaseId,
    options: {
      removeListItemIds: removedItems.map(({ id }) => id),
      replacePurchaseId,
    },
  };
}
