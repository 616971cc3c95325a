import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ChoiceRow } from '@/components/ui/rows/ChoiceRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useStores } from '@/hooks/useStores';

import type { FilterSheetProps } from './useHistoryFilters';

export function StoreFilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const stores = useStores();
  const [selectedIds, setSelectedIds] = useState(filters.storeIds ?? []);

  function toggleStore(storeId: string) {
    setSelectedIds(
      selectedIds.includes(storeId)
        ? selectedIds.filter((id) => id !== storeId)
        : [...selectedIds, storeId],
    );
  }

  function applySelection() {
    // A store that was merged into another has no row to clear it from, so it is dropped here.
    onApply({ storeIds: stores.map(({ id }) => id).filter((id) => selectedIds.includes(id)) });
  }

  return (
    <Sheet
      visible
      title={t('history.filters.stores')}
      onClose={onClose}
      footer={
        stores.length > 0 && <Button label={t('history.filters.apply')} onPress={applySelection} />
      }
    >
      {stores.length === 0 ? (
        <EmptyState icon={Store} title={t('history.filters.noStores')} />
      ) : (
        <RowGroup>
          {stores.map(({ id, name, city }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              icon={Store}
              title={name}
              subtitle={city ?? undefined}
              selected={selectedIds.includes(id)}
              onPress={() => toggleStore(id)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
