import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/rows/Row';
import { formatMoney } from '@/domain/money';
import { formatMeasure } from '@/domain/quantity';
import { useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';
import type { PurchaseItem } from '@/types/api';

import { describeLine } from './describeLine';
import { StockUpdateBadge } from './StockUpdateBadge';

type PurchaseItemRowProps = {
  item: PurchaseItem;
  onSelect: (item: PurchaseItem) => void;
  onAcceptSuggestion: (item: PurchaseItem) => void;
};

/** A receipt line keeps its printed description as the title, and shows its link as a pill. */
export function PurchaseItemRow({ item, onSelect, onAcceptSuggestion }: PurchaseItemRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStacked();
  const { link, suggestion, description = item.name } = item.receiptLine ?? {};
  const linkLabel = link?.packSize ? `${link.name} · ${formatMeasure(link.packSize)}` : link?.name;
  const noPricePill = item.lineTotal === null && <Pill label={t('purchase.noPrice')} />;

  return (
    <View>
      <Row
        title={description}
        subtitle={describeLine(item, item.unitPrice)}
        badges={
          <>
            {isStacked && noPricePill}
            {linkLabel !== undefined && <Pill tone="good" icon={Link} label={linkLabel} />}
            {item.stockUpdate && <StockUpdateBadge {...item.stockUpdate} />}
          </>
        }
        value={item.lineTotal === null ? undefined : formatMoney(item.lineTotal)}
        trailing={!isStacked && noPricePill}
        onPress={() => onSelect(item)}
      />
      {/* Beside the row, because a screen reader cannot reach a button inside another. */}
      {suggestion && (
        <View style={styles.suggestion}>
          <Pill
            tone="warning"
            icon={Check}
            label={t('productLink.suggestion', { name: suggestion.name })}
            accessibilityLabel={t('productLink.accept', { name: suggestion.name })}
            onPress={() => onAcceptSuggestion(item)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  suggestion: {
    flexDirection: 'row',
    // A hit slop ends at the parent's bounds, so the padding makes room for it.
    marginTop: -14,
    paddingTop: 10,
    pointerEvents: 'box-none',
    paddingHorizontal: sizes.rowPadding,
    paddingBottom: spacing.md,
  },
}));
