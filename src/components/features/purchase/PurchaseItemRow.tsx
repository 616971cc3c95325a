import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { formatMoney } from '@/domain/money';
import type { PurchaseItem } from '@/types/api';

import { describeLine } from './describeLine';

export function PurchaseItemRow({ item }: { item: PurchaseItem }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      title={item.name}
      subtitle={describeLine(item, item.unitPrice)}
      value={item.lineTotal === null ? undefined : formatMoney(item.lineTotal)}
      trailing={item.lineTotal === null && <Pill label={t('purchase.noPrice')} />}
    />
  );
}
