import { type ReactElement, useMemo } from 'react';

import { RowFrame } from '@/components/ui/rows/RowFrame';

import type { ListCell } from './listCells';
import { ListItemRow, type RowHandlers } from './ListItemRow';
import { SectionHeader } from './SectionHeader';

function createCellElement(cell: ListCell, handlers: RowHandlers): ReactElement {
  if (cell.kind === 'header')
    return <SectionHeader section={cell.section} isFirst={cell.isFirst} />;
  return (
    <RowFrame isFirst={cell.isFirst} isLast={cell.isLast}>
      <ListItemRow itemId={cell.key} {...handlers} />
    </RowFrame>
  );
}

function createCellRenderer(handlers: RowHandlers) {
  const elements = new Map<string, ReactElement>();
  return ({ item: cell }: { item: ListCell }) => {
    const cacheKey = `${cell.key}:${cell.isFirst}:${cell.kind === 'item' && cell.isLast}`;
    const element = elements.get(cacheKey) ?? createCellElement(cell, handlers);
    elements.set(cacheKey, element);
    return element;
  };
}

/**
 * A tick shifts every row below it, and the sortable column renders each shifted row again.
 * Returning the same element for an unchanged cell lets React skip them all.
 */
export function useCellRenderer({ onEdit, onPriceFocus, onPriceBlur }: RowHandlers) {
  return useMemo(
    () => createCellRenderer({ onEdit, onPriceFocus, onPriceBlur }),
    [onEdit, onPriceFocus, onPriceBlur],
  );
}
