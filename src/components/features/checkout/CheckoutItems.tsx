import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeItem } from '@/components/features/list/describeItem';
import { ItemPriceInput } from '@/components/features/list/ItemPriceInput';
import { describeLine } from '@/components/features/purchase/describeLine';
import { Footnote } from '@/components/ui/Footnote';
import { Section } from '@/components/ui/layout/Section';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { calculateLineTotal, formatMoney } from '@/domain/money';
import { useCartItems } from '@/hooks/useList';
import type { ListItem } from '@/types/api';

import { StockPreview } from './StockPreview';

/** The cart, led by the items that still need a price. */
export function CheckoutItems() {
  const { t } = useTranslation();
  const items = useCartItems();
  // The first keystroke already prices an item, which must not take its field away.
  const [editedIds, setEditedIds] = useState<string[]>([]);
  const hasPriceField = (item: ListItem) =>
    calculateLineTotal(item) === null || editedIds.includes(item.id);
  const editableItems = items.filter(hasPriceField);
  const pricedItems = items.filter((item) => !hasPriceField(item));

  return (
    <>
      {editableItems.length > 0 && (
        <Section title={t('checkout.unpricedSection')}>
          <RowGroup>
            {editableItems.map((item) => (
              <Row
                key={item.id}
                title={item.name}
                subtitle={describeItem(item)}
                trailing={
                  <ItemPriceInput
                    item={item}
                    onFocus={() => setEditedIds([...editedIds, item.id])}
                  />
                }
              />
            ))}
          </RowGroup>
          <Footnote icon={Info} text={t('checkout.unpricedMessage')} />
        </Section>
      )}
      {pricedItems.length > 0 && (
        <Section title={t('common.itemCount', { count: pricedItems.length })}>
          <RowGroup>
            {pricedItems.map((item) => (
              <Row
                key={item.id}
                accessible
                title={item.name}
                subtitle={describeLine(item, item.pricePaid)}
                value={formatMoney(calculateLineTotal(item) ?? '0')}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <StockPreview items={items} />
    </>
  );
}
