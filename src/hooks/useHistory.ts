import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRuntime } from '@/runtime/RuntimeProvider';
import { classifyError, type ErrorCode } from '@/services/errors';
import { buildHistory, type History } from '@/services/history/buildHistory';
import type { HistoryFilters } from '@/services/history/filters';
import { getHistoryQuery } from '@/services/queries/historyQueries';

import { useIsPurchaseLocked } from './useIsPro';
import { usePendingPurchaseChanges, useStoreResolver } from './usePendingChanges';
import { useSession } from './useSession';
import { useTimeZone } from './useTimeZone';

export type { HistoryMonth, HistoryPurchase } from '@/services/history/buildHistory';
export type { HistoryFilters };

export interface HistoryState extends History {
  status: 'loading' | 'error' | 'ready';
  /** Also set with status 'ready', when a refresh or a next page failed. */
  errorCode: ErrorCode | null;
  isFetchingNextPage: boolean;
  fetchNextPage(): void;
  /** Sends pending edits and reads again. Never rejects. */
  refresh(): Promise<void>;
}

export function useHistory(filters: HistoryFilters): HistoryState {
  const { getApi, syncNow } = useRuntime();
  const isSignedIn = useSession().status === 'signedIn';
  const query = useInfiniteQuery({
    ...getHistoryQuery(getApi, filters, useTimeZone()),
    enabled: isSignedIn,
  });
  const pendingChanges = usePendingPurchaseChanges();
  const isLocked = useIsPurchaseLocked();
  const resolveStore = useStoreResolver();

  const pages = query.data?.pages;
  const history = useMemo(
    () => buildHistory(pages, { filters, pendingChanges, isLocked, resolveStore }),
    [pages, filters, pendingChanges, isLocked, resolveStore],
  );

  function getStatus(): HistoryState['status'] {
    if (pages !== undefined || history.months.length > 0 || !isSignedIn) return 'ready';
    return query.isError ? 'error' : 'loading';
  }

  return {
    ...history,
    status: getStatus(),
    errorCode: query.error && classifyError(query.error),
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage() {
      if (history.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    async refresh() {
      await Promise.all([syncNow(), query.refetch()]);
    },
  };
}
