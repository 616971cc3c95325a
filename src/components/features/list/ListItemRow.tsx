import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AvoidanceBadge } from '@/components/features/product/AvoidanceBadge';
import { Checkbox } from '@/components/ui/Checkbox';
import { triggerHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useListActions, useListItem } from '@/hooks/useList';
import { createStyles } from '@/hooks/useTheme';
import type { ListItem } from '@/types/api';

import { describeItem } from './describeItem';
import { ItemPriceInput } from './ItemPriceInput';

/** Below this window width, in text-scaled points, the price goes under the name. */
const MIN_SINGLE_LINE_WIDTH = 290;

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
  const { t } = useTranslation();
  const styles = useStyles();
  const item = useListItem(itemId);
  const { setInCart } = useListActions();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  if (!item) return null;

  function changeInCart(inCart: boolean) {
    triggerHaptic('tick');
    setInCart(itemId, inCart);
  }

  return (
    <View style={styles.row}>
      <Checkbox checked={item.inCart} onChange={changeInCart} accessibilityLabel={item.name} />
      <View style={isStacked ? styles.stacked : styles.inline}>
        <Touchable
          accessibilityHint={t('list.editHint')}
          onPress={() => onEdit(item)}
          style={[styles.texts, !isStacked && styles.fill]}
        >
          <Text variant="rowTitle" tone={item.inCart ? 'muted' : 'text'} numberOfLines={3}>
            {item.name}
          </Text>
          <View style={styles.details}>
            <Text variant="caption" tone="muted" tabular style={styles.amounts}>
              {describeItem(item)}
            </Text>
            <AvoidanceBadge barcode={item.barcode} />
          </View>
        </Touchable>
        <ItemPriceInput item={item} onFocus={onPriceFocus} onBlur={onPriceBlur} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    paddingRight: spacing.sm,
    backgroundColor: colors.card,
  },
  inline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flex: 1, paddingBottom: spacing.md },
  fill: { flex: 1 },
  amounts: { flexShrink: 1 },
  texts: {
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: 10,
    borderRadius: spacing.xs,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
}));
