import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/RuntimeProvider';
import type { ReceiptImport, ReceiptImportState } from '@/stores/receiptImportStore';

import { useTimeZone } from './useTimeZone';

export interface ReceiptImportActions extends Omit<ReceiptImport, 'store' | 'start'> {
  start(qrCode: string): void;
}

export function useReceiptImport(): ReceiptImportState {
  return useStore(useRuntime().receiptImport.store);
}

export function useReceiptImportActions(): ReceiptImportActions {
  const { receiptImport } = useRuntime();
  const timeZone = useTimeZone();
  return useMemo(
    () => ({ ...receiptImport, start: (qrCode) => receiptImport.start(qrCode, timeZone) }),
    [receiptImport, timeZone],
  );
}
