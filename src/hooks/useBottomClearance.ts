import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** Height of the floating bars that cover the bottom of the screen, above the safe area. */
export const FloatingBarsHeightContext = createContext(0);

/** Returns the distance from the bottom edge that keeps content clear of system and app bars. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom, spacing.md) + useContext(FloatingBarsHeightContext);
}
