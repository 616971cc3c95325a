import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasBadgeLine } from '@/components/features/list/useHasBadgeLine';
import { AvoidanceBadge } from '@/components/features/product/AvoidanceBadge';
import { useAvoidanceWarnings } from '@/components/features/product/useAvoidanceWarnings';
import { Touchable } from '@/components/ui/controls/Touchable';
import { SwipeToDelete } from '@/components/ui/rows/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { useScaledBasis } from '@/hooks/useScaledBasis';
import { createStyles } from '@/hooks/useTheme';
import type { StockItem } from '@/types/api';

import { RestockPill } from './RestockPill';
import { StockStepper } from './StockStepper';
import { useStockItemActions } from './useStockItemActions';

/** A stepper that would leave less wraps under the name. */
const MIN_NAME_WIDTH = 120;

interface StockRowProps {
  item: StockItem;
  offersRestock: boolean;
  onEdit: (item: StockItem) => void;
  /** Called with the item as it was before the step. */
  onStep: (item: StockItem) => void;
}

export const StockRow = memo(function StockRow({
  item,
  offersRestock,
  onEdit,
  onStep,
}: StockRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bodyBasis = useScaledBasis(MIN_NAME_WIDTH);
  const { addToList, stepQuantity, deleteItem } = useStockItemActions(item);
  const warnings = useAvoidanceWarnings(item.barcode);
  const hasPills = offersRestock || (item.barcode !== null && warnings.length > 0);
  const hasBadgeLine = useHasBadgeLine();
  const pills = hasPills && (
    <View style={[styles.pills, hasBadgeLine && styles.badgeLine]}>
      {offersRestock && <RestockPill item={item} onPress={addToList} />}
      <AvoidanceBadge barcode={item.barcode} />
    </View>
  );

  function handleStep(direction: 1 | -1) {
    onStep(item);
    stepQuantity(direction);
  }

  return (
    // The key stops a recycled cell from inheriting the open swipe of a deleted row.
    <SwipeToDelete key={item.id} onDelete={deleteItem}>
      {(isSwiping) => (
        <View style={styles.row}>
          <View style={[styles.body, bodyBasis]}>
            <Touchable
              accessibilityHint={t('stock.editHint')}
              accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
              onAccessibilityAction={deleteItem}
              disabled={isSwiping}
              style={[styles.name, hasPills && !hasBadgeLine && styles.nameAbovePills]}
              onPress={() => onEdit(item)}
            >
              <Text variant="rowTitle" numberOfLines={3}>
                {item.name}
              </Text>
            </Touchable>
            {!hasBadgeLine && pills}
          </View>
          <StockStepper item={item} disabled={isSwiping} onStep={handleStep} />
          {hasBadgeLine && pills}
        </View>
      )}
    </SwipeToDelete>
  );
});

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: 10,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  name: {
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
    paddingLeft: sizes.rowPadding,
    paddingRight: spacing.xs,
  },
  nameAbovePills: { minHeight: 0, paddingTop: spacing.md, paddingBottom: spacing.xs },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingLeft: sizes.rowPadding,
    paddingBottom: spacing.md,
  },
  badgeLine: { width: '100%', marginTop: -spacing.xs },
}));
