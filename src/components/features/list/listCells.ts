import type { SectionItemIds, SectionName } from '@/stores/listSelectors';

export type HeaderCell = { kind: 'header'; key: string; section: SectionName; isFirst: boolean };
export type ItemCell = { kind: 'item'; key: string; isFirst: boolean; isLast: boolean };
export type ListCell = HeaderCell | ItemCell;

/** Flattens the sections into one column, in which a row can slide from one to another. */
export function buildListCells(sections: SectionItemIds[], hiddenIds: Set<string>): ListCell[] {
  const cells: ListCell[] = [];
  for (const { section, itemIds } of sections) {
    const ids = itemIds.filter((itemId) => !hiddenIds.has(itemId));
    if (ids.length === 0) continue;
    cells.push({ kind: 'header', key: section, section, isFirst: cells.length === 0 });
    ids.forEach((key, index) =>
      cells.push({ kind: 'item', key, isFirst: index === 0, isLast: index === ids.length - 1 }),
    );
  }
  return cells;
}

/** Reads where the row at `index` was dropped: under which header, and after which item. */
export function getDropTarget(cells: ListCell[], index: number) {
  const precedingCells = cells.slice(0, index);
  const header = precedingCells.filter((cell) => cell.kind === 'header').at(-1);
  const previousCell = precedingCells.at(-1);
  return {
    inCart: header?.section === 'inCart',
    previousItemId: previousCell?.kind === 'item' ? previousCell.key : null,
  };
}
