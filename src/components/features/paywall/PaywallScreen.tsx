import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { spacing } from '@/constants/theme';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useBillingProducts, useSubscriptionFlow } from '@/hooks/useSubscription';
import type { BillingProduct } from '@/services/billing/billing';

import { OutcomeBanner } from './OutcomeBanner';
import { PaywallHeader } from './PaywallHeader';
import { PlanPicker } from './PlanPicker';
import { ProBenefits } from './ProBenefits';
import { useLeaveWhenPro } from './useLeaveWhenPro';

export function PaywallScreen() {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const plans = useBillingProducts();
  const { activity, outcome, purchase, restore } = useSubscriptionFlow();
  const [period, setPeriod] = useState<BillingProduct['period']>('yearly');
  useLeaveWhenPro();

  const products = plans.status === 'ready' ? plans.products : [];
  const product = products.find((candidate) => candidate.period === period) ?? products[0];

  const footer = (
    <>
      <OutcomeBanner outcome={outcome} />
      {product && (
        <Button
          label={
            activity === 'purchasing'
              ? t('paywall.purchasing')
              : t(`paywall.subscribe.${product.period}`, { price: product.priceText })
          }
          loading={activity === 'purchasing'}
          // An unconfirmed subscription has been paid for.
          disabled={activity === 'restoring' || outcome === 'notConfirmed'}
          onPress={() => requireSignIn(() => void purchase(product.id))}
        />
      )}
      <Button
        variant="text"
        size="small"
        label={t('paywall.restore')}
        loading={activity === 'restoring'}
        disabled={activity === 'purchasing'}
        onPress={() => requireSignIn(() => void restore())}
        style={styles.restore}
      />
    </>
  );

  return (
    <Screen header={<PaywallHeader />} footer={footer}>
      <ProBenefits />
      <PlanPicker
        plans={plans}
        selectedProduct={product}
        disabled={activity !== 'idle'}
        onSelect={(selected) => setPeriod(selected.period)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ restore: { marginVertical: -spacing.xs } });
