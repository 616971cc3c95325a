import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True when a line has little room for text: on a small phone, or with large system text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
