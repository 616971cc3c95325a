import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import type { DateRange } from '@/components/ui/fields/calendarDates';
import { DateRangeCalendar } from '@/components/ui/fields/DateRangeCalendar';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';

import { createPeriod } from './periodPresets';
import { useFilterLabels } from './useFilterLabels';
import type { FilterSheetProps } from './useHistoryFilters';

export function DateRangeSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { from, to } = filters;
  const [range, setRange] = useState<DateRange | null>(
    from && to ? { startDate: parseISO(from), endDate: parseISO(to) } : null,
  );
  // One tapped day is a period of that day alone.
  const period = range ? createPeriod(range.startDate, range.endDate ?? range.startDate) : {};
  const periodLabel = useFilterLabels(period).period;

  return (
    <Sheet
      visible
      title={t('history.filters.chooseDates')}
      onClose={onClose}
      footer={
        <Button
          label={t('history.filters.apply')}
          disabled={range === null}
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
      <DateRangeCalendar range={range} onChange={setRange} />
    </Sheet>
  );
}
