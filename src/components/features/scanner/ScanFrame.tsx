import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { cameraColors } from '@/constants/cameraColors';
import { createStyles } from '@/hooks/useTheme';

export type FrameShape = 'wide' | 'square';

const SWEEP_DURATION_MS = 1400;
const CORNER_WIDTH = 4;
const MIN_FRAME_HEIGHT = 88;
/** In text-scaled points. With less room than this, the hint gives way to the frame. */
const MIN_HEIGHT_FOR_HINT = 170;

function SweepLine({ distance }: { distance: number }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const sweep = useSharedValue(isMotionReduced ? 0.5 : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    sweep.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [isMotionReduced, sweep]);

  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (sweep.get() - 0.5) * distance }],
  }));
  return <Animated.View style={[styles.line, sweepStyle]} />;
}

/**
 * The aiming window, which shrinks to the room that the controls leave. Its shadow spreads over the
 * whole screen and dims the rest of the preview.
 */
export function ScanFrame({ shape, hint }: { shape: FrameShape; hint: string }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const [areaHeight, setAreaHeight] = useState(height);
  const [frameHeight, setFrameHeight] = useState(0);
  const scrim = { boxShadow: `0 0 0 ${height}px ${cameraColors.scrim}` };

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
    >
      <View
        style={[styles.frame, styles[shape], scrim]}
        onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      >
        <View style={[styles.corner, styles.topLeft]} />
        <View style={[styles.corner, styles.topRight]} />
        <View style={[styles.corner, styles.bottomLeft]} />
        <View style={[styles.corner, styles.bottomRight]} />
        <SweepLine distance={frameHeight / 2} />
      </View>
      {areaHeight / fontScale >= MIN_HEIGHT_FOR_HINT && (
        <View style={styles.hint}>
          <Text variant="chip" align="center">
            {hint}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  area: {
    flex: 1,
    minHeight: MIN_FRAME_HEIGHT + 2 * spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
    pointerEvents: 'none',
  },
  frame: {
    flexShrink: 1,
    justifyContent: 'center',
    width: '100%',
    borderRadius: radii.mainCard,
    backgroundColor: cameraColors.frameFill,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.field,
    backgroundColor: cameraColors.scrim,
  },
  wide: { maxWidth: 320, height: 190 },
  square: { maxWidth: 260, height: 260 },
  corner: { position: 'absolute', width: 40, height: 40, borderColor: colors.brand },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.mainCard,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderTopRightRadius: radii.mainCard,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderBottomLeftRadius: radii.mainCard,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderBottomRightRadius: radii.mainCard,
  },
  line: {
    height: 2,
    marginHorizontal: 20,
    borderRadius: 1,
    backgroundColor: colors.brand,
    boxShadow: `0 0 14px 3px ${cameraColors.glow}`,
  },
}));
