import { useCallback, useEffect, useRef, useState } from 'react';

import { useListItemIds } from '@/hooks/useList';

/** Spans the gap between one price field's blur and the next one's focus. */
const UNFREEZE_DELAY_MS = 200;

/**
 * Returns the item ids of each section. A price puts its item in the cart, so the sections are
 * frozen while a price field has focus; otherwise the row would move while the shopper types.
 */
export function useSectionItemIds() {
  const toBuy = useListItemIds('toBuy');
  const inCart = useListItemIds('inCart');
  const [isFrozen, setIsFrozen] = useState(false);
  const [sections, setSections] = useState({ toBuy, inCart });
  const unfreezeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  if (!isFrozen && (sections.toBuy !== toBuy || sections.inCart !== inCart)) {
    setSections({ toBuy, inCart });
  }

  const freeze = useCallback(() => {
    clearTimeout(unfreezeTimer.current);
    setIsFrozen(true);
  }, []);

  const unfreeze = useCallback(() => {
    unfreezeTimer.current = setTimeout(() => setIsFrozen(false), UNFREEZE_DELAY_MS);
  }, []);

  useEffect(() => () => clearTimeout(unfreezeTimer.current), []);

  return { sections, freeze, unfreeze };
}
