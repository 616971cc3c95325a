import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createItemDraft } from '@/components/features/product/itemDraft';
import { NameItemSheet } from '@/components/features/product/NameItemSheet';
import { hasProvisionalName } from '@/domain/scannedItemName';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { type ScanCollection, type ScannedItem, undoMergedScan } from '@/stores/scannedItemNames';

import { type BarcodeScan, BarcodeScanner } from './BarcodeScanner';
import { EarlierWarnings } from './EarlierWarnings';
import { LookupStatus } from './LookupStatus';
import { useLastScan } from './useLastScan';
import { useNamePrompt } from './useNamePrompt';

export interface ConfirmedScan {
  item: ScannedItem;
  /** Whether `item` holds more than this scan. */
  isMerged: boolean;
  undo: () => void;
  onUndone: () => void;
}

interface ContinuousScannerProps {
  title: string;
  collection: ScanCollection;
  /** The collection's current items. */
  items: ScannedItem[];
  renderConfirmation: (scan: ConfirmedScan) => ReactNode;
}

/** Stays open and adds item after item, without waiting for their look-ups. */
export function ContinuousScanner({
  title,
  collection,
  items,
  renderConfirmation,
}: ContinuousScannerProps) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { lastScan, addItem, addProduct, applyTypedName, clearLastScan } = useLastScan(collection);
  const [scannedBarcodes, setScannedBarcodes] = useState<string[]>([]);
  const [isNamingLabel, setIsNamingLabel] = useState(false);

  const scannedItems = items.filter(({ barcode }) => scannedBarcodes.includes(barcode ?? ''));
  const ownItem = items.find(({ id }) => id === lastScan?.itemId);
  // Naming, attaching or another phone can merge the scan's row into one of the same product.
  const item =
    ownItem ?? scannedItems.find(({ barcode, inCart }) => barcode === lastScan?.barcode && !inCart);
  const typedRow = lastScan?.typedRows.find(({ id }) => id === item?.id);
  const prompt = useNamePrompt(item, lastScan?.lookupResult);

  function handleScan({ code, isStoreLabel }: BarcodeScan) {
    if (isStoreLabel) return setIsNamingLabel(true);
    setScannedBarcodes((barcodes) => [...barcodes, code]);
    void addProduct(code);
  }

  return (
    <>
      <BarcodeScanner
        title={title}
        isPaused={isNamingLabel || prompt.isOpen}
        onScan={(scan) => requireSignIn(() => handleScan(scan))}
      >
        <EarlierWarnings
          items={scannedItems.filter(({ barcode }) => barcode !== item?.barcode)}
          onDismiss={(dismissed) =>
            setScannedBarcodes(scannedBarcodes.filter((barcode) => !dismissed.includes(barcode)))
          }
        />
        {lastScan && item && (
          <Fragment key={lastScan.sequence}>
            {hasProvisionalName(item) && (
              <LookupStatus reason={prompt.reason} onTypeName={prompt.open} />
            )}
            {renderConfirmation({
              item,
              isMerged: lastScan.isMerged || !ownItem,
              undo: ownItem ? lastScan.undo : () => undoMergedScan(collection, item, typedRow),
              onUndone: clearLastScan,
            })}
          </Fragment>
        )}
      </BarcodeScanner>
      {isNamingLabel && (
        <NameItemSheet
          title={t('product.missing.storeLabel.title')}
          message={t('product.missing.storeLabel.message')}
          barcode={null}
          getRefusalCode={(name) => collection.getRefusalCode({ name, barcode: null })}
          onSubmit={(name) => addItem({ ...createItemDraft(null), name })}
          onClose={() => setIsNamingLabel(false)}
        />
      )}
      {item && prompt.isOpen && !isNamingLabel && (
        <NameItemSheet
          title={t(prompt.reason ? `scanner.missingName.${prompt.reason}` : 'scanner.nameNow')}
          message={t('scanner.nameMessage')}
          submitLabel={t('common.save')}
          barcode={item.barcode}
          onSubmit={(name) => applyTypedName(item, name)}
          onClose={prompt.close}
        />
      )}
    </>
  );
}
