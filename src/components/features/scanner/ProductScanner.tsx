import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptOffer } from '@/components/features/receipt/ReceiptOffer';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { findReceiptCode } from '@/domain/receiptCode';

import { type BarcodeScan, BarcodeScanner } from './BarcodeScanner';

/** Opens the Product sheet of the first barcode that it reads, and offers to import a receipt. */
export function ProductScanner() {
  const { t } = useTranslation();
  const router = useRouter();
  // A ref, because the camera can report a neighbouring package before the next render.
  const hasScanned = useRef(false);
  const [receiptCode, setReceiptCode] = useState<string | null>(null);
  const [isQrDisabled, setIsQrDisabled] = useState(false);

  function openProduct({ code }: BarcodeScan) {
    if (hasScanned.current) return;
    hasScanned.current = true;
    // With push, going back would scan the package still in the shopper's hand and open it again.
    router.replace(`/product/${code}`);
  }

  function offerReceipt(text: string) {
    const qrCode = findReceiptCode(text);
    // Android reports one code per frame, so a package's own QR code would hide its barcode.
    if (qrCode === null) return setIsQrDisabled(true);
    if (qrCode === receiptCode) return;
    triggerHaptic('scan');
    setReceiptCode(qrCode);
  }

  return (
    <BarcodeScanner
      title={t('scanner.title')}
      onScan={openProduct}
      onQrCode={isQrDisabled ? undefined : offerReceipt}
    >
      {receiptCode !== null && <ReceiptOffer qrCode={receiptCode} />}
    </BarcodeScanner>
  );
}
