import type { ReactNode } from 'react';
import Animated, { FadeOut, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RowFrame } from '@/components/ui/rows/RowFrame';
import { createStyles } from '@/hooks/useTheme';

const DROP_ANIMATION = FadeOut.duration(120);

/** The copy of a dragged row that follows the finger, above the list. */
export function LiftedRow({ top, children }: { top: SharedValue<number>; children: ReactNode }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: top.get() }, { scale: 1.03 }],
  }));
  return (
    <Animated.View aria-hidden exiting={DROP_ANIMATION} style={styles.layer}>
      <Animated.View style={[styles.row, positionStyle]}>
        <RowFrame isFirst isLast>
          {children}
        </RowFrame>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ radii, shadows, spacing }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: { marginHorizontal: spacing.lg, borderRadius: radii.card, boxShadow: shadows.floating },
}));
