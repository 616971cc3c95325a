import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** True when few lines of text fit on the screen: on a small phone, or with large system text. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
