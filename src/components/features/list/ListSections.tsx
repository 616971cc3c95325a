import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridProps,
} from 'react-native-sortables';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useListActions } from '@/hooks/useList';
import type { ListItem } from '@/types/api';

import { EmptyList } from './EmptyList';
import { buildListCells, getDropTarget, type ListCell } from './listCells';
import { useCellRenderer } from './useCellRenderer';
import { type RowWindow, useHiddenItemIds } from './useHiddenItemIds';
import { useSectionItemIds } from './useSectionItemIds';

/** Shorter than the default, since only the handle starts a drag, but enough to let a scroll win. */
const DRAG_DELAY_MS = 100;

type ListSectionsProps = {
  rowWindow: RowWindow;
  scrollRef: SortableGridProps<ListCell>['scrollableRef'];
  onEditItem: (item: ListItem) => void;
};

function startDrag() {
  Keyboard.dismiss();
  triggerHaptic('reorder');
}

export function ListSections({ rowWindow, scrollRef, onEditItem }: ListSectionsProps) {
  const { moveItem, setInCart } = useListActions();
  const { sections, freeze, unfreeze } = useSectionItemIds();
  const hiddenIds = useHiddenItemIds(sections, rowWindow);
  const cells = useMemo(() => buildListCells(sections, hiddenIds), [sections, hiddenIds]);
  const renderCell = useCellRenderer({
    onEdit: onEditItem,
    onPriceFocus: freeze,
    onPriceBlur: unfreeze,
  });

  function endDrag({ key, fromIndex, toIndex, data }: SortableGridDragEndParams<ListCell>) {
    if (fromIndex === toIndex) return;
    const { inCart, previousItemId } = getDropTarget(data, toIndex);
    moveItem(key, previousItemId);
    setInCart(key, inCart);
    triggerHaptic('reorder');
  }

  if (cells.length === 0) return <EmptyList />;
  return (
    <Sortable.Grid
      customHandle
      data={cells}
      renderItem={renderCell}
      scrollableRef={scrollRef}
      dragActivationDelay={DRAG_DELAY_MS}
      overDrag="vertical"
      enableActiveItemSnap={false}
      activeItemScale={1.03}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragStart={startDrag}
      onDragEnd={endDrag}
    />
  );
}
