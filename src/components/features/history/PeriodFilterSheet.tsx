import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/rows/ChoiceRow';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Sheet } from '@/components/ui/sheets/Sheet';

import { DateRangeSheet } from './DateRangeSheet';
import { listPeriodPresets } from './periodPresets';
import type { FilterSheetProps } from './useHistoryFilters';

export function PeriodFilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const [isChoosingDates, setIsChoosingDates] = useState(false);

  if (isChoosingDates)
    return <DateRangeSheet filters={filters} onApply={onApply} onClose={onClose} />;
  return (
    <Sheet visible title={t('history.filters.period')} onClose={onClose}>
      <RowGroup>
        {listPeriodPresets(new Date()).map(({ name, from, to }) => (
          <ChoiceRow
            key={name}
            title={t(`history.filters.presets.${name}`)}
            selected={from === filters.from && to === filters.to}
            onPress={() => onApply({ from, to })}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          chevron
          icon={CalendarRange}
          title={t('history.filters.chooseDates')}
          onPress={() => setIsChoosingDates(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
