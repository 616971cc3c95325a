import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createItemDraft, type ItemDraft } from '@/components/features/product/itemDraft';
import {
  getMissingReason,
  type MissingProductReason,
} from '@/components/features/product/missingReason';
import type { ProductIdentity } from '@/domain/names';
import { useProductLookup } from '@/hooks/useProduct';
import type { ErrorCode } from '@/services/errors';

import type { BarcodeScan } from './BarcodeScanner';
import { useOnLeave } from './useOnLeave';

export interface UnnamedScan {
  draft: ItemDraft;
  /** Null when the shopper chose not to wait for the look-up. */
  reason: MissingProductReason | 'unnamed' | null;
}

export interface ScanQueueOptions {
  /** The list or the stock that receives the scans. */
  collection: {
    getItems(): (ProductIdentity & { id: string })[];
    getRefusalCode(product: ProductIdentity): ErrorCode | null;
    updateItem(itemId: string, changes: { name: string }): unknown;
  };
  /** Called once for each scan, as soon as it has a name. */
  onNamed: (draft: ItemDraft) => void;
}

/** Finds a name for each scan without blocking the next, and queues those that need the shopper. */
export function useScanQueue({ collection, onNamed }: ScanQueueOptions) {
  const { t } = useTranslation();
  const lookUpProduct = useProductLookup();
  const pendingDrafts = useRef(new Set<ItemDraft>());
  const [pendingCount, setPendingCount] = useState(0);
  const [unnamedScans, setUnnamedScans] = useState<UnnamedScan[]>([]);
  const unnamedScan: UnnamedScan | undefined = unnamedScans[0];

  const getProvisionalName = (barcode: string | null) => t('scanner.provisionalName', { barcode });

  function requestName(draft: ItemDraft, reason: UnnamedScan['reason']) {
    setUnnamedScans((scans) => [...scans, { draft, reason }]);
  }

  function takePendingDrafts(): ItemDraft[] {
    const drafts = [...pendingDrafts.current];
    pendingDrafts.current.clear();
    setPendingCount(0);
    return drafts;
  }

  // The app may be killed next, so scans that still wait for a name are saved without one.
  useOnLeave(() => {
    for (const draft of takePendingDrafts()) {
      onNamed({ ...draft, name: getProvisionalName(draft.barcode) });
    }
  });

  function replaceProvisionalName({ name, barcode }: ItemDraft) {
    const provisionalName = getProvisionalName(barcode);
    const item = collection.getItems().find((candidate) => candidate.name === provisionalName);
    if (item && name) collection.updateItem(item.id, { name });
  }

  async function enqueueScan({ code, isStoreLabel }: BarcodeScan) {
    if (isStoreLabel) return requestName(createItemDraft(null), 'storeLabel');
    const draft = createItemDraft(code);
    const knownName = collection.getItems().find((item) => item.barcode === code)?.name;
    if (knownName) {
      // Refreshes an old or missing copy, on which the warning depends.
      void lookUpProduct(code);
      return onNamed({ ...draft, name: knownName });
    }

    setPendingCount(pendingDrafts.current.add(draft).size);
    const result = await lookUpProduct(code);
    const foundDraft = createItemDraft(
      code,
      result.status === 'found' ? result.product : undefined,
    );
    const isStillPending = pendingDrafts.current.delete(draft);
    setPendingCount(pendingDrafts.current.size);

    if (!isStillPending) {
      replaceProvisionalName(foundDraft);
    } else if (foundDraft.name) {
      onNamed(foundDraft);
    } else {
      requestName(foundDraft, result.status === 'found' ? 'unnamed' : getMissingReason(result));
    }
  }

  // Repeated scans of one unknown product are named, or dismissed, together.
  const currentScans = unnamedScans.filter(
    ({ draft }, index) =>
      index === 0 || (draft.barcode !== null && draft.barcode === unnamedScan?.draft.barcode),
  );

  return {
    enqueueScan,
    pendingCount,
    skipLookups: () => takePendingDrafts().forEach((draft) => requestName(draft, null)),
    unnamedScan,
    submitName: (name: string) => currentScans.forEach(({ draft }) => onNamed({ ...draft, name })),
    dismissUnnamedScan: () =>
      setUnnamedScans((scans) => scans.filter((scan) => !currentScans.includes(scan))),
  };
}
