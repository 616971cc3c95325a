import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** Local midnights. `endDate` is null until the second day is chosen. */
export type DateRange = { startDate: Date; endDate: Date | null };

export type RangePosition = 'only' | 'start' | 'middle' | 'end';

/** The most that a month spans. A fixed count keeps the month buttons in position. */
const WEEK_COUNT = 6;

export function listWeekDays(day: Date): Date[] {
  // A Sunday on which daylight saving begins can start at 01:00, which `addDays` would carry along.
  return Array.from({ length: 7 }, (_, index) => startOfDay(addDays(startOfWeek(day), index)));
}

/** Returns weeks from Sunday to Saturday, padded with days of the adjacent months. */
export function listMonthWeeks(month: Date): Date[][] {
  return Array.from({ length: WEEK_COUNT }, (_, index) =>
    listWeekDays(addDays(startOfMonth(month), index * 7)),
  );
}

/** Completes an open `range` with `day`, in either order, or else starts a new one. */
export function selectDay(range: DateRange | null, day: Date): DateRange {
  if (range === null || range.endDate !== null) return { startDate: day, endDate: null };
  return day < range.startDate
    ? { startDate: day, endDate: range.startDate }
    : { startDate: range.startDate, endDate: day };
}

export function getRangePosition(range: DateRange | null, day: Date): RangePosition | null {
  if (range === null) return null;
  const { startDate } = range;
  const endDate = range.endDate ?? startDate;
  if (isSameDay(day, startDate)) return isSameDay(day, endDate) ? 'only' : 'start';
  if (isSameDay(day, endDate)) return 'end';
  return startDate < day && day < endDate ? 'middle' : null;
}
