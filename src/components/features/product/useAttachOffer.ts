import { useState } from 'react';

import { findResemblingItem } from '@/domain/resemblance';
import { useListActions, useListItems } from '@/hooks/useList';
import { useCachedProduct } from '@/hooks/useProduct';

import type { ItemDraft } from './itemDraft';

interface PendingAttachOffer {
  itemName: string;
  /** Attaches the product to the typed item, and returns a function that reverts that. */
  accept: () => () => void;
  decline: () => void;
}

/** Finds the typed item, still to buy, that a scanned product may be. Null when there is none. */
export function useAttachOffer(draft: ItemDraft): PendingAttachOffer | null {
  const { name, barcode, categoryTags } = draft;
  const items = useListItems();
  const brand = useCachedProduct(barcode)?.brand ?? null;
  const { attachProduct } = useListActions();
  const [isAnswered, setIsAnswered] = useState(false);

  const item = findResemblingItem(items, { name, brand });
  if (isAnswered || barcode === null || item === undefined) return null;

  return {
    itemName: item.name,
    accept() {
      setIsAnswered(true);
      return attachProduct(item.id, { name, barcode, categoryTags });
    },
    decline: () => setIsAnswered(true),
  };
}
