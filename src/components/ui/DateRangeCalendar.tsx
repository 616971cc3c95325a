import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { useLanguage } from '@/i18n/useLanguage';

import { Card } from './Card';

export type DateRange = { startDate: Date | undefined; endDate: Date | undefined };

type DateRangeCalendarProps = DateRange & { onChange: (range: DateRange) => void };

/** Scrolls through months by itself, so it must not sit in a scroll view. Future days are disabled. */
export function DateRangeCalendar(props: DateRangeCalendarProps) {
  const language = useLanguage();
  const today = new Date();
  return (
    <Card variant="flush" style={styles.card}>
      <View style={styles.calendar}>
        <Calendar {...props} mode="range" locale={language} validRange={{ endDate: today }} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 420, flexShrink: 1 },
  calendar: { flex: 1 },
});
