import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

const PULSE_DURATION_MS = 800;

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };

/** A pulsing block that stands in for content while it loads. */
export function Skeleton({ width = '100%', height = 14, radius = 7 }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shapeStyle = { width, height, borderRadius: radius, backgroundColor: colors.border };
  return <Animated.View style={[shapeStyle, pulseStyle]} />;
}
