import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/rows/ChoiceRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { CATEGORY_STYLES } from '@/constants/categoryStyles';
import { CATEGORIES } from '@/domain/categories';

import type { FilterSheetProps } from './useHistoryFilters';

export function CategoryFilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('history.filters.category')} onClose={onClose}>
      <RowGroup>
        {CATEGORIES.map((category) => (
          <ChoiceRow
            key={category}
            icon={CATEGORY_STYLES[category].icon}
            iconTone={CATEGORY_STYLES[category].tone}
            title={t(`categories.${category}`)}
            selected={category === filters.category}
            onPress={() => onApply({ category })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
