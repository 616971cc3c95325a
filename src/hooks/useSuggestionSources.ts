import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { PastItem } from '@/domain/suggestions';
import { useRuntime } from '@/runtime/RuntimeProvider';
import { getSuggestionsQuery } from '@/services/queries/suggestionQueries';

import { useSession } from './useSession';

/** The shopper's own past items: those bought, as last received, and those added on this phone. */
export function useSuggestionSources(): PastItem[] {
  const { getApi, recentItems } = useRuntime();
  const isSignedIn = useSession().status === 'signedIn';
  const { data } = useQuery({ ...getSuggestionsQuery(getApi), enabled: isSignedIn });
  const addedItems = useStore(recentItems, (state) => state.items);

  return useMemo(
    () => [...(data?.items ?? []), ...addedItems.map((item) => ({ ...item, count: 1 }))],
    [data, addedItems],
  );
}
