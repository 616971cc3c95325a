import { ListScanner } from './ListScanner';
import { ProductScanner } from './ProductScanner';

/** `mode` comes from the address, so any other value opens the product scanner. */
export function ScannerScreen({ mode }: { mode?: string }) {
  return mode === 'list' ? <ListScanner /> : <ProductScanner />;
}
