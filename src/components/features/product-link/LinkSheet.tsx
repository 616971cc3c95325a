import { useIsFocused, useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { FieldError } from '@/components/ui/fields/FieldError';
import { Footnote } from '@/components/ui/Footnote';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { truncateItemName } from '@/domain/names';
import type { Measure } from '@/domain/quantity';
import { useCachedProduct } from '@/hooks/useProduct';
import type { ReceiptLine } from '@/types/api';

import { LinkedProductCard } from './LinkedProductCard';
import { PackSizeFields } from './PackSizeFields';
import { ProductPicker } from './ProductPicker';
import { scannedBarcodeStore } from './scannedBarcodeStore';
import { useLinkMutation } from './useLinkMutation';
import { usePackSizeForm } from './usePackSizeForm';

/** A scanned product has no name until its look-up answers. */
type PickedProduct = { name: string | null; barcode: string | null };

type LinkSheetProps = {
  cnpj: string;
  line: ReceiptLine;
  purchasedMeasure: Measure;
  actions?: ReactNode;
  onClose: () => void;
};

/** Links a receipt line in two steps: pick the product, then confirm it with a pack size. */
export function LinkSheet({ cnpj, line, purchasedMeasure, actions, onClose }: LinkSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();
  // A modal would cover the scanner that is pushed over this screen.
  const isFocused = useIsFocused();
  const { saveLink, removeLink, isSaving, error } = useLinkMutation(cnpj, line.storeCode, onClose);
  const initialLink = line.link ?? line.suggestion;
  const [product, setProduct] = useState<PickedProduct | null>(initialLink);
  const { control, handleSubmit, formState } = usePackSizeForm(initialLink?.packSize ?? null);
  const cachedProduct = useCachedProduct(product?.barcode ?? null);
  const name = truncateItemName(product?.name ?? cachedProduct?.name ?? line.description);

  useEffect(
    () => scannedBarcodeStore.subscribe(({ barcode }) => setProduct({ name: null, barcode })),
    [],
  );

  if (product === null) {
    return (
      <Sheet visible={isFocused} title={t('productLink.pickTitle')} onClose={onClose}>
        <ProductPicker
          actions={actions}
          description={line.description}
          onPick={setProduct}
          onScan={() => router.push('/link-scanner')}
        />
      </Sheet>
    );
  }

  const submitLink = handleSubmit((packSize) =>
    saveLink({ name, barcode: product.barcode, packSize }),
  );
  const isDirty = formState.isDirty || product.name !== initialLink?.name;
  const footer = (
    <>
      {error !== null && <FieldError message={error} />}
      <Button label={t('productLink.save')} loading={isSaving} onPress={submitLink} />
      {line.link && (
        <Button
          variant="secondary"
          label={t('productLink.remove')}
          disabled={isSaving}
          onPress={removeLink}
        />
      )}
    </>
  );
  return (
    <Sheet
      visible={isFocused}
      title={t('productLink.formTitle')}
      isDirty={isDirty}
      onClose={onClose}
      footer={footer}
    >
      <LinkedProductCard
        name={name}
        description={line.description}
        onChange={() => setProduct(null)}
      />
      {purchasedMeasure.unit === 'un' && (
        <PackSizeFields control={control} purchasedMeasure={purchasedMeasure} />
      )}
      <Footnote icon={Info} text={t('productLink.scope')} />
      {/* They act on the saved item and close the sheet, which would discard the changes. */}
      {!isDirty && actions}
    </Sheet>
  );
}
