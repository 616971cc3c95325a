import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/runtime/RuntimeProvider';
import type { ListActions } from '@/stores/listActions';
import {
  createAislesSelector,
  type ListAisle,
  type ListSection,
  type ListSummary,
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

/** Re-renders only when membership or order changes. Rows read themselves with `useListItem`. */
export function useListItemIds(section?: ListSection): string[] {
  return useUserData(useShallow((state) => selectListItems(state, section).map(({ id }) => id)));
}

/** The items still to buy, by category. Re-renders only when membership or order changes. */
export function useListAisles(): ListAisle[] {
  const [selectAisles] = useState(createAislesSelector);
  return useUserData(selectAisles);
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

export function useListActions(): ListActions {
  return useRuntime().list;
}
