import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useListAisles, useListItemIds } from '@/hooks/useList';
import { useIsGroupedByAisle } from '@/hooks/usePreferences';

import type { SectionItemIds } from './listCells';

/** Spans the gap between one price field's blur and the next one's focus. */
const UNFREEZE_DELAY_MS = 200;

function useCurrentSections(): SectionItemIds[] {
  const isGroupedByAisle = useIsGroupedByAisle();
  const aisles = useListAisles();
  const toBuy = useListItemIds('toBuy');
  const inCart = useListItemIds('inCart');
  return useMemo(() => {
    const toBuySections: SectionItemIds[] = isGroupedByAisle
      ? aisles.map(({ category, itemIds }) => ({ section: category, itemIds }))
      : [{ section: 'toBuy', itemIds: toBuy }];
    return [...toBuySections, { section: 'inCart', itemIds: inCart }];
  }, [isGroupedByAisle, aisles, toBuy, inCart]);
}

/**
 * Returns the item ids of each section. A price puts its item in the cart, so the sections are
 * frozen while a price field has focus; otherwise the row would move while the shopper types.
 */
export function useSectionItemIds() {
  const currentSections = useCurrentSections();
  const [focusedItemId, setFocusedItemId] = useState<string | null>(null);
  const [sections, setSections] = useState(currentSections);
  const unfreezeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  // A row that is deleted while it has focus reports no blur.
  const isFrozen =
    focusedItemId !== null &&
    currentSections.some(({ itemIds }) => itemIds.includes(focusedItemId));

  if (!isFrozen && focusedItemId !== null) setFocusedItemId(null);
  if (!isFrozen && sections !== currentSections) setSections(currentSections);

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

  return { sections, freeze, unfreeze };
}
