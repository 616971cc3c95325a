import { useRouter } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money';
import { useListSummary } from '@/hooks/useList';
import { createStyles } from '@/hooks/useTheme';

/** From R$ 1.000,00 on, a small phone has no room for both the total and the button's icon. */
const MAX_TOTAL_LENGTH_WITH_ICON = 'R$ 999,99'.length;

export function CartTotalBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const { total, itemCount } = useListSummary();
  if (itemCount === 0) return null;
  const totalText = formatMoney(total);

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
        <Button
          label={t('list.finish')}
          icon={totalText.length > MAX_TOTAL_LENGTH_WITH_ICON ? undefined : ShoppingCart}
          onPress={() => router.push('/checkout')}
        />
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
