import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** More than two screens of rows. */
const ROW_BATCH_SIZE = 30;

/**
 * A sortable column cannot be virtualized, so rows are mounted in batches as the shopper scrolls.
 * That keeps opening a long list as fast as opening a short one.
 */
export function useRowWindow() {
  const [maxRowCount, setMaxRowCount] = useState(ROW_BATCH_SIZE);
  const [scrollCount, setScrollCount] = useState(0);
  const extendedContentHeight = useRef(0);

  function extendNearEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height;
    // Scroll events keep arriving before the previous batch is laid out.
    if (!isNearEnd || contentSize.height === extendedContentHeight.current) return;
    extendedContentHeight.current = contentSize.height;
    setMaxRowCount((rowCount) => rowCount + ROW_BATCH_SIZE);
  }

  return {
    rowWindow: { maxRowCount, scrollCount },
    extendNearEnd,
    countScroll: () => setScrollCount((count) => count + 1),
  };
}
