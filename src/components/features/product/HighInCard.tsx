import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Text } from '@/components/ui/Text';
import { getHighInFlags, type HighInFlag } from '@/domain/highIn';
import type { Product } from '@/domain/product';
import { createStyles } from '@/hooks/useTheme';
import { useLanguage } from '@/i18n/useLanguage';

import { formatBasis, formatNutrient } from './formatNutrient';

const STATUS_TONES = { high: 'error', notHigh: 'good', unknown: 'neutral' } as const;

function HighInRow({ flag, basis }: { flag: HighInFlag; basis: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { nutrient, status, amount, threshold, unit } = flag;
  const tone = STATUS_TONES[status];

  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <Text variant="rowTitle" style={styles.grow}>
          {t(`nutrition.flag.${nutrient}`)}
        </Text>
        <Pill tone={tone} label={t(`nutrition.flag.${status}`)} />
      </View>
      {amount !== null && (
        <>
          <ProgressBar progress={amount / threshold} tone={tone} />
          <View style={styles.line}>
            <Text variant="caption" tabular style={styles.grow}>
              {formatNutrient(amount, unit, language)}
            </Text>
            <Text variant="caption" tone="muted" style={styles.threshold}>
              {t('nutrition.flag.threshold', {
                threshold: formatNutrient(threshold, unit, language),
                basis,
              })}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

/** Each flagged nutrient against the threshold that makes it "high". */
export function HighInCard({ product }: { product: Product }) {
  return (
    <RowGroup>
      {getHighInFlags(product).map((flag) => (
        <HighInRow key={flag.nutrient} flag={flag} basis={formatBasis(product)} />
      ))}
    </RowGroup>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { gap: 6, paddingHorizontal: sizes.rowPadding, paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  threshold: { flexShrink: 1 },
}));
