import { isFuture } from 'date-fns/isFuture';
import { isSameMonth } from 'date-fns/isSameMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useDateFormat } from '@/i18n/useDateFormat';

import {
  type DateRange,
  getRangePosition,
  listMonthWeeks,
  listWeekDays,
  selectDay,
} from './calendarDates';
import { CalendarDay, DAY_HEIGHT } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

type DateRangeCalendarProps = { range: DateRange | null; onChange: (range: DateRange) => void };

/** Shows one month at a time. Future days are disabled. */
export function DateRangeCalendar({ range, onChange }: DateRangeCalendarProps) {
  const formatDate = useDateFormat();
  const [month, setMonth] = useState(range?.startDate ?? new Date());

  function renderDay(day: Date) {
    if (!isSameMonth(day, month)) return <View key={day.getTime()} style={styles.fill} />;
    return (
      <CalendarDay
        key={day.getTime()}
        day={day}
        position={getRangePosition(range, day)}
        disabled={isFuture(day)}
        onPress={() => onChange(selectDay(range, day))}
      />
    );
  }

  return (
    <Card variant="flush" style={styles.card}>
      <CalendarHeader month={month} onChange={setMonth} />
      <View aria-hidden style={[styles.line, styles.weekDays]}>
        {listWeekDays(month).map((day) => (
          <Text
            key={day.getDay()}
            variant="label"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.title}
            style={styles.fill}
          >
            {formatDate(day, 'weekDayInitial')}
          </Text>
        ))}
      </View>
      {listMonthWeeks(month).map((days, index) => (
        <View key={index} style={[styles.line, styles.week]}>
          {days.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  weekDays: { paddingVertical: spacing.xs },
  week: { height: DAY_HEIGHT },
  fill: { flex: 1 },
});
