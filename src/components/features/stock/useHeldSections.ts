import { useCallback, useEffect, useState } from 'react';

import type { StockItem } from '@/types/api';

import { getStockSection, type StockSection } from './stockCells';

const HOLD_DURATION_MS = 1500;

/**
 * Keeps adjusted rows in their section until the taps stop. Otherwise a row that reaches or leaves
 * zero would move, and the next tap would land on its neighbour.
 */
export function useHeldSections() {
  const [heldSections, setHeldSections] = useState<Record<string, StockSection>>({});

  useEffect(() => {
    if (Object.keys(heldSections).length === 0) return;
    const timer = setTimeout(() => setHeldSections({}), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [heldSections]);

  const holdSection = useCallback((item: StockItem) => {
    setHeldSections((sections) => ({ [item.id]: getStockSection(item), ...sections }));
  }, []);

  return { heldSections, holdSection };
}
