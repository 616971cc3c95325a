import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';

import { formatMeasure } from '@/domain/quantity';
import { useStockActions, useStockItems } from '@/hooks/useStock';

import { ContinuousScanner } from './ContinuousScanner';
import { ScanConfirmation } from './ScanConfirmation';

export function StockScanner() {
  const { t } = useTranslation();
  const stock = useStockActions();
  const items = useStockItems();

  return (
    <ContinuousScanner
      title={t('stock.add')}
      collection={stock}
      items={items}
      renderConfirmation={({ item, isMerged, undo, onUndone }) => (
        <ScanConfirmation
          icon={PackagePlus}
          message={
            isMerged
              ? t('stock.merged', { name: item.name, measure: formatMeasure(item) })
              : t('stock.added', { name: item.name })
          }
          barcode={item.barcode}
          undo={undo}
          onUndone={onUndone}
        />
      )}
    />
  );
}
