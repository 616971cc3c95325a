import { isToday } from 'date-fns/isToday';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createStyles } from '@/hooks/useTheme';
import { useDateFormat } from '@/i18n/useDateFormat';

import type { RangePosition } from './calendarDates';

export const DAY_HEIGHT = 44;
const MARK_SIZE = 38;

type CalendarDayProps = {
  day: Date;
  /** Null for a day outside the selected range. */
  position: RangePosition | null;
  disabled: boolean;
  onPress: () => void;
};

export function CalendarDay({ day, position, disabled, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const formatDate = useDateFormat();
  const isEndpoint = position !== null && position !== 'middle';
  return (
    <View style={styles.cell}>
      {position !== null && position !== 'only' && <View style={[styles.band, styles[position]]} />}
      <Touchable
        accessibilityLabel={formatDate(day, 'fullDay')}
        aria-selected={position !== null}
        disabled={disabled}
        onPress={onPress}
        style={[styles.button, disabled && styles.disabled]}
      >
        <View style={[styles.mark, isToday(day) && styles.today, isEndpoint && styles.endpoint]}>
          <Text
            variant={position === null ? 'body' : 'rowTitle'}
            tone={isEndpoint ? 'onBrand' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.title}
          >
            {day.getDate()}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  cell: { flex: 1, justifyContent: 'center' },
  band: { position: 'absolute', height: MARK_SIZE, backgroundColor: colors.brandTint },
  start: { left: '50%', right: 0 },
  middle: { left: 0, right: 0 },
  end: { left: 0, right: '50%' },
  button: {
    height: DAY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.4 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  today: { borderWidth: 1.5, borderColor: colors.brand },
  endpoint: { backgroundColor: colors.brand },
}));
