import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { formatMoney } from '@/domain/money';
import type { PurchaseItem } from '@/types/api';

import { describeLine } from './describeLine';
import { StockUpdateBadge } from './StockUpdateBadge';

type PurchaseItemRowProps = { item: PurchaseItem; onSelect: (itemId: string) => void };

export const PurchaseItemRow = memo(function PurchaseItemRow({
  item,
  onSelect,
}: PurchaseItemRowProps) {
  const { t } = useTranslation();
  return (
    <Row
      title={item.name}
      subtitle={describeLine(item, item.unitPrice)}
      badges={item.stockUpdate && <StockUpdateBadge {...item.stockUpdate} />}
      value={item.lineTotal === null ? undefined : formatMoney(item.lineTotal)}
      trailing={item.lineTotal === null && <Pill label={t('purchase.noPrice')} />}
      onPress={() => onSelect(item.id)}
    />
  );
});
