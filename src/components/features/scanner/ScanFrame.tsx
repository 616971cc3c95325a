import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { cameraColors } from '@/constants/cameraColors';
import { createStyles } from '@/hooks/useTheme';

export type FrameShape = 'wide' | 'square';

const SWEEP_DURATION_MS = 1400;
const SWEEP_DISTANCE = 96;
const CORNER_WIDTH = 4;

/** The aiming window. Its shadow spreads over the whole screen and dims the rest of the preview. */
export function ScanFrame({ shape }: { shape: FrameShape }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const scrim = { boxShadow: `0 0 0 ${height}px ${cameraColors.scrim}` };
  const isMotionReduced = useReducedMotion();
  const sweep = useSharedValue(isMotionReduced ? 0.5 : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    sweep.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [isMotionReduced, sweep]);

  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (sweep.get() - 0.5) * SWEEP_DISTANCE }],
  }));

  return (
    <View style={[styles.frame, styles[shape], scrim]}>
      <View style={[styles.corner, styles.topLeft]} />
      <View style={[styles.corner, styles.topRight]} />
      <View style={[styles.corner, styles.bottomLeft]} />
      <View style={[styles.corner, styles.bottomRight]} />
      <Animated.View style={[styles.line, sweepStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    justifyContent: 'center',
    borderRadius: radii.mainCard,
    backgroundColor: cameraColors.frameFill,
    pointerEvents: 'none',
  },
  wide: { width: '84%', maxWidth: 320, aspectRatio: 1.6 },
  square: { width: '70%', maxWidth: 280, aspectRatio: 1 },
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
