import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameItemSheet } from '@/components/features/product/NameItemSheet';

import { BarcodeScanner } from './BarcodeScanner';
import { LookupProgress } from './LookupProgress';
import { type ScanQueueOptions, useScanQueue } from './useScanQueue';

interface ContinuousScannerProps extends ScanQueueOptions {
  title: string;
  /** The confirmation of the last addition. */
  children: ReactNode;
}

/** Stays open and turns each scan into a named item. The caller decides where the item goes. */
export function ContinuousScanner({ title, children, ...options }: ContinuousScannerProps) {
  const { t } = useTranslation();
  const queue = useScanQueue(options);
  const { unnamedScan, pendingCount } = queue;
  const reason = unnamedScan?.reason;

  return (
    <>
      <BarcodeScanner title={title} isPaused={unnamedScan !== undefined} onScan={queue.enqueueScan}>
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
            options.collection.getRefusalCode({ name, barcode: unnamedScan.draft.barcode })
          }
          onSubmit={queue.submitName}
          onClose={queue.dismissUnnamedScan}
        />
      )}
    </>
  );
}
