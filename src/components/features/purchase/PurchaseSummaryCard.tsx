import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Card } from '@/components/ui/layout/Card';
import { Divider } from '@/components/ui/layout/Divider';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money';
import { useIsCompact, useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';
import { useDateFormat } from '@/i18n/useDateFormat';
import type { Purchase } from '@/types/api';

const MAX_DISPLAY_TOTAL_LENGTH = 'R$ 99.999,99'.length;

const SOURCE_PILLS = {
  manual: { icon: ShoppingCart, tone: 'brand' },
  receipt: { icon: BadgeCheck, tone: 'good' },
} as const;

type PurchaseSummaryCardProps = { purchase: Purchase; isPending: boolean };

export function PurchaseSummaryCard({ purchase, isPending }: PurchaseSummaryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useDateFormat();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const { store, source } = purchase;
  const totalText = formatMoney(purchase.total);

  return (
    <Card variant="main">
      <View style={styles.store}>
        {!isStacked && <IconTile icon={Store} size={isCompact ? 'regular' : 'large'} />}
        <View accessible style={styles.storeTexts}>
          <Text variant="heading">{store.name}</Text>
          {store.city !== null && (
            <Text variant="caption" tone="muted">
              {store.city}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {formatDate(purchase.purchasedAt, 'dateTime')}
          </Text>
        </View>
      </View>
      <Divider />
      <View accessible>
        <Text variant="caption" tone="muted">
          {t('purchase.totalPaid')}
        </Text>
        <Text
          variant={totalText.length > MAX_DISPLAY_TOTAL_LENGTH ? 'title' : 'display'}
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {totalText}
        </Text>
      </View>
      <View style={styles.pills}>
        <Pill {...SOURCE_PILLS[source]} label={t(`purchase.source.${source}`)} />
        {isPending && <Pill icon={CloudUpload} tone="warning" label={t('purchase.pending')} />}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  store: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  storeTexts: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
