type BarcodeListener = (barcode: string) => void;

const listeners = new Set<BarcodeListener>();

// A route cannot return a value, so the scanner hands its barcode to the open link sheet here.

export function publishBarcode(barcode: string): void {
  listeners.forEach((listener) => listener(barcode));
}

export function subscribeToBarcodes(listener: BarcodeListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
