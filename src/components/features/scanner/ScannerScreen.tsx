import { ListScanner } from './ListScanner';
import { ProductScanner } from './ProductScanner';
import { StockScanner } from './StockScanner';

/** `mode` comes from the address, so any other value opens the product scanner. */
export function ScannerScreen({ mode }: { mode?: string }) {
  if (mode === 'list') return <ListScanner />;
  if (mode === 'stock') return <StockScanner />;
  return <ProductScanner />;
}
