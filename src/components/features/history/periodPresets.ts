import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { formatISO } from 'date-fns/formatISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

/** Local dates as YYYY-MM-DD. Both ends are included. */
export type Period = { from?: string; to?: string };

export function createPeriod(firstDay: Date, lastDay: Date): Required<Period> {
  return {
    from: formatISO(firstDay, { representation: 'date' }),
    to: formatISO(lastDay, { representation: 'date' }),
  };
}

export function createMonthPeriod(day: Date): Required<Period> {
  return createPeriod(startOfMonth(day), endOfMonth(day));
}

export function listPeriodPresets(today: Date) {
  return [
    { name: 'last7Days', ...createPeriod(subDays(today, 6), today) },
    { name: 'last30Days', ...createPeriod(subDays(today, 29), today) },
    { name: 'thisMonth', ...createMonthPeriod(today) },
    { name: 'lastMonth', ...createMonthPeriod(subMonths(today, 1)) },
    { name: 'thisYear', ...createPeriod(startOfYear(today), endOfYear(today)) },
  ] as const;
}

export function findPeriodPreset({ from, to }: Period, today: Date) {
  return listPeriodPresets(today).find((preset) => preset.from === from && preset.to === to);
}
