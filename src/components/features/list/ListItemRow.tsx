import { memo } from 'react';
import { View } from 'react-native';

import { DragHandle } from '@/components/features/list-drag/DragHandle';
import { AvoidanceBadge } from '@/components/features/product/AvoidanceBadge';
import { Checkbox } from '@/components/ui/controls/Checkbox';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { SwipeToDelete } from '@/components/ui/rows/SwipeToDelete';
import { useIsCompact, useIsStacked } from '@/hooks/useIsCompact';
import { useListActions, useListItem } from '@/hooks/useList';
import { createStyles } from '@/hooks/useTheme';
import type { ListItem } from '@/types/api';

import { ItemPriceInput } from './ItemPriceInput';
import { ItemSummary } from './ItemSummary';
import { StockBadge } from './StockBadge';
import { useDeleteItem } from './useDeleteItem';

export type RowHandlers = {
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
}: RowHandlers & { itemId: string }) {
  const styles = useStyles();
  const item = useListItem(itemId);
  const { setInCart } = useListActions();
  const deleteItem = useDeleteItem();
  const isStacked = useIsStacked();
  // On a small phone, badges get a line of their own that runs under the price.
  const hasBadgeLine = useIsCompact() && !isStacked;
  if (!item) return null;

  const badges = (
    <>
      <AvoidanceBadge barcode={item.barcode} />
      <StockBadge product={item} />
    </>
  );
  const priceInput = (
    <ItemPriceInput item={item} onFocus={() => onPriceFocus(itemId)} onBlur={onPriceBlur} />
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
            <View style={[styles.body, isStacked && styles.stacked]}>
              <ItemSummary
                badges={!hasBadgeLine && badges}
                item={item}
                disabled={isSwiping}
                onPress={() => onEdit(item)}
                onDelete={() => deleteItem(item)}
              />
              {isStacked && priceInput}
            </View>
            {!isStacked && priceInput}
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
  body: { flex: 1, marginRight: spacing.xs },
  // The margin cancels the padding, so that a line without badges takes no space.
  badgeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    paddingBottom: spacing.sm,
    paddingLeft: sizes.touchTarget,
    pointerEvents: 'none',
  },
  stacked: { paddingBottom: spacing.md },
}));
