import { useEffect, useMemo, useState } from 'react';

import type { SectionItemIds } from './listCells';

/** Longer than a row's slide, and than the gap between the ticks of a quick series. */
const REFILL_DELAY_MS = 1_000;

/**
 * Returns the items past the first `maxRowCount`, whose rows are not mounted. A tick pulls one
 * of them into the window, off screen. Mounting it costs more than the tick, so that waits.
 */
export function useHiddenItemIds(sections: SectionItemIds[], maxRowCount: number): Set<string> {
  const overflowIds = useMemo(
    () => sections.flatMap(({ itemIds }) => itemIds).slice(maxRowCount),
    [sections, maxRowCount],
  );
  const [hiddenIds, setHiddenIds] = useState(() => new Set(overflowIds));

  // Scrolling, adding and deleting change the count, and apply at once.
  if (hiddenIds.size !== overflowIds.length) setHiddenIds(new Set(overflowIds));

  useEffect(() => {
    if (overflowIds.every((itemId) => hiddenIds.has(itemId))) return;
    const timer = setTimeout(() => setHiddenIds(new Set(overflowIds)), REFILL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [overflowIds, hiddenIds]);

  return hiddenIds;
}
