import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/layout/Section';
import { spacing } from '@/constants/theme';
import { formatMoney } from '@/domain/money';
import { useDateFormat } from '@/i18n/useDateFormat';

type MonthHeadingProps = { month: string; total: string; isFirst: boolean };

export function MonthHeading({ month, total, isFirst }: MonthHeadingProps) {
  const formatDate = useDateFormat();
  const firstDay = parseISO(month);
  const name = formatDate(firstDay, isThisYear(firstDay) ? 'month' : 'monthWithYear');
  return (
    <View style={[styles.heading, !isFirst && styles.separated]}>
      <Section title={`${name} · ${formatMoney(total)}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  separated: { paddingTop: spacing.md },
});
