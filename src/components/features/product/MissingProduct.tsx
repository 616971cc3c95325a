import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageSearch from 'lucide-react-native/icons/package-search';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StockBadge } from '@/components/features/list/StockBadge';
import { PriceHistoryCard } from '@/components/features/prices/PriceHistoryCard';
import { ReferencePricesCard } from '@/components/features/prices/ReferencePricesCard';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Text } from '@/components/ui/Text';
import { useIsPro } from '@/hooks/useIsPro';
import { createStyles } from '@/hooks/useTheme';

import { AvoidanceBanners } from './AvoidanceBanners';
import { ListStatusPills } from './ListStatusPills';
import type { MissingProductReason } from './missingReason';

const APPEARANCE = {
  notFound: { icon: PackageSearch, tone: 'accent' },
  unavailable: { icon: CloudOff, tone: 'warning' },
  rateLimited: { icon: Hourglass, tone: 'warning' },
  storeLabel: { icon: Scale, tone: 'accent' },
  invalid: { icon: ScanBarcode, tone: 'warning' },
} as const;

interface MissingProductProps {
  reason: MissingProductReason;
  barcode?: string;
  onRetry?: () => void;
}

/** Says why a code has no product data. The item can still be added by name. */
export function MissingProduct({ reason, barcode, onRetry }: MissingProductProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPro = useIsPro();

  return (
    <>
      <AvoidanceBanners product={null} />
      <EmptyState
        {...APPEARANCE[reason]}
        title={t(`product.missing.${reason}.title`)}
        message={t(`product.missing.${reason}.message`)}
      >
        {onRetry && (
          <Button variant="tonal" icon={RefreshCw} label={t('common.retry')} onPress={onRetry} />
        )}
        {barcode && (
          <View style={styles.identity}>
            <Text variant="caption" tone="muted" align="center" tabular selectable>
              {t('product.barcode', { barcode })}
            </Text>
            <StockBadge product={{ name: '', barcode }} />
            <ListStatusPills barcode={barcode} />
          </View>
        )}
      </EmptyState>
      {/* Prices come from our server. The invitation to Pro would distract from adding the item. */}
      {barcode && isPro && <PriceHistoryCard barcode={barcode} />}
      {barcode && <ReferencePricesCard barcode={barcode} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
}));
