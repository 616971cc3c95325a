import type { ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';

/** Returns the page margins of scrolling content, whose last row must clear the bottom bars. */
export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: useBottomClearance() + spacing.lg,
  };
}
