import type { ComponentProps } from 'react';
import type { VictoryChart } from 'victory-native';

import { typography } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

type ChartTheme = NonNullable<ComponentProps<typeof VictoryChart>['theme']>;

/** The `theme` of every chart, made of the app's tokens. */
export function useChartTheme(): ChartTheme {
  const { colors } = useTheme();
  const tickLabels = {
    fill: colors.muted,
    fontFamily: 'sans-serif',
    fontSize: typography.pill.fontSize,
    padding: 8,
  };

  return {
    axis: { style: { axis: { stroke: 'none' }, grid: { stroke: 'none' }, tickLabels } },
    dependentAxis: {
      style: { axis: { stroke: 'none' }, grid: { stroke: colors.border }, tickLabels },
    },
    bar: { style: { data: { fill: colors.brand } } },
    line: {
      style: {
        data: {
          fill: 'none',
          stroke: colors.brand,
          strokeWidth: 3,
          strokeLinecap: 'round',
          strokeLinejoin: 'round',
        },
      },
    },
    scatter: { style: { data: { fill: colors.brand } } },
  };
}
