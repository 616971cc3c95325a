import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import type { ListCell } from '@/components/features/list/listCells';
import { useBottomClearance } from '@/hooks/useBottomClearance';

const EDGE_HEIGHT = 64;
const MIN_DRAG_DISTANCE = 8;
const MAX_STEP = 14;
const STEP_INTERVAL_MS = 16;

/** Scrolls the list while a drag is near its top or bottom edge, faster the nearer it is. */
export function useAutoScroll(listRef: RefObject<FlatList<ListCell> | null>, isDragging: boolean) {
  const bottomClearance = useBottomClearance();
  const scroll = useRef({ offset: 0, listHeight: 0, step: 0 });

  useEffect(() => {
    if (!isDragging) return;
    scroll.current.step = 0;
    const timer = setInterval(() => {
      const { offset, step } = scroll.current;
      if (step !== 0) listRef.current?.scrollToOffset({ offset: offset + step, animated: false });
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging, listRef]);

  return {
    getOffset: () => scroll.current.offset,
    setOffset(offset: number) {
      scroll.current.offset = offset;
    },
    measureList({ nativeEvent }: LayoutChangeEvent) {
      scroll.current.listHeight = nativeEvent.layout.height;
    },
    /** Only the edge that the drag moves toward counts, since a drag can start beside the other. */
    followPointer(startY: number, distance: number) {
      const pointerY = startY + distance;
      const direction = Math.abs(distance) < MIN_DRAG_DISTANCE ? 0 : Math.sign(distance);
      const visibleHeight = scroll.current.listHeight - bottomClearance;
      const edgeDistance = direction === 1 ? visibleHeight - pointerY : pointerY;
      const speed = Math.min(1, Math.max(0, 1 - edgeDistance / EDGE_HEIGHT));
      scroll.current.step = direction * Math.round(speed * MAX_STEP);
    },
  };
}
