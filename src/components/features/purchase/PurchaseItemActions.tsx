import { useRouter } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/feedback/Toast';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { applyPackSize } from '@/domain/packSize';
import { getPurchaseItemName } from '@/domain/purchaseItemName';
import { formatMeasure } from '@/domain/quantity';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useStockActions, useStockFor } from '@/hooks/useStock';
import type { PurchaseItem } from '@/types/api';

type PurchaseItemActionsProps = { item: PurchaseItem; onClose: () => void };

/** The rows that an item's sheet offers. `onClose` closes that sheet. */
export function PurchaseItemActions({ item, onClose }: PurchaseItemActionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { addItem } = useStockActions();
  const stockItem = useStockFor(item);
  const { barcode, receiptLine } = item;
  const name = getPurchaseItemName(item);
  const measure = applyPackSize(item, receiptLine?.link?.packSize ?? null);

  function trackInStock() {
    onClose();
    const result = addItem({ name, barcode, ...measure });
    if (result.ok)
      showToast({ message: t('purchase.tracked', { name }), tone: 'good', onUndo: result.undo });
    else showToast({ message: getErrorMessage(result.code), tone: 'error' });
  }

  function openProduct() {
    onClose();
    router.push(`/product/${barcode}`);
  }

  return (
    <RowGroup>
      {stockItem ? (
        <Row
          accessible
          icon={PackageCheck}
          iconTone="accent"
          title={t('purchase.alreadyTracked')}
          subtitle={t('purchase.stockQuantity', { amount: formatMeasure(stockItem) })}
        />
      ) : (
        <Row
          chevron
          icon={PackagePlus}
          iconTone="accent"
          title={t('purchase.track')}
          subtitle={t('purchase.trackMessage', { amount: formatMeasure(measure) })}
          onPress={trackInStock}
        />
      )}
      {barcode !== null && (
        <Row
          chevron
          icon={ScanBarcode}
          iconTone="brand"
          title={t('list.editor.viewProduct')}
          onPress={openProduct}
        />
      )}
    </RowGroup>
  );
}
