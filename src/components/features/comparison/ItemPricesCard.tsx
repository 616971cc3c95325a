import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { StorePriceLine } from '@/components/features/prices/StorePriceLine';
import { Footnote } from '@/components/ui/Footnote';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { getUnitLabel } from '@/domain/quantity';
import { createStyles } from '@/hooks/useTheme';
import type { Comparison } from '@/types/api';

import { type ComparisonItem, getPriceBasis } from './comparisonItems';

type ItemPricesCardProps = { item: ComparisonItem; stores: Comparison['stores'] };

export const ItemPricesCard = memo(function ItemPricesCard({ item, stores }: ItemPricesCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const priceBasis = getPriceBasis(item);
  const storeNames = new Map(stores.map(({ store }) => [store.id, store.name]));
  const allPrices = [...item.prices, ...item.otherUnitPrices];
  const unpricedStores = stores.filter(
    ({ store }) => !allPrices.some(({ storeId }) => storeId === store.id),
  );

  function describeBasis(price: ComparisonItem['otherUnitPrices'][number]): string {
    return price.isSizeUnknown
      ? t('comparison.unknownSize')
      : t('comparison.perUnit', { unit: getUnitLabel(price.otherUnit) });
  }

  /** The stores without a price share one line. */
  function describeUnpricedStores(): string | undefined {
    if (allPrices.length === 0) return t('comparison.allStores');
    if (unpricedStores.length > 1)
      return t('comparison.otherStores', { count: unpricedStores.length });
    return unpricedStores[0]?.store.name;
  }
  const unpricedLabel = describeUnpricedStores();

  return (
    <Card style={styles.card}>
      <Text accessibilityRole="header" variant="rowTitle">
        {item.name}
        {priceBasis !== null && (
          <Text
            variant="caption"
            tone="muted"
          >{` ${t('comparison.perUnit', { unit: priceBasis })}`}</Text>
        )}
      </Text>
      {item.prices.map((price) => (
        <StorePriceLine
          key={price.storeId}
          storeName={storeNames.get(price.storeId) ?? ''}
          price={{ ...price, amount: price.unitPrice }}
        />
      ))}
      {item.otherUnitPrices.map((price) => (
        <StorePriceLine
          key={price.storeId}
          storeName={price.storeName}
          note={describeBasis(price)}
          price={{ ...price, amount: price.unitPrice }}
        />
      ))}
      {unpricedLabel !== undefined && <StorePriceLine storeName={unpricedLabel} price={null} />}
      {item.otherUnitPrices.some(({ isSizeUnknown }) => !isSizeUnknown) && (
        <Footnote icon={Info} text={t('comparison.otherUnit', { unit: getUnitLabel(item.unit) })} />
      )}
      {item.otherUnitPrices.some(({ isSizeUnknown }) => isSizeUnknown) && (
        <Footnote icon={Info} text={t('comparison.unknownSizeHint')} />
      )}
    </Card>
  );
});

const useStyles = createStyles(({ spacing }) => ({ card: { marginBottom: spacing.md } }));
