import { type RefObject, useRef, useState } from 'react';
import { type FlatList, Keyboard } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { ListCell } from '@/components/features/list/listCells';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useListActions } from '@/hooks/useList';

import { type DropTarget, findDropTarget, isSameTarget } from './dropTarget';
import { measureCells, type MountedCells } from './mountedCells';
import { useAutoScroll } from './useAutoScroll';

type RowDrag = { itemId: string; origin: DropTarget; target: DropTarget };

export interface DragHandlers {
  onStart(pointer: { contentY: number; windowY: number }): void;
  onMove(pointer: { windowY: number }): void;
  onEnd(result: { isCancelled: boolean }): void;
}

/** Tracks where a dragged row would be dropped, and moves its item there on release. */
export function useRowDrag(listRef: RefObject<FlatList<ListCell> | null>) {
  const { moveItem, setInCart } = useListActions();
  const [mountedCells] = useState<MountedCells>(() => new Map());
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const autoScroll = useAutoScroll(listRef, drag !== null);
  // `pointerY` and `rowTop` are measured from the top of the list's viewport.
  const start = useRef({ windowY: 0, pointerY: 0, rowTop: 0 });
  const distance = useRef(0);
  const liftedRowTop = useSharedValue(0);

  function findTarget(itemId: string) {
    const contentTop = autoScroll.getOffset() + start.current.rowTop + distance.current;
    return findDropTarget(measureCells(mountedCells), itemId, contentTop);
  }

  function updateTarget() {
    const target = drag && findTarget(drag.itemId);
    if (target && !isSameTarget(target, drag.target))
      setDrag((last) => last && { ...last, target });
  }

  const dragHandlers: DragHandlers = {
    onStart({ contentY, windowY }) {
      const frame = measureCells(mountedCells).find(
        ({ top, height }) => top <= contentY && contentY < top + height,
      );
      if (frame?.cell.kind !== 'item') return;
      const offset = autoScroll.getOffset();
      start.current = { windowY, pointerY: contentY - offset, rowTop: frame.top - offset };
      distance.current = 0;
      liftedRowTop.set(start.current.rowTop);
      const origin = findTarget(frame.cell.key);
      setDrag(origin && { itemId: frame.cell.key, origin, target: origin });
      Keyboard.dismiss();
      triggerHaptic('reorder');
    },
    onMove({ windowY }) {
      distance.current = windowY - start.current.windowY;
      liftedRowTop.set(start.current.rowTop + distance.current);
      autoScroll.followPointer(start.current.pointerY, distance.current);
      updateTarget();
    },
    onEnd({ isCancelled }) {
      setDrag(null);
      if (drag === null || isCancelled) return;
      const target = findTarget(drag.itemId);
      if (target === null || isSameTarget(target, drag.origin)) return;
      moveItem(drag.itemId, target.previousItemId);
      setInCart(drag.itemId, target.section === 'inCart');
      triggerHaptic('reorder');
    },
  };

  function trackScroll(offset: number) {
    autoScroll.setOffset(offset);
    updateTarget();
  }

  const { measureList } = autoScroll;
  return { drag, dragHandlers, liftedRowTop, mountedCells, trackScroll, measureList };
}
