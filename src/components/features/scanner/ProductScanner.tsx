import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type BarcodeScan, BarcodeScanner } from './BarcodeScanner';

/** Opens the Product sheet of the first code that it reads. */
export function ProductScanner() {
  const { t } = useTranslation();
  const router = useRouter();
  // A ref, because the camera can report a neighbouring package before the next render.
  const hasScanned = useRef(false);

  function openProduct({ code }: BarcodeScan) {
    if (hasScanned.current) return;
    hasScanned.current = true;
    // With push, going back would scan the package still in the shopper's hand and open it again.
    router.replace(`/product/${code}`);
  }

  return <BarcodeScanner title={t('scanner.title')} onScan={openProduct} />;
}
