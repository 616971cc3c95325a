import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/rows/RowGroup';
import { ValueRow } from '@/components/ui/rows/ValueRow';
import { formatMoney, sumAmounts } from '@/domain/money';

/** Explains why the printed lines add up to more than the total paid. */
export function DiscountSummary({ total, discount }: { total: string; discount: string }) {
  const { t } = useTranslation();
  if (Number(discount) === 0) return null;
  return (
    <RowGroup>
      <ValueRow label={t('purchase.subtotal')} value={formatMoney(sumAmounts([total, discount]))} />
      <ValueRow label={t('purchase.discount')} value={`− ${formatMoney(discount)}`} />
    </RowGroup>
  );
}
