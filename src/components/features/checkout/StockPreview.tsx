import Package from 'lucide-react-native/icons/package';
import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';

import { formatStockAmount } from '@/components/features/list/formatStockAmount';
import { Banner } from '@/components/ui/feedback/Banner';
import type { ProductIdentity } from '@/domain/names';
import { formatQuantity, getUnitLabel, MAX_QUANTITY, type Measure } from '@/domain/quantity';
import { previewStockUpdates } from '@/domain/stock';
import { useStockItems } from '@/hooks/useStock';

const MAX_LINE_COUNT = 8;

/** Says what buying `items` adds to stock, and which of them cannot be added. */
export function StockPreview({ items }: { items: (ProductIdentity & Measure)[] }) {
  const { t } = useTranslation();
  const { updates, unitMismatches } = previewStockUpdates(useStockItems(), items);
  const updateLines = updates.map(({ stockItem, newQuantity }) =>
    t(newQuantity === MAX_QUANTITY ? 'checkout.stockUpdateAtLimit' : 'checkout.stockUpdate', {
      name: stockItem.name,
      from: formatQuantity(stockItem.quantity),
      to: formatStockAmount({ quantity: newQuantity, unit: stockItem.unit }),
    }),
  );
  const mismatchLines = unitMismatches.map(({ item, stockItem }) =>
    t('checkout.unitMismatch', {
      name: item.name,
      unit: getUnitLabel(item.unit),
      stockUnit: getUnitLabel(stockItem.unit),
    }),
  );

  function joinLines(lines: string[]): string {
    if (lines.length <= MAX_LINE_COUNT) return lines.join('\n');
    const remainder = t('purchase.moreItems', { count: lines.length - MAX_LINE_COUNT });
    return [...lines.slice(0, MAX_LINE_COUNT), remainder].join('\n');
  }

  return (
    <>
      {updateLines.length > 0 && (
        <Banner
          tone="accent"
          icon={Package}
          title={t('checkout.stockTitle')}
          message={joinLines(updateLines)}
        />
      )}
      {mismatchLines.length > 0 && (
        <Banner
          tone="warning"
          icon={PackageX}
          title={t('checkout.unitMismatchTitle')}
          message={joinLines(mismatchLines)}
        />
      )}
    </>
  );
}
