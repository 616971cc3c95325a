import { useMemo, useRef } from 'react';
import { FlatList, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { previewDrop } from '@/components/features/list-drag/dropTarget';
import { HANDLE_COLUMN_POSITION, HandleColumn } from '@/components/features/list-drag/HandleColumn';
import { LiftedRow } from '@/components/features/list-drag/LiftedRow';
import { MountedCellsContext } from '@/components/features/list-drag/mountedCells';
import { SlidingCell } from '@/components/features/list-drag/SlidingCell';
import { useRowDrag } from '@/components/features/list-drag/useRowDrag';
import { ScreenScrollView } from '@/components/ui/layout/ScreenScrollView';
import { useContentPadding } from '@/components/ui/layout/useContentPadding';
import { useIsGroupedByAisle } from '@/hooks/usePreferences';
import type { ListItem } from '@/types/api';

import { FramedItemRow } from './FramedItemRow';
import { buildListCells, type ListCell } from './listCells';
import { ListItemRow } from './ListItemRow';
import { SectionHeader } from './SectionHeader';
import { useSectionItemIds } from './useSectionItemIds';

const FIRST_SCREEN_CELL_COUNT = 12;
/** The visible screen, and one above and below it. */
const MOUNTED_SCREEN_COUNT = 3;
/**
 * FlatList renders at high priority within half this many screens of its last mounted row. The
 * default of 2 spans the whole margin, and would ask for such a render with no row to add.
 */
const EDGE_THRESHOLD = 1;

const renderScrollView = (props: ScrollViewProps) => <ScreenScrollView {...props} />;

/** A FlatList, because FlashList would recycle a focused price field or a sliding row. */
export function ListSections({ onEditItem }: { onEditItem: (item: ListItem) => void }) {
  const listRef = useRef<FlatList<ListCell>>(null);
  const { sections, freeze, unfreeze } = useSectionItemIds();
  const { drag, ...rowDrag } = useRowDrag(listRef);
  const isGroupedByAisle = useIsGroupedByAisle();
  const cells = useMemo(
    () => buildListCells(drag ? previewDrop(sections, drag.itemId, drag.target) : sections),
    [sections, drag],
  );
  const contentPadding = useContentPadding();

  const rowHandlers = { onEdit: onEditItem, onPriceFocus: freeze, onPriceBlur: unfreeze };

  function renderCell({ item: cell }: { item: ListCell }) {
    if (cell.kind === 'header')
      return <SectionHeader section={cell.section} isFirst={cell.isFirst} />;
    return (
      <FramedItemRow
        itemId={cell.key}
        isFirst={cell.isFirst}
        isLast={cell.isLast}
        isDragged={cell.key === drag?.itemId}
        {...rowHandlers}
      />
    );
  }

  return (
    <View style={styles.viewport}>
      <MountedCellsContext value={rowDrag.mountedCells}>
        <LayoutAnimationConfig skipExiting>
          <FlatList
            ref={listRef}
            testID="list-scroll"
            data={cells}
            renderItem={renderCell}
            CellRendererComponent={SlidingCell}
            ListFooterComponent={
              isGroupedByAisle ? undefined : <HandleColumn {...rowDrag.dragHandlers} />
            }
            ListFooterComponentStyle={HANDLE_COLUMN_POSITION}
            renderScrollComponent={renderScrollView}
            initialNumToRender={FIRST_SCREEN_CELL_COUNT}
            windowSize={MOUNTED_SCREEN_COUNT}
            onStartReachedThreshold={EDGE_THRESHOLD}
            onEndReachedThreshold={EDGE_THRESHOLD}
            // Android's clipping would detach a row in the middle of its slide.
            removeClippedSubviews={false}
            scrollEnabled={drag === null}
            scrollEventThrottle={16}
            contentContainerStyle={contentPadding}
            onLayout={rowDrag.measureList}
            onScroll={({ nativeEvent }) => rowDrag.trackScroll(nativeEvent.contentOffset.y)}
          />
        </LayoutAnimationConfig>
      </MountedCellsContext>
      {drag && (
        <LiftedRow top={rowDrag.liftedRowTop}>
          <ListItemRow itemId={drag.itemId} {...rowHandlers} />
        </LiftedRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
