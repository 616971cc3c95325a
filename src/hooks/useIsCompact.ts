import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_TWO_COLUMN_WIDTH = 280;

function useTextScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when a line has little room for text: on a small phone, or with large system text. */
export function useIsCompact(): boolean {
  return useTextScaledWidth() < MIN_REGULAR_WIDTH;
}

/** True when text is so large that two pieces of it do not fit side by side. */
export function useIsStacked(): boolean {
  return useTextScaledWidth() < MIN_TWO_COLUMN_WIDTH;
}
