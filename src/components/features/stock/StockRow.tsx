import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/hooks/useTheme';
import type { StockItem } from '@/types/api';

import { RestockPill } from './RestockPill';
import { StockStepper } from './StockStepper';
import { useStockItemActions } from './useStockItemActions';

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
  const { addToList, stepQuantity, deleteItem } = useStockItemActions(item);

  function handleStep(direction: 1 | -1) {
    onStep(item);
    stepQuantity(direction);
  }

  return (
    // The key stops a recycled cell from inheriting the open swipe of a deleted row.
    <SwipeToDelete key={item.id} onDelete={deleteItem}>
      {(isSwiping) => (
        <View style={styles.row}>
          <View style={styles.body}>
            <Touchable
              accessibilityHint={t('stock.editHint')}
              accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
              onAccessibilityAction={deleteItem}
              disabled={isSwiping}
              style={[styles.name, offersRestock && styles.nameAbovePill]}
              onPress={() => onEdit(item)}
            >
              <Text variant="rowTitle" numberOfLines={3}>
                {item.name}
              </Text>
            </Touchable>
            {offersRestock && (
              <View style={styles.restock}>
                <RestockPill item={item} onPress={addToList} />
              </View>
            )}
          </View>
          <StockStepper item={item} disabled={isSwiping} onStep={handleStep} />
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
  // With large text the stepper no longer fits beside this basis, and wraps under the name.
  body: { flexGrow: 1, flexBasis: 130 },
  name: {
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
    paddingLeft: sizes.rowPadding,
    paddingRight: spacing.xs,
  },
  nameAbovePill: { minHeight: 0, paddingTop: spacing.md, paddingBottom: spacing.xs },
  restock: { flexDirection: 'row', paddingLeft: sizes.rowPadding, paddingBottom: spacing.md },
}));
