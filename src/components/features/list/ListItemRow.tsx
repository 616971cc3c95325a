import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { triggerHaptic } from '@/components/ui/haptics';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useListActions, useListItem } from '@/hooks/useList';
import { createStyles } from '@/hooks/useTheme';
import type { ListItem } from '@/types/api';

import { DragHandle } from './DragHandle';
import { ItemPriceInput } from './ItemPriceInput';
import { ItemSummary } from './ItemSummary';
import { useDeleteItem } from './useDeleteItem';

/** Below this window width, in text-scaled points, the price goes under the name. */
const MIN_SINGLE_LINE_WIDTH = 300;

type ListItemRowProps = {
  itemId: string;
  onEdit: (item: ListItem) => void;
  onPriceFocus: () => void;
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
  const { width, fontScale } = useWindowDimensions();
  if (!item) return null;

  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const priceInput = <ItemPriceInput item={item} onFocus={onPriceFocus} onBlur={onPriceBlur} />;

  function changeInCart(inCart: boolean) {
    triggerHaptic('tick');
    setInCart(itemId, inCart);
  }

  return (
    <SwipeToDelete onDelete={() => deleteItem(item)}>
      {(isSwiping) => (
        <View style={styles.row}>
          <Checkbox checked={item.inCart} onChange={changeInCart} accessibilityLabel={item.name} />
          <View style={[styles.body, isStacked && styles.stacked]}>
            <ItemSummary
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
      )}
    </SwipeToDelete>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, marginRight: spacing.xs },
  stacked: { paddingBottom: spacing.md },
}));
