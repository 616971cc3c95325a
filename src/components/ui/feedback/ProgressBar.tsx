import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { BrandGradient } from '@/components/ui/BrandGradient';
import type { Tone } from '@/constants/colors';
import { createStyles, useTheme } from '@/hooks/useTheme';

type ProgressBarProps = {
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  /** A solid colour in place of the brand gradient. */
  tone?: Tone;
};

/** Hidden from screen readers: the text beside a bar states its value. */
export function ProgressBar({ progress, tone }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  const toneStyle = tone && { backgroundColor: colors[tone] };
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, toneStyle, widthStyle]}>
        {!tone && <BrandGradient style={styles.fill} />}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.full },
}));
