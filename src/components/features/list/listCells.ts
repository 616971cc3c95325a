import type { SectionItemIds, SectionName } from '@/stores/listSelectors';

export interface ListCell {
  kind: 'header' | 'item';
  /** The section's name for a header, and the item's id for a row. */
  key: string;
  section: SectionName;
  /** The first header of the list, or the first row of its section. */
  isFirst: boolean;
  isLast: boolean;
}

/** Flattens the sections into one column, in which a row can slide from one to another. */
export function buildListCells(sections: SectionItemIds[]): ListCell[] {
  return sections.flatMap(({ section, itemIds }, sectionIndex): ListCell[] => [
    { kind: 'header', key: section, section, isFirst: sectionIndex === 0, isLast: false },
    ...itemIds.map((key, index) => ({
      kind: 'item' as const,
      key,
      section,
      isFirst: index === 0,
      isLast: index === itemIds.length - 1,
    })),
  ]);
}
