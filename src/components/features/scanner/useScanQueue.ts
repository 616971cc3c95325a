import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createItemDraft, type ItemDraft } from '@/components/features/product/itemDraft';
import {
  getMissingReason,
  type MissingProductReason,
} from '@/components/features/product/missingReason';
import { useProductLookup } from '@/hooks/useProduct';

import type { BarcodeScan } from './BarcodeScanner';

export interface UnnamedScan {
  draft: ItemDraft;
  /** Null when the shopper chose not to wait for the look-up. */
  reason: MissingProductReason | 'unnamed' | null;
}

export interface ScanQueueOptions {
  /** Returns the name under which the shopper already keeps this barcode. */
  findKnownName: (barcode: string) => string | undefined;
  /** Called once for each scan, as soon as it has a name. */
  onNamed: (draft: ItemDraft) => void;
}

/** Finds a name for each scan without blocking the next, and queues those that need the shopper. */
export function useScanQueue({ findKnownName, onNamed }: ScanQueueOptions) {
  const { t } = useTranslation();
  const lookUpProduct = useProductLookup();
  const pendingDrafts = useRef(new Set<ItemDraft>());
  const isMounted = useRef(false);
  const [pendingCount, setPendingCount] = useState(0);
  const [unnamedScans, setUnnamedScans] = useState<UnnamedScan[]>([]);
  const unnamedScan: UnnamedScan | undefined = unnamedScans[0];

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function requestName(draft: ItemDraft, reason: UnnamedScan['reason']) {
    if (isMounted.current) {
      setUnnamedScans((scans) => [...scans, { draft, reason }]);
    } else {
      // The scanner closed during the look-up, so nobody can be asked, and the scan must not be lost.
      onNamed({ ...draft, name: t('scanner.fallbackName', { barcode: draft.barcode }) });
    }
  }

  async function enqueueScan({ code, isStoreLabel }: BarcodeScan) {
    if (isStoreLabel) return requestName(createItemDraft(null), 'storeLabel');
    const draft = createItemDraft(code);
    const knownName = findKnownName(code);
    if (knownName) return onNamed({ ...draft, name: knownName });

    setPendingCount(pendingDrafts.current.add(draft).size);
    const result = await lookUpProduct(code);
    const isStillPending = pendingDrafts.current.delete(draft);
    if (!isStillPending) return;
    setPendingCount(pendingDrafts.current.size);

    if (result.status !== 'found') return requestName(draft, getMissingReason(result));
    const foundDraft = createItemDraft(code, result.product);
    return foundDraft.name ? onNamed(foundDraft) : requestName(foundDraft, 'unnamed');
  }

  function skipLookups() {
    pendingDrafts.current.forEach((draft) => requestName(draft, null));
    pendingDrafts.current.clear();
    setPendingCount(0);
  }

  // Repeated scans of one unknown product are named, or dismissed, together.
  const currentScans = unnamedScans.filter(
    ({ draft }, index) =>
      index === 0 || (draft.barcode !== null && draft.barcode === unnamedScan?.draft.barcode),
  );

  return {
    enqueueScan,
    pendingCount,
    skipLookups,
    unnamedScan,
    submitName: (name: string) => currentScans.forEach(({ draft }) => onNamed({ ...draft, name })),
    dismissUnnamedScan: () =>
      setUnnamedScans((scans) => scans.filter((scan) => !currentScans.includes(scan))),
  };
}
