import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckCircle } from '@/components/ui/controls/CheckCircle';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';
import type { BillingProduct } from '@/services/billing/billing';

import { calculateSavingPercent, formatMonthlyEquivalent } from './planPricing';

type PlanCardProps = {
  product: BillingProduct;
  /** The plan that a yearly price is compared with. */
  monthlyProduct: BillingProduct | undefined;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
};

export function PlanCard({
  product,
  monthlyProduct,
  isSelected,
  disabled,
  onSelect,
}: PlanCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isYearly = product.period === 'yearly';
  const monthlyPrice = isYearly ? formatMonthlyEquivalent(product) : null;
  const savingPercent =
    isYearly && monthlyProduct ? calculateSavingPercent(product, monthlyProduct) : 0;
  const price = (
    <Text variant="heading" tabular>
      {product.priceText}
    </Text>
  );
  const saving = savingPercent > 0 && (
    <Pill solid tone="brand" label={t('paywall.saving', { percent: savingPercent })} />
  );

  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <CheckCircle checked={isSelected} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="rowTitle" style={isCompact && styles.name}>
            {t(`paywall.plans.${product.period}`)}
          </Text>
          {isCompact ? price : saving}
        </View>
        <View style={styles.line}>
          <Text variant="caption" tone="secondary" style={styles.note}>
            {monthlyPrice
              ? t('paywall.perMonth', { price: monthlyPrice })
              : t('paywall.cancelAnytime')}
          </Text>
          {isCompact && saving}
        </View>
      </View>
      {!isCompact && price}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    gap: 10,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  body: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1 },
  note: { flexGrow: 1, flexShrink: 1 },
}));
