import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameItemSheet } from '@/components/features/product/NameItemSheet';

import { BarcodeScanner } from './BarcodeScanner';
import { EarlierWarnings } from './EarlierWarnings';
import { LookupProgress } from './LookupProgress';
import { type ScanQueueOptions, useScanQueue } from './useScanQueue';

interface ContinuousScannerProps extends ScanQueueOptions {
  title: string;
  /** The confirmation of the last addition. */
  children: ReactNode;
}

/** Stays open and turns each scan into a named item. The caller decides where the item goes. */
export function ContinuousScanner({
  title,
  children,
  collection,
  onNamed,
}: ContinuousScannerProps) {
  const { t } = useTranslation();
  const [scannedBarcodes, setScannedBarcodes] = useState<(string | null)[]>([]);
  const queue = useScanQueue({
    collection,
    onNamed(draft) {
      setScannedBarcodes((barcodes) => [...barcodes, draft.barcode]);
      onNamed(draft);
    },
  });
  const { unnamedScan, pendingCount } = queue;
  const reason = unnamedScan?.reason;
  const lastBarcode = scannedBarcodes[scannedBarcodes.length - 1];
  const earlierItems = collection
    .getItems()
    .filter(({ barcode }) => barcode !== lastBarcode && scannedBarcodes.includes(barcode));

  return (
    <>
      <BarcodeScanner title={title} isPaused={unnamedScan !== undefined} onScan={queue.enqueueScan}>
        <EarlierWarnings
          items={earlierItems}
          onDismiss={() => setScannedBarcodes((barcodes) => barcodes.slice(-1))}
        />
        {pendingCount > 0 && <LookupProgress count={pendingCount} onSkip={queue.skipLookups} />}
        {children}
      </BarcodeScanner>
      {unnamedScan && (
        <NameItemSheet
          key={unnamedScan.draft.barcode}
          title={t(reason ? `product.missing.${reason}.title` : 'scanner.nameNow')}
          message={reason ? t(`product.missing.${reason}.message`) : undefined}
          barcode={unnamedScan.draft.barcode}
          getRefusalCode={(name) =>
            collection.getRefusalCode({ name, barcode: unnamedScan.draft.barcode })
          }
          onSubmit={queue.submitName}
          onClose={queue.dismissUnnamedScan}
        />
      )}
    </>
  );
}
