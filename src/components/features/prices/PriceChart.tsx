import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { VictoryAxis, VictoryChart, VictoryLine, VictoryScatter } from 'victory-native';

import { useChartTheme } from '@/components/ui/useChartTheme';
import { MAX_FONT_SCALE, typography } from '@/constants/typography';
import { formatMoney } from '@/domain/money';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useDateFormat } from '@/i18n/useDateFormat';
import type { PriceHistory } from '@/types/api';

import { getPriceTicks } from './priceAxis';

const HEIGHT = 160;
const TICK_CHARACTER_WIDTH = 7.5;
/** The right padding fits half of the last month's label. */
const PADDING = { top: 10, right: 28, bottom: 30 };
const DOMAIN_PADDING = { y: 6 };

const formatCents = (cents: number) => formatMoney(String(cents / 100));

/** The average price of each month with a purchase. Needs at least two months. */
export function PriceChart({ months }: { months: PriceHistory['months'] }) {
  const { t } = useTranslation();
  const theme = useChartTheme();
  const formatDate = useDateFormat();
  const { width, onLayout } = useLayoutWidth();
  const isCompact = useIsCompact();
  // SVG text does not follow the system's text size.
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.title);
  const height = HEIGHT * scale;
  const first = months[0];
  const last = months.at(-1);
  if (first === undefined || last === undefined) return null;

  const startDate = parseISO(first.month);
  const getMonthOffset = (month: string) => differenceInCalendarMonths(parseISO(month), startDate);
  const formatMonth = (offset: number) =>
    formatDate(addMonths(startDate, offset), 'shortMonthWithYear');
  const lastOffset = getMonthOffset(last.month);
  const points = months.map(({ month, averagePrice }) => ({
    x: getMonthOffset(month),
    y: Math.round(Number(averagePrice) * 100),
  }));
  const priceTicks = getPriceTicks(points.map(({ y }) => y));
  const monthTicks = isCompact ? [0, lastOffset] : [0, Math.round(lastOffset / 2), lastOffset];
  const axisStyle = { tickLabels: { fontSize: typography.pill.fontSize * scale } };
  const padding = {
    top: PADDING.top * scale,
    right: PADDING.right * scale,
    bottom: PADDING.bottom * scale,
    left: formatCents(Math.max(...priceTicks)).length * TICK_CHARACTER_WIDTH * scale + 4,
  };

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('prices.chartLabel', {
        firstPrice: formatMoney(first.averagePrice),
        firstMonth: formatMonth(0),
        lastPrice: formatMoney(last.averagePrice),
        lastMonth: formatMonth(lastOffset),
      })}
      onLayout={onLayout}
      style={[styles.chart, { height }]}
    >
      {width > 0 && (
        <VictoryChart
          theme={theme}
          width={width}
          height={height}
          domainPadding={DOMAIN_PADDING}
          padding={padding}
        >
          <VictoryAxis
            dependentAxis
            style={axisStyle}
            tickValues={priceTicks}
            tickFormat={formatCents}
          />
          <VictoryAxis
            style={axisStyle}
            tickValues={[...new Set(monthTicks)]}
            tickFormat={formatMonth}
          />
          <VictoryLine data={points} />
          <VictoryScatter data={points.slice(-1)} size={5} />
        </VictoryChart>
      )}
    </View>
  );
}

// The chart's container would otherwise capture the touches that scroll the sheet.
const styles = StyleSheet.create({ chart: { pointerEvents: 'none' } });
