import { parseBarcode } from '@/domain/barcode';
import { useListItems } from '@/hooks/useList';
import { useProduct } from '@/hooks/useProduct';
import { useStockFor } from '@/hooks/useStock';

import { createItemDraft } from './itemDraft';
import { MissingProduct } from './MissingProduct';
import { getMissingReason } from './missingReason';
import { ProductDetails } from './ProductDetails';
import { ProductLayout } from './ProductLayout';
import { ProductSkeleton } from './ProductSkeleton';

function ProductLookup({ barcode }: { barcode: string }) {
  const lookup = useProduct(barcode);
  const draft = createItemDraft(barcode, lookup.status === 'found' ? lookup.product : undefined);
  // A product that the shopper has already named is not asked about again.
  const listItem = useListItems().find((item) => item.barcode === barcode);
  const stockItem = useStockFor({ name: '', barcode });
  const knownName = (listItem ?? stockItem)?.name ?? '';

  return (
    <ProductLayout draft={{ ...draft, name: draft.name || knownName }}>
      {lookup.status === 'loading' && <ProductSkeleton />}
      {lookup.status === 'found' && <ProductDetails product={lookup.product} />}
      {lookup.status === 'notFound' && <MissingProduct reason="notFound" barcode={barcode} />}
      {lookup.status === 'unavailable' && (
        <MissingProduct
          reason={getMissingReason(lookup)}
          barcode={barcode}
          onRetry={lookup.retry}
        />
      )}
    </ProductLayout>
  );
}

/** `code` comes from the address, so it is validated before any look-up. */
export function ProductScreen({ code }: { code: string }) {
  const parsed = parseBarcode(code);
  if (parsed.kind === 'product') return <ProductLookup barcode={parsed.barcode} />;

  return (
    <ProductLayout draft={createItemDraft(null)}>
      <MissingProduct reason={parsed.kind} />
    </ProductLayout>
  );
}
