import type { BarcodeType, ScanningResult } from 'expo-camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link from 'lucide-react-native/icons/link';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readQrText } from '@/components/features/scanner/readQrText';
import { ScannerView } from '@/components/features/scanner/ScannerView';
import { Banner } from '@/components/ui/feedback/Banner';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { findReceiptCode } from '@/domain/receiptCode';
import { useSession } from '@/hooks/useSession';

import { ReceiptLinkSheet } from './ReceiptLinkSheet';
import { ReceiptOffer } from './ReceiptOffer';
import { useStartReceiptImport } from './useStartReceiptImport';

const BARCODE_TYPES: BarcodeType[] = ['qr'];

export function ReceiptScannerScreen() {
  const { t } = useTranslation();
  const startImport = useStartReceiptImport();
  const isSignedIn = useSession().status === 'signedIn';
  // A ref, because the camera can report the code again before the next render.
  const hasScanned = useRef(false);
  const [visitorCode, setVisitorCode] = useState<string | null>(null);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  const [isPasting, setIsPasting] = useState(false);

  function handleScan(result: ScanningResult) {
    const text = readQrText(result);
    if (hasScanned.current || isPasting || text === '') return;
    const qrCode = findReceiptCode(text);
    setHasSeenOtherCode(qrCode === null);
    if (qrCode === null) return;

    hasScanned.current = true;
    triggerHaptic('scan');
    // A visitor is told why sign-in is needed, and can come back from it without a second scan.
    if (isSignedIn) startImport(qrCode);
    else setVisitorCode(qrCode);
  }

  return (
    <>
      <ScannerView
        title={t('receipt.scanTitle')}
        hint={t('receipt.scanHint')}
        barcodeTypes={BARCODE_TYPES}
        frameShape="square"
        manualEntry={{
          label: t('receipt.link.open'),
          icon: Link,
          onPress: () => setIsPasting(true),
        }}
        onScan={handleScan}
      >
        {visitorCode !== null && <ReceiptOffer qrCode={visitorCode} />}
        {hasSeenOtherCode && (
          <Banner
            tone="warning"
            icon={CircleAlert}
            title={t('errors.not_a_receipt_code')}
            message={t('receiptAdvice.not_a_receipt_code')}
          />
        )}
      </ScannerView>
      <ReceiptLinkSheet
        visible={isPasting}
        onSubmit={startImport}
        onClose={() => setIsPasting(false)}
      />
    </>
  );
}
