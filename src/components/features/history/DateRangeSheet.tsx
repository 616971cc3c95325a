import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { type DateRange, DateRangeCalendar } from '@/components/ui/fields/DateRangeCalendar';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';

import { createPeriod } from './periodPresets';
import { useFilterLabels } from './useFilterLabels';
import type { FilterSheetProps } from './useHistoryFilters';

export function DateRangeSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const [range, setRange] = useState<DateRange>({
    startDate: filters.from ? parseISO(filters.from) : undefined,
    endDate: filters.to ? parseISO(filters.to) : undefined,
  });
  // One tapped day is a period of that day alone.
  const period = range.startDate
    ? createPeriod(range.startDate, range.endDate ?? range.startDate)
    : {};
  const periodLabel = useFilterLabels(period).period;

  return (
    <Sheet
      visible
      scroll={false}
      title={t('history.filters.chooseDates')}
      onClose={onClose}
      footer={
        <Button
          label={t('history.filters.apply')}
          disabled={!range.startDate}
          onPress={() => onApply(period)}
        />
      }
    >
      <Text
        accessibilityLiveRegion="polite"
        variant={periodLabel ? 'rowTitle' : 'body'}
        tone={periodLabel ? 'brand' : 'secondary'}
        align="center"
      >
        {periodLabel ?? t('history.filters.chooseDatesHint')}
      </Text>
      <DateRangeCalendar {...range} onChange={setRange} />
    </Sheet>
  );
}
