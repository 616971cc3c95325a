import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { StorePriceLine } from '@/components/features/prices/StorePriceLine';
import { Footnote } from '@/components/ui/Footnote';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { formatMeasure, getPricingUnit, getUnitLabel } from '@/domain/quantity';
import { createStyles } from '@/hooks/useTheme';
import type { Comparison } from '@/types/api';

/** Beyond this many, the stores without a price share one line. */
const MAX_UNPRICED_LINE_COUNT = 2;

type ComparisonItem = Comparison['items'][number];

/** Returns what the prices are per, such as "kg" or "5 kg", or null for one plain unit. */
function getPriceBasis({ unit, packQuantity, packUnit }: ComparisonItem): string | null {
  if (packQuantity !== null && packUnit !== null)
    return formatMeasure({ quantity: packQuantity, unit: packUnit });
  return unit === 'un' ? null : getUnitLabel(getPricingUnit(unit));
}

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

  function getUnpricedLabels(): string[] {
    if (allPrices.length === 0) return [t('comparison.allStores')];
    if (unpricedStores.length <= MAX_UNPRICED_LINE_COUNT)
      return unpricedStores.map(({ store }) => store.name);
    return [t('comparison.otherStores', { count: unpricedStores.length })];
  }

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
      {getUnpricedLabels().map((label, index) => (
        <StorePriceLine key={index} storeName={label} price={null} />
      ))}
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
