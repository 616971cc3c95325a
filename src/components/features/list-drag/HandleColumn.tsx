import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { spacing } from '@/constants/theme';

import { DRAG_HANDLE_WIDTH } from './DragHandle';
import type { DragHandlers } from './useRowDrag';

/** Short, since only a handle starts a drag, but enough to let a scroll win. */
const ACTIVATION_DELAY_MS = 100;

/** Lays the list's footer over the handles, along the whole height of the content. */
export const HANDLE_COLUMN_POSITION: ViewStyle = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  right: 0,
  width: DRAG_HANDLE_WIDTH + spacing.lg,
};

/** Takes the drag gesture for every row. A row's own gesture would end when the list moved it. */
export function HandleColumn({ onStart, onMove, onEnd }: DragHandlers) {
  const gesture = usePanGesture({
    activateAfterLongPress: ACTIVATION_DELAY_MS,
    // The handlers measure views and set React state, so they run on the JavaScript thread.
    disableReanimated: true,
    onActivate: ({ y, absoluteY }) => onStart({ contentY: y, windowY: absoluteY }),
    onUpdate: ({ absoluteY }) => onMove({ windowY: absoluteY }),
    onDeactivate: ({ canceled }) => onEnd({ isCancelled: canceled }),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.column} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
