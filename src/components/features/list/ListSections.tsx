import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { ListItem } from '@/types/api';

import { EmptyList } from './EmptyList';
import { ListItemRow } from './ListItemRow';
import { useSectionItemIds } from './useSectionItemIds';

const SECTION_NAMES = ['toBuy', 'inCart'] as const;

export function ListSections({ onEditItem }: { onEditItem: (item: ListItem) => void }) {
  const { t } = useTranslation();
  const { sections, freeze, unfreeze } = useSectionItemIds();
  const filledSectionNames = SECTION_NAMES.filter((name) => sections[name].length > 0);

  if (filledSectionNames.length === 0) return <EmptyList />;
  return filledSectionNames.map((name) => (
    <Section key={name} title={t(`list.sections.${name}`)}>
      <RowGroup>
        {sections[name].map((itemId) => (
          <ListItemRow
            key={itemId}
            itemId={itemId}
            onEdit={onEditItem}
            onPriceFocus={freeze}
            onPriceBlur={unfreeze}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
