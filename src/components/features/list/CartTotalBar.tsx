import { useRouter } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Card } from '@/components/ui/layout/Card';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money';
import { useIsStacked } from '@/hooks/useIsCompact';
import { useCartTotal, useIsListEmpty } from '@/hooks/useList';
import { createStyles } from '@/hooks/useTheme';

/** As the total grows, the button gives up its icon and then its label, to leave it room. */
const MAX_TOTAL_LENGTH_WITH_ICON = 'R$ 999,99'.length;
const MAX_TOTAL_LENGTH_WITH_LABEL = 'R$ 99.999,99'.length;

export function CartTotalBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const isStacked = useIsStacked();
  const total = useCartTotal();
  const isListEmpty = useIsListEmpty();
  if (isListEmpty) return null;
  const totalText = formatMoney(total);
  const openCheckout = () => router.push('/checkout');

  return (
    <FadeIn>
      <Card variant="main" style={styles.bar}>
        <View accessible accessibilityLiveRegion="polite" style={styles.total}>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {t('list.cartTotal')}
          </Text>
          <Text variant="subtitle" tabular numberOfLines={1} adjustsFontSizeToFit>
            {totalText}
          </Text>
        </View>
        {isStacked || totalText.length > MAX_TOTAL_LENGTH_WITH_LABEL ? (
          <IconButton
            variant="filled"
            icon={ShoppingCart}
            accessibilityLabel={t('list.finish')}
            onPress={openCheckout}
          />
        ) : (
          <Button
            label={t('list.finish')}
            icon={totalText.length > MAX_TOTAL_LENGTH_WITH_ICON ? undefined : ShoppingCart}
            onPress={openCheckout}
          />
        )}
      </Card>
    </FadeIn>
  );
}

const useStyles = createStyles(({ shadows, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingLeft: spacing.lg,
    boxShadow: shadows.floating,
  },
  total: { flex: 1 },
}));
