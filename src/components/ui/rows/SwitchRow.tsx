import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { createStyles } from '@/hooks/useTheme';

import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 160;

type SwitchRowProps = Omit<RowProps, 'onPress' | 'trailing' | 'chevron'> & {
  checked: boolean;
  onChange: (checked: boolean) => void;
};

/** The whole row is the switch, so it is one large target and one screen-reader stop. */
export function SwitchRow({ checked, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbOffset = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(checked ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));

  function toggleSwitch() {
    triggerHaptic('tick');
    onChange(!checked);
  }

  return (
    <Row
      {...rowProps}
      accessibilityRole="switch"
      aria-checked={checked}
      onPress={toggleSwitch}
      trailing={
        <View style={[styles.track, checked && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, checked && styles.checkedThumb, thumbOffset]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { width: 50, padding: 4, borderRadius: radii.full, backgroundColor: colors.switchTrack },
  checkedTrack: { backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.switchThumb },
  checkedThumb: { backgroundColor: colors.onBrand },
}));
