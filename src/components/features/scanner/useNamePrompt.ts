import { useState } from 'react';

import { getMissingReason, type LookupFailure } from '@/components/features/product/missingReason';
import { hasProvisionalName } from '@/domain/scannedItemName';
import type { ProductResult } from '@/services/products/types';
import type { ScannedItem } from '@/stores/scannedItemNames';

/** Why a look-up gave no name. Null while it is in progress. */
export type MissingNameReason = LookupFailure | 'unnamed' | null;

function getMissingNameReason(result: ProductResult | undefined): MissingNameReason {
  if (result === undefined) return null;
  if (result.status !== 'found') return getMissingReason(result);
  return result.product.name === null ? 'unnamed' : null;
}

/** The prompt for `item`'s name. It opens unasked only when no later look-up can supply one. */
export function useNamePrompt(item: ScannedItem | undefined, result: ProductResult | undefined) {
  const [choice, setChoice] = useState<{ itemId?: string; isOpen: boolean }>({ isOpen: false });
  const reason = getMissingNameReason(result);
  const needsName =
    item !== undefined &&
    hasProvisionalName(item) &&
    (reason === 'notFound' || reason === 'unnamed');

  return {
    reason,
    isOpen: choice.itemId === item?.id ? choice.isOpen : needsName,
    open: () => setChoice({ itemId: item?.id, isOpen: true }),
    close: () => setChoice({ itemId: item?.id, isOpen: false }),
  };
}
