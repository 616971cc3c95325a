import { useTranslation } from 'react-i18next';

import { formatStockAmount } from '@/components/features/list/formatStockAmount';
import { Pill } from '@/components/ui/Pill';
import type { Unit } from '@/domain/quantity';

type StockUpdateBadgeProps = { addedQuantity: string | null; unit: Unit };

/** `addedQuantity` is null when the item's unit does not convert to the stock item's `unit`. */
export function StockUpdateBadge({ addedQuantity, unit }: StockUpdateBadgeProps) {
  const { t } = useTranslation();
  if (addedQuantity === null) return <Pill tone="warning" label={t('purchase.unitMismatch')} />;
  const amount = formatStockAmount({ quantity: addedQuantity, unit });
  return <Pill tone="accent" label={t('purchase.stockAdded', { amount })} />;
}
