import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money';
import { createStyles } from '@/hooks/useTheme';
import { useDateFormat } from '@/i18n/useDateFormat';

type StorePriceLineProps = {
  storeName: string;
  /** Null when the store has no price. */
  price: { amount: string; purchasedAt: string; isStale: boolean; isCheapest: boolean } | null;
};

/** The latest price at one store, with its date. */
export function StorePriceLine({ storeName, price }: StorePriceLineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useDateFormat();

  return (
    <View accessible style={styles.line}>
      <View style={styles.store}>
        <Text tone="secondary" numberOfLines={2} style={styles.name}>
          {storeName}
        </Text>
        {price && (
          <Text variant="caption" tone="muted">
            {formatDate(
              price.purchasedAt,
              isThisYear(price.purchasedAt) || !price.isStale ? 'day' : 'dayWithYear',
            )}
          </Text>
        )}
        {price?.isCheapest && <Pill tone="good" label={t('prices.cheapest')} />}
        {price?.isStale && <Pill tone="warning" label={t('prices.stale')} />}
      </View>
      {price ? (
        <Text variant="rowTitle" tone={price.isStale ? 'muted' : 'text'} tabular>
          {formatMoney(price.amount)}
        </Text>
      ) : (
        <Text variant="caption" tone="muted">
          {t('comparison.noData')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 24 },
  store: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
}));
