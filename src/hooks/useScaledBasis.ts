import { useWindowDimensions } from 'react-native';

/** A flex basis that grows with the text size, so that a wrapping row stacks before words break. */
export function useScaledBasis(width: number): { flexBasis: number } {
  return { flexBasis: width * useWindowDimensions().fontScale };
}
