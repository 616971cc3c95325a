import { useMemo, useState } from 'react';

import type { SectionItemIds } from '@/stores/listSelectors';

/** One screen of rows. */
const MIN_LEADING_ROW_COUNT = 12;

export type RowWindow = { maxRowCount: number; scrollCount: number };

/**
 * Returns the items past the first `maxRowCount`, whose rows are not mounted. A ticked row stays
 * mounted, and the rows that move up behind it are mounted only once they could be seen.
 */
export function useHiddenItemIds(
  sections: SectionItemIds[],
  { maxRowCount, scrollCount }: RowWindow,
): Set<string> {
  const itemIds = useMemo(() => sections.flatMap((section) => section.itemIds), [sections]);
  const getHiddenRows = () => ({ ids: new Set(itemIds.slice(maxRowCount)), scrollCount });
  const [hiddenRows, setHiddenRows] = useState(getHiddenRows);

  const hiddenCount = Math.max(0, itemIds.length - maxRowCount);
  const isOutdated =
    hiddenRows.scrollCount !== scrollCount ||
    hiddenRows.ids.size !== hiddenCount ||
    itemIds.slice(0, MIN_LEADING_ROW_COUNT).some((itemId) => hiddenRows.ids.has(itemId));
  if (isOutdated) setHiddenRows(getHiddenRows());

  return hiddenRows.ids;
}
