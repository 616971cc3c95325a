import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures the view that receives `onLayout`. `width` is 0 until its first layout. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return {
    width,
    onLayout: (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width),
  };
}
