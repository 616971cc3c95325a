import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VictoryBar } from 'victory-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Text } from '@/components/ui/Text';
import { useChartTheme } from '@/components/ui/useChartTheme';
import { formatMoney } from '@/domain/money';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { useDateFormat } from '@/i18n/useDateFormat';
import type { MonthSpending } from '@/types/api';

import { calculateShare, findLargest } from './summaryFigures';

const CHART_HEIGHT = 136;
const BAR_GAP = 6;
const BAR_RADIUS = 6;
/** Of the chart's height, so that an empty month still has a mark. */
const MIN_BAR_SHARE = 0.05;

interface MonthChartProps {
  /** Oldest first, ending with the current month. */
  months: MonthSpending[];
  onSelect: (month: MonthSpending) => void;
}

/** The bars are only drawn. The labelled buttons over them take taps and screen-reader focus. */
export function MonthChart({ months, onSelect }: MonthChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const chartTheme = useChartTheme();
  const formatDate = useDateFormat();
  const { width, onLayout } = useLayoutWidth();
  const largestTotal = findLargest(months).total;
  const currentIndex = months.length - 1;

  const bars = months.map(({ total, purchaseCount }, index) => {
    const color = index === currentIndex ? colors.accent : colors.brand;
    return {
      x: index + 0.5,
      y: Math.max(MIN_BAR_SHARE, calculateShare(total, largestTotal)),
      fill: purchaseCount === 0 ? colors.border : color,
    };
  });
  const barStyle = {
    data: { fill: ({ datum }: { datum?: { fill: string } }) => datum?.fill ?? colors.brand },
  };

  return (
    <View style={styles.chart} onLayout={onLayout}>
      <View aria-hidden style={styles.bars}>
        {width > 0 && (
          <VictoryBar
            theme={chartTheme}
            data={bars}
            width={width}
            height={CHART_HEIGHT}
            padding={0}
            domain={{ x: [0, months.length], y: [0, 1] }}
            barWidth={width / months.length - BAR_GAP}
            cornerRadius={{ top: BAR_RADIUS, bottom: BAR_RADIUS }}
            style={barStyle}
          />
        )}
      </View>
      {months.map((month, index) => {
        const name = formatDate(parseISO(month.from), 'monthWithYear');
        return (
          <Touchable
            key={month.month}
            accessibilityLabel={`${name}: ${formatMoney(month.total)}`}
            accessibilityHint={t('summary.openHistory')}
            style={styles.column}
            onPress={() => onSelect(month)}
          >
            <Text
              variant="pill"
              tone={index === currentIndex ? 'accent' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {name.charAt(0).toUpperCase()}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chart: { flexDirection: 'row', marginHorizontal: -BAR_GAP / 2 },
  bars: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  column: { flex: 1, paddingTop: CHART_HEIGHT + spacing.sm, borderRadius: BAR_RADIUS },
}));
