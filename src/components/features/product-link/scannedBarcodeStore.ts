import { createStore } from 'zustand';

/** A route cannot return a value, so the scanner leaves its barcode here for the open link sheet. */
export const scannedBarcodeStore = createStore<{ barcode: string | null }>(() => ({
  barcode: null,
}));
