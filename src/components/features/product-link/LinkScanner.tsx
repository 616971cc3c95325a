import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type BarcodeScan, BarcodeScanner } from '@/components/features/scanner/BarcodeScanner';
import { useToast } from '@/components/ui/feedback/Toast';
import { useGoBack } from '@/hooks/useGoBack';
import { useProductLookup } from '@/hooks/useProduct';

import { scannedBarcodeStore } from './scannedBarcodeStore';

/** Reads one barcode for the link sheet underneath. */
export function LinkScanner() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const lookUpProduct = useProductLookup();
  // A ref, because the camera can report a neighbouring package before the next render.
  const hasScanned = useRef(false);

  function returnBarcode({ code, isStoreLabel }: BarcodeScan) {
    if (hasScanned.current) return;
    if (isStoreLabel) return showToast({ message: t('productLink.storeLabel'), tone: 'warning' });
    hasScanned.current = true;
    void lookUpProduct(code);
    scannedBarcodeStore.setState({ barcode: code });
    goBack();
  }

  return <BarcodeScanner title={t('productLink.scanTitle')} onScan={returnBarcode} />;
}
