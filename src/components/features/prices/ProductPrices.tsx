import { PriceHistoryCard } from './PriceHistoryCard';
import { ReferencePricesCard } from './ReferencePricesCard';

/** Prices come from our server, so they also show for a product that Open Food Facts lacks. */
export function ProductPrices({ barcode }: { barcode: string }) {
  return (
    <>
      <PriceHistoryCard barcode={barcode} />
      <ReferencePricesCard barcode={barcode} />
    </>
  );
}
