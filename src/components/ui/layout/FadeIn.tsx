import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 320;
const STAGGER_MS = 50;
const RISE_DISTANCE = 14;

type FadeInProps = {
  children: ReactNode;
  /** Position among siblings. Later ones take longer to settle, but none waits to start. */
  index?: number;
  style?: StyleProp<ViewStyle>;
};

/** The entrance animation. Reanimated skips it when the system asks for reduced motion. */
export function FadeIn({ children, index = 0, style }: FadeInProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const duration = DURATION_MS + index * STAGGER_MS;
    progress.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic) }));
  }, [index, progress]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: 0.2 + 0.8 * progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
