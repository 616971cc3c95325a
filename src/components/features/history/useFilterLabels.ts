import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@/domain/money';
import type { HistoryFilters } from '@/hooks/useHistory';
import { useStores } from '@/hooks/useStores';
import { useDateFormat } from '@/i18n/useDateFormat';

import { createMonthPeriod, findPeriodPreset, type Period } from './periodPresets';

/** Summarizes each filter for its chip. A filter that is off has the label null. */
export function useFilterLabels(filters: HistoryFilters) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const stores = useStores();

  function describeRange(start: string | undefined, end: string | undefined): string | null {
    if (start && end) return start === end ? start : `${start} – ${end}`;
    if (start) return t('history.filters.from', { value: start });
    return end ? t('history.filters.upTo', { value: end }) : null;
  }

  function describeStores(storeIds: readonly string[] = []): string | null {
    if (storeIds.length === 0) return null;
    const onlyStore =
      storeIds.length === 1 ? stores.find(({ id }) => id === storeIds[0]) : undefined;
    return onlyStore?.name ?? t('history.filters.storeCount', { count: storeIds.length });
  }

  /** Omits the year when it is that of `impliedDay`. */
  function describeDay(isoDate: string, impliedDay = new Date()): string {
    const day = parseISO(isoDate);
    return formatDate(day, isSameYear(day, impliedDay) ? 'day' : 'dayWithYear');
  }

  function describePeriod({ from, to }: Period): string | null {
    const preset = findPeriodPreset({ from, to }, new Date());
    if (preset) return t(`history.filters.presets.${preset.name}`);
    const month = from === undefined ? null : createMonthPeriod(parseISO(from));
    if (month && month.from === from && month.to === to)
      return formatDate(parseISO(month.from), 'monthWithYear');
    if (from && to && from !== to)
      return describeRange(describeDay(from, parseISO(to)), describeDay(to));
    return describeRange(from && describeDay(from), to && describeDay(to));
  }

  const { category, minTotal, maxTotal } = filters;
  return {
    stores: describeStores(filters.storeIds),
    category: category ? t(`categories.${category}`) : null,
    period: describePeriod(filters),
    total: describeRange(minTotal && formatMoney(minTotal), maxTotal && formatMoney(maxTotal)),
  };
}
