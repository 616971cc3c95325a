import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StockBadge } from '@/components/features/list/StockBadge';
import { Card } from '@/components/ui/layout/Card';
import { Divider } from '@/components/ui/layout/Divider';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { capitalizeName } from '@/domain/names';
import type { Product } from '@/domain/product';
import { useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

import { ListStatusPills } from './ListStatusPills';
import { ProductImage } from './ProductImage';
import { ScoreCaveats } from './ScoreCaveats';
import { ScoreSummary } from './ScoreSummary';

export function ProductHero({ product }: { product: Product }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStacked();
  const packSize = product.quantityText?.replace(/(\d) /g, '$1\u00a0');
  const overline = [product.brand, packSize].filter(Boolean).join(' · ');
  const name = (
    <>
      <Text variant="heading" accessibilityRole="header" numberOfLines={5}>
        {capitalizeName(product.name ?? t('product.unnamed'))}
      </Text>
      <View style={styles.pills}>
        <StockBadge product={{ name: product.name ?? '', barcode: product.barcode }} />
        <ListStatusPills barcode={product.barcode} />
      </View>
    </>
  );

  return (
    <Card variant="main">
      <View style={styles.identity}>
        <ProductImage product={product} />
        <View style={styles.names}>
          {overline !== '' && (
            <Text variant="label" tone="muted" numberOfLines={2}>
              {overline}
            </Text>
          )}
          {!isStacked && name}
        </View>
      </View>
      {isStacked && <View style={styles.stackedName}>{name}</View>}
      <Divider />
      <ScoreSummary product={product} />
      {product.highIn.length > 0 && (
        <View style={styles.pills}>
          {/* Black with a magnifying glass, like the front-of-pack label that shoppers know. */}
          {product.highIn.map((nutrient) => (
            <Pill
              key={nutrient}
              tone="inverse"
              icon={Search}
              label={t(`nutrition.highIn.${nutrient}`)}
            />
          ))}
        </View>
      )}
      <ScoreCaveats product={product} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: 2 },
  stackedName: { gap: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
