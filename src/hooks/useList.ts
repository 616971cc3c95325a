import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/runtime/RuntimeProvider';
import type { ListActions } from '@/stores/listActions';
import {
  createSectionsSelector,
  type ListSummary,
  type SectionItemIds,
  selectListItems,
  selectListSummary,
} from '@/stores/listSelectors';
import { type LoadStatus, selectLoadStatus } from '@/stores/userDataStore';
import type { ListItem } from '@/types/api';

import { useUserData } from './useUserData';

/** An unnamed list has the name ''. */
export function useListName(): string {
  return useUserData((state) => state.listName);
}

export function useListStatus(): LoadStatus {
  return useUserData(selectLoadStatus);
}

/** The item ids of each section. Re-renders only when membership or order changes. */
export function useListSections(isGroupedByAisle: boolean): SectionItemIds[] {
  return useUserData(useMemo(() => createSectionsSelector(isGroupedByAisle), [isGroupedByAisle]));
}

export function useIsListEmpty(): boolean {
  return useUserData((state) => selectListItems(state).length === 0);
}

export function useListItem(itemId: string): ListItem | undefined {
  return useUserData((state) => state.listItems[itemId]);
}

export function useListItems(): ListItem[] {
  return useUserData((state) => selectListItems(state));
}

export function useCartItems(): ListItem[] {
  return useUserData((state) => selectListItems(state, 'inCart'));
}

export function useListSummary(): ListSummary {
  return useUserData(useShallow(selectListSummary));
}

/** Re-renders only when the total changes, which the tick of an unpriced item does not. */
export function useCartTotal(): ListSummary['total'] {
  return useUserData((state) => selectListSummary(state).total);
}

export function useListActions(): ListActions {
  return useRuntime().list;
}
