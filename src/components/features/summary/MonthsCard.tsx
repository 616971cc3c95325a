import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/layout/Card';
import { Divider } from '@/components/ui/layout/Divider';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money';
import { createStyles } from '@/hooks/useTheme';
import { useDateFormat } from '@/i18n/useDateFormat';
import type { MonthSpending, Summary } from '@/types/api';

import { MonthChart } from './MonthChart';
import { calculateMonthlyAverage, findLargest, trimLeadingEmptyMonths } from './summaryFigures';

type FigureProps = { label: string; amount: string; tone: 'text' | 'accent' };

function Figure({ label, amount, tone }: FigureProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="heading" tone={tone} tabular>
        {formatMoney(amount)}
      </Text>
    </View>
  );
}

interface MonthsCardProps {
  summary: Summary;
  onSelect: (month: MonthSpending) => void;
}

export function MonthsCard({ summary: { total, months }, onSelect }: MonthsCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useDateFormat();
  const highestMonth = findLargest(months);
  const currentMonth = months.at(-1);

  function describeAverage(): string {
    const averagedMonths = trimLeadingEmptyMonths(months);
    const amount = formatMoney(calculateMonthlyAverage(averagedMonths));
    const [firstMonth] = averagedMonths;
    if (firstMonth === undefined || firstMonth === months[0])
      return t('summary.average', { amount });
    return t('summary.averageSince', {
      amount,
      month: formatDate(parseISO(firstMonth.from), 'month'),
    });
  }

  return (
    <Card variant="main">
      <View accessible>
        <Text variant="caption" tone="muted">
          {t('summary.period')}
        </Text>
        <Text variant="title" tabular numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(total)}
        </Text>
        <Text variant="caption" tone="muted">
          {describeAverage()}
        </Text>
      </View>
      <MonthChart months={months} onSelect={onSelect} />
      <Divider />
      {/* The chart has no value axis, so these two amounts give it its scale. */}
      <View style={styles.figures}>
        <Figure
          label={t('summary.highestMonth', {
            month: formatDate(parseISO(highestMonth.from), 'month'),
          })}
          amount={highestMonth.total}
          tone="text"
        />
        {currentMonth && (
          <Figure label={t('summary.thisMonth')} amount={currentMonth.total} tone="accent" />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  figure: { flexShrink: 1 },
}));
