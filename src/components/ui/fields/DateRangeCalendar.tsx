import { View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { createStyles } from '@/hooks/useTheme';
import { useLanguage } from '@/i18n/useLanguage';

export type DateRange = { startDate: Date | undefined; endDate: Date | undefined };

type DateRangeCalendarProps = DateRange & { onChange: (range: DateRange) => void };

/** Scrolls through months by itself, so it must not sit in a scroll view. Future days are disabled. */
export function DateRangeCalendar(props: DateRangeCalendarProps) {
  const language = useLanguage();
  const styles = useStyles();
  const today = new Date();
  return (
    <View style={styles.calendar}>
      <Calendar {...props} mode="range" locale={language} validRange={{ endDate: today }} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  // Runs to the screen's edges: seven day circles need all of a 320-point width.
  calendar: {
    height: 420,
    flexShrink: 1,
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.card,
  },
}));
