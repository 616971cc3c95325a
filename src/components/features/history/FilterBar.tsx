import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipStrip } from '@/components/ui/controls/ChipStrip';
import { FilterChip } from '@/components/ui/controls/FilterChip';
import type { HistoryFilters } from '@/hooks/useHistory';

import { CategoryFilterSheet } from './CategoryFilterSheet';
import { PeriodFilterSheet } from './PeriodFilterSheet';
import { StoreFilterSheet } from './StoreFilterSheet';
import { TotalFilterSheet } from './TotalFilterSheet';
import { useFilterLabels } from './useFilterLabels';
import { useHistoryFilters } from './useHistoryFilters';

const FILTERS = [
  { name: 'stores', Sheet: StoreFilterSheet, cleared: { storeIds: undefined } },
  { name: 'period', Sheet: PeriodFilterSheet, cleared: { from: undefined, to: undefined } },
  { name: 'total', Sheet: TotalFilterSheet, cleared: { minTotal: undefined, maxTotal: undefined } },
  { name: 'category', Sheet: CategoryFilterSheet, cleared: { category: undefined } },
] as const;

export function FilterBar() {
  const { t } = useTranslation();
  const { filters, changeFilters } = useHistoryFilters();
  const labels = useFilterLabels(filters);
  const [openFilter, setOpenFilter] = useState<(typeof FILTERS)[number] | null>(null);

  function applyChanges(changes: HistoryFilters) {
    changeFilters(changes);
    setOpenFilter(null);
  }

  // Active filters come first, so that none hides beyond the edge while it narrows the list.
  const activeFilters = FILTERS.filter(({ name }) => labels[name] !== null);
  const inactiveFilters = FILTERS.filter(({ name }) => labels[name] === null);

  return (
    <>
      {/* The key scrolls the strip back to the active filters when they change. */}
      <ChipStrip key={activeFilters.length}>
        {[...activeFilters, ...inactiveFilters].map((filter) => {
          const name = t(`history.filters.${filter.name}`);
          return (
            <FilterChip
              key={filter.name}
              name={name}
              value={labels[filter.name]}
              clearLabel={t('history.filters.clearNamed', { name })}
              onPress={() => setOpenFilter(filter)}
              onClear={() => changeFilters(filter.cleared)}
            />
          );
        })}
      </ChipStrip>
      {openFilter && (
        <openFilter.Sheet
          filters={filters}
          onApply={applyChanges}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}
