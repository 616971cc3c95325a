import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/feedback/Banner';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { BillingProductsState } from '@/hooks/useSubscription';
import type { BillingProduct } from '@/services/billing/billing';

import { PlanCard } from './PlanCard';

type PlanPickerProps = {
  plans: BillingProductsState;
  selectedProduct: BillingProduct | undefined;
  disabled: boolean;
  onSelect: (product: BillingProduct) => void;
};

export function PlanPicker({ plans, selectedProduct, disabled, onSelect }: PlanPickerProps) {
  const { t } = useTranslation();

  if (plans.status === 'loading') {
    return (
      <View
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={t('common.loading')}
        style={styles.plans}
      >
        <Skeleton height={68} radius={radii.card} />
        <Skeleton height={68} radius={radii.card} />
      </View>
    );
  }
  if (plans.status === 'error') {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t('paywall.plansErrorTitle')}
        message={t('paywall.plansErrorMessage')}
        action={{ label: t('common.retry'), onPress: plans.retry }}
      />
    );
  }
  if (plans.status === 'unavailable') {
    return (
      <Banner
        tone="accent"
        icon={Hourglass}
        title={t('paywall.unavailableTitle')}
        message={t('paywall.unavailableMessage')}
      />
    );
  }

  const yearlyProducts = plans.products.filter(({ period }) => period === 'yearly');
  const monthlyProducts = plans.products.filter(({ period }) => period === 'monthly');
  return (
    <View accessibilityRole="radiogroup" style={styles.plans}>
      {[...yearlyProducts, ...monthlyProducts].map((product) => (
        <PlanCard
          key={product.id}
          product={product}
          monthlyProduct={monthlyProducts[0]}
          isSelected={product.id === selectedProduct?.id}
          disabled={disabled}
          onSelect={() => onSelect(product)}
        />
      ))}
      <Text variant="fine" tone="muted" align="center">
        {t('paywall.terms')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ plans: { gap: spacing.sm } });
