import { type ComponentProps, useContext, useLayoutEffect, useRef } from 'react';
import type { FlatListProps, HostInstance } from 'react-native';
import Animated, { FadeOutDown, FadeOutUp, LinearTransition } from 'react-native-reanimated';

import type { ListCell } from '@/components/features/list/listCells';

import { MountedCellsContext } from './mountedCells';

const DURATION_MS = 220;
const SLIDE = LinearTransition.duration(DURATION_MS);
// A ticked row unmounts when its new position is far off screen, and then leaves in that direction.
const EXIT_TO_CART = FadeOutDown.duration(DURATION_MS);
const EXIT_FROM_CART = FadeOutUp.duration(DURATION_MS);

type SlidingCellProps = ComponentProps<
  NonNullable<FlatListProps<ListCell>['CellRendererComponent']>
>;

/** Wraps each cell of the list: animates its moves, and lets a drag measure it. */
export function SlidingCell({ item: cell, children, onLayout, onFocusCapture }: SlidingCellProps) {
  const mountedCells = useContext(MountedCellsContext);
  const viewRef = useRef<HostInstance>(null);

  useLayoutEffect(() => {
    mountedCells.set(viewRef, cell);
    return () => void mountedCells.delete(viewRef);
  }, [mountedCells, cell]);

  return (
    <Animated.View
      ref={viewRef}
      layout={SLIDE}
      exiting={cell.section === 'inCart' ? EXIT_FROM_CART : EXIT_TO_CART}
      onLayout={onLayout}
      // Lets the list keep a row mounted while its price field has focus.
      onFocusCapture={onFocusCapture}
    >
      {children}
    </Animated.View>
  );
}
