import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { getScoreBand } from '@/domain/score';
import { createStyles, useTheme } from '@/hooks/useTheme';

export const RING_SIZE = 104;
const STROKE_WIDTH = 10;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const FILL_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };
const BAND_COLORS = { good: 'good', fair: 'warningRing', poor: 'error' } as const;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ScoreRing({ score }: { score: number | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming((score ?? 0) / 100, FILL_TIMING));
  }, [progress, score]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('score.none') : t('score.summary', { score })}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE} stroke={colors.border} />
          {score !== null && (
            <AnimatedCircle
              {...CIRCLE}
              stroke={colors[BAND_COLORS[getScoreBand(score)]]}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {/* The ring has a fixed size, so its text scales only a little. */}
      <Text variant="display" tone={score === null ? 'muted' : 'text'} maxFontSizeMultiplier={1.1}>
        {score ?? '—'}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.1} style={styles.scale}>
        {t('score.outOf')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  scale: { marginTop: -spacing.xs, marginBottom: spacing.xs },
}));
