import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import type { ProductIdentity } from '@/domain/names';
import { useStockFor } from '@/hooks/useStock';

import { formatStockAmount } from './formatStockAmount';

/** Says how much of a product is at home, and nothing when it is untracked or has run out. */
export function StockBadge({ product }: { product: ProductIdentity }) {
  const { t } = useTranslation();
  const stockItem = useStockFor(product);
  if (stockItem === undefined || Number(stockItem.quantity) === 0) return null;
  return (
    <Pill
      tone="accent"
      icon={Package}
      label={t('listItem.inStock', { amount: formatStockAmount(stockItem) })}
    />
  );
}
