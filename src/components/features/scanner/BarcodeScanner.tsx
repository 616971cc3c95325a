import type { BarcodeType, ScanningResult } from 'expo-camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { parseBarcode } from '@/domain/barcode';

import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { readQrText } from './readQrText';
import { createScanDeduplicator } from './scanDeduplicator';
import { ScannerView } from './ScannerView';

const BARCODE_TYPES: BarcodeType[] = ['ean13', 'ean8', 'upc_a', 'upc_e'];
const BARCODE_AND_QR_TYPES: BarcodeType[] = [...BARCODE_TYPES, 'qr'];

export interface BarcodeScan {
  /** The normalized barcode, or the digits of a store's weighing label. */
  code: string;
  isStoreLabel: boolean;
}

interface BarcodeScannerProps {
  title: string;
  /** Ignores the camera, for example while a sheet covers it. */
  isPaused?: boolean;
  /** Called once for each physical scan or typed code. */
  onScan: (scan: BarcodeScan) => void;
  /** When given, QR codes are read too, and reported on every frame that shows one. */
  onQrCode?: (text: string) => void;
  children?: ReactNode;
}

function toBarcodeScan(text: string, scannerType?: string): BarcodeScan | null {
  const parsed = parseBarcode(text, scannerType);
  if (parsed.kind === 'invalid') return null;
  return parsed.kind === 'product'
    ? { code: parsed.barcode, isStoreLabel: false }
    : { code: text.replace(/\D/g, ''), isStoreLabel: true };
}

/** Reads product barcodes from the camera or the keyboard. */
export function BarcodeScanner({
  title,
  isPaused = false,
  onScan,
  onQrCode,
  children,
}: BarcodeScannerProps) {
  const { t } = useTranslation();
  const [deduplicator] = useState(createScanDeduplicator);
  const [isTyping, setIsTyping] = useState(false);

  function handleCameraScan(result: ScanningResult) {
    const { data, type } = result;
    if (type === 'qr') return onQrCode?.(readQrText(result));
    // Despite its type, an event can lack `data`.
    const scan = data ? toBarcodeScan(data, type) : null;
    if (!scan) return;
    if (isPaused || isTyping) {
      deduplicator.extendScan(scan.code);
    } else if (deduplicator.recordScan(scan.code)) {
      triggerHaptic('scan');
      onScan(scan);
    }
  }

  function handleTypedCode(text: string) {
    const scan = toBarcodeScan(text);
    if (!scan) return;
    // The package may be in front of the camera, which must not count it a second time.
    deduplicator.recordScan(scan.code);
    onScan(scan);
  }

  return (
    <>
      <ScannerView
        title={title}
        hint={t('scanner.hint')}
        barcodeTypes={onQrCode ? BARCODE_AND_QR_TYPES : BARCODE_TYPES}
        frameShape="wide"
        manualEntry={{
          label: t('scanner.manualEntry.open'),
          icon: Keyboard,
          onPress: () => setIsTyping(true),
        }}
        onScan={handleCameraScan}
      >
        {children}
      </ScannerView>
      <BarcodeEntrySheet
        visible={isTyping}
        onSubmit={handleTypedCode}
        onClose={() => setIsTyping(false)}
      />
    </>
  );
}
