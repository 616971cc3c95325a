import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatMoney } from '@/domain/money';
import { useIsStacked } from '@/hooks/useIsCompact';
import { useDateFormat } from '@/i18n/useDateFormat';

type StorePriceLineProps = {
  storeName: string;
  /** Null when the store has no price. */
  price: { amount: string; purchasedAt: string; isStale: boolean; isCheapest: boolean } | null;
  /** What sets the price apart from the others, such as "per kg". */
  note?: string;
};

/** The latest price at one store, with its date. */
export function StorePriceLine({ storeName, price, note }: StorePriceLineProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const isStacked = useIsStacked();
  const isComparable = price !== null && !price.isStale && note === undefined;
  const amount = price ? (
    <Text variant="rowTitle" tone={isComparable ? 'text' : 'muted'} tabular>
      {formatMoney(price.amount)}
    </Text>
  ) : (
    <Text variant="caption" tone="muted">
      {t('comparison.noData')}
    </Text>
  );

  return (
    <View accessible style={styles.line}>
      <View style={[styles.store, isStacked && styles.stackedStore]}>
        <Text tone="secondary" numberOfLines={2} style={isStacked ? styles.fullLine : styles.name}>
          {storeName}
        </Text>
        {isStacked && amount}
        {price && (
          <Text variant="caption" tone="muted">
            {formatDate(
              price.purchasedAt,
              isThisYear(price.purchasedAt) || !price.isStale ? 'day' : 'dayWithYear',
            )}
          </Text>
        )}
        {note !== undefined && <Pill label={note} />}
        {price?.isCheapest && <Pill tone="good" label={t('prices.cheapest')} />}
        {price?.isStale && <Pill tone="warning" label={t('prices.stale')} />}
      </View>
      {!isStacked && amount}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, minHeight: 24 },
  store: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    rowGap: 2,
  },
  stackedStore: { columnGap: spacing.lg, paddingBottom: spacing.sm },
  name: { flexShrink: 1 },
  fullLine: { width: '100%' },
});
