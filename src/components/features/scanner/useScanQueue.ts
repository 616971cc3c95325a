import { useState } from 'react';

import type { MissingProductReason } from '@/components/features/product/MissingProduct';
import { createItemDraft, type ItemDraft } from '@/components/features/product/itemDraft';
import { useProductLookup } from '@/hooks/useProduct';

import type { BarcodeScan } from './BarcodeScanner';

export interface UnnamedScan {
  draft: ItemDraft;
  reason: MissingProductReason | 'unnamed';
}

interface ScanQueueOptions {
  /** Returns the name under which the shopper already keeps this barcode. */
  findKnownName: (barcode: string) => string | undefined;
  onNamed: (draft: ItemDraft) => void;
}

/** Finds a name for each scan, and queues the scans that only the shopper can name. */
export function useScanQueue({ findKnownName, onNamed }: ScanQueueOptions) {
  const lookUpProduct = useProductLookup();
  const [lookupCount, setLookupCount] = useState(0);
  const [unnamedScans, setUnnamedScans] = useState<UnnamedScan[]>([]);
  const unnamedScan: UnnamedScan | undefined = unnamedScans[0];

  function requestName(draft: ItemDraft, reason: UnnamedScan['reason']) {
    setUnnamedScans((scans) => [...scans, { draft, reason }]);
  }

  async function enqueueScan({ code, isStoreLabel }: BarcodeScan) {
    if (isStoreLabel) return requestName(createItemDraft(null), 'storeLabel');
    const knownName = findKnownName(code);
    if (knownName) return onNamed({ ...createItemDraft(code), name: knownName });

    setLookupCount((count) => count + 1);
    const lookup = await lookUpProduct(code);
    setLookupCount((count) => count - 1);

    if (lookup.status !== 'found') return requestName(createItemDraft(code), lookup.status);
    const draft = createItemDraft(code, lookup.product);
    return draft.name ? onNamed(draft) : requestName(draft, 'unnamed');
  }

  return {
    enqueueScan,
    isLookingUp: lookupCount > 0,
    unnamedScan,
    dismissUnnamedScan: () => setUnnamedScans((scans) => scans.slice(1)),
  };
}
