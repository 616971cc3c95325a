import { memo } from 'react';
import { View } from 'react-native';

import { DragHandle } from '@/components/features/list-drag/DragHandle';
import { AvoidanceBadge } from '@/components/features/product/AvoidanceBadge';
import { Checkbox } from '@/components/ui/controls/Checkbox';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { SwipeToDelete } from '@/components/ui/rows/SwipeToDelete';
import { useListActions, useListItem } from '@/hooks/useList';
import { useScaledBasis } from '@/hooks/useScaledBasis';
import { createStyles } from '@/hooks/useTheme';
import type { ListItem } from '@/types/api';

import { ItemPriceInput } from './ItemPriceInput';
import { ItemSummary } from './ItemSummary';
import { StockBadge } from './StockBadge';
import { useDeleteItem } from './useDeleteItem';
import { useHasBadgeLine } from './useHasBadgeLine';

/** Fits a line total in the millions. A price that would leave less wraps under the name. */
const MIN_SUMMARY_WIDTH = 104;

export type ListItemRowProps = {
  itemId: string;
  onEdit: (item: ListItem) => void;
  onPriceFocus: (itemId: string) => void;
  onPriceBlur: () => void;
};

/** Subscribes to its own item, so that an edit of another item does not re-render it. */
export const ListItemRow = memo(function ListItemRow({
  itemId,
  onEdit,
  onPriceFocus,
  onPriceBlur,
}: ListItemRowProps) {
  const styles = useStyles();
  const item = useListItem(itemId);
  const { setInCart } = useListActions();
  const deleteItem = useDeleteItem();
  const hasBadgeLine = useHasBadgeLine();
  const summaryBasis = useScaledBasis(MIN_SUMMARY_WIDTH);
  if (!item) return null;

  const badges = (
    <>
      <AvoidanceBadge barcode={item.barcode} />
      <StockBadge product={item} />
    </>
  );

  function changeInCart(inCart: boolean) {
    triggerHaptic('tick');
    setInCart(itemId, inCart);
  }

  return (
    <SwipeToDelete onDelete={() => deleteItem(item)}>
      {(isSwiping) => (
        <>
          <View style={styles.row}>
            <Checkbox
              checked={item.inCart}
              onChange={changeInCart}
              accessibilityLabel={item.name}
            />
            <View style={styles.body}>
              <View style={[styles.summary, summaryBasis]}>
                <ItemSummary
                  badges={!hasBadgeLine && badges}
                  item={item}
                  disabled={isSwiping}
                  onPress={() => onEdit(item)}
                  onDelete={() => deleteItem(item)}
                />
              </View>
              <View style={styles.price}>
                <ItemPriceInput
                  item={item}
                  onFocus={() => onPriceFocus(itemId)}
                  onBlur={onPriceBlur}
                />
              </View>
            </View>
            <DragHandle />
          </View>
          {hasBadgeLine && <View style={styles.badgeLine}>{badges}</View>}
        </>
      )}
    </SwipeToDelete>
  );
});

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  price: { paddingVertical: 7 },
  // The margin cancels the padding, so that a line without badges takes no space.
  badgeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: -6,
    paddingBottom: 6,
    paddingLeft: sizes.touchTarget,
    pointerEvents: 'none',
  },
}));
