import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowFrame } from '@/components/ui/rows/RowFrame';

import { ListItemRow, type ListItemRowProps } from './ListItemRow';

type FramedItemRowProps = ListItemRowProps & {
  isFirst: boolean;
  isLast: boolean;
  /** Leaves an empty slot, while a copy of the row follows the finger. */
  isDragged: boolean;
};

/** Memoized, because FlatList renders every mounted cell again when one of them moves. */
export const FramedItemRow = memo(function FramedItemRow({
  isFirst,
  isLast,
  isDragged,
  ...rowProps
}: FramedItemRowProps) {
  return (
    <RowFrame isFirst={isFirst} isLast={isLast}>
      <View style={isDragged && styles.slot}>
        <ListItemRow {...rowProps} />
      </View>
    </RowFrame>
  );
});

const styles = StyleSheet.create({ slot: { opacity: 0 } });
