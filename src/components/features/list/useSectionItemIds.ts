import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useListSections } from '@/hooks/useList';
import { useIsGroupedByAisle } from '@/hooks/usePreferences';
import type { SectionItemIds } from '@/stores/listSelectors';

/** Spans the gap between one price field's blur and the next one's focus. */
const UNFREEZE_DELAY_MS = 200;

/**
 * Returns the item ids of each section. A price puts its item in the cart, so the sections are
 * frozen while a price field has focus; otherwise the row would move while the shopper types.
 */
export function useSectionItemIds() {
  const currentSections = useListSections(useIsGroupedByAisle());
  const [focusedItemId, setFocusedItemId] = useState<string | null>(null);
  const [frozenSections, setFrozenSections] = useState<SectionItemIds[] | null>(null);
  const unfreezeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  // A row that is deleted while it has focus reports no blur.
  const isFrozen =
    focusedItemId !== null &&
    currentSections.some(({ itemIds }) => itemIds.includes(focusedItemId));

  if (!isFrozen && focusedItemId !== null) setFocusedItemId(null);
  if (isFrozen !== (frozenSections !== null)) setFrozenSections(isFrozen ? currentSections : null);

  const freeze = useCallback((itemId: string) => {
    clearTimeout(unfreezeTimer.current);
    setFocusedItemId(itemId);
  }, []);

  const unfreeze = useCallback(() => {
    unfreezeTimer.current = setTimeout(() => setFocusedItemId(null), UNFREEZE_DELAY_MS);
  }, []);

  // Android's back button hides the keyboard without a blur.
  useEffect(() => {
    if (!isFrozen) return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      Keyboard.dismiss();
      setFocusedItemId(null);
    });
    return () => subscription.remove();
  }, [isFrozen]);

  useEffect(() => () => clearTimeout(unfreezeTimer.current), []);

  return { sections: frozenSections ?? currentSections, freeze, unfreeze };
}
