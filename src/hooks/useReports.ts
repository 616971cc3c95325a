import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/runtime/RuntimeProvider';
import { classifyError, type ErrorCode } from '@/services/errors';
import {
  getComparisonQuery,
  getPriceHistoryQuery,
  getReferencePricesQuery,
  getSummaryQuery,
} from '@/services/queries/reportQueries';
import type { Comparison, PriceHistory, ReferencePrices, Summary } from '@/types/api';

import { useIsPro } from './useIsPro';
import { useTimeZone } from './useTimeZone';

export type PublicReportState<Data> =
  | { status: 'loading' }
  | { status: 'error'; code: ErrorCode; retry(): void }
  | {
      status: 'ready';
      data: Data;
      /** Set when a refresh failed, which makes `data` the cached copy. */
      errorCode: ErrorCode | null;
      refresh(): Promise<void>;
    };

export type ReportState<Data> = PublicReportState<Data> | { status: 'locked' };

function getReportState<Data>(query: UseQueryResult<Data>): PublicReportState<Data> {
  const { data, isFetching } = query;
  const errorCode = query.error && classifyError(query.error);
  async function refresh(): Promise<void> {
    await query.refetch();
  }

  if (data !== undefined) return { status: 'ready', data, errorCode, refresh };
  if (errorCode === null || isFetching) return { status: 'loading' };
  return { status: 'error', code: errorCode, retry: () => void refresh() };
}

/** Locks at the cached expiry, even over a cached result, and whenever the server refuses. */
function useProReport<Data>(
  options: UseQueryOptions<Data, Error, Data, string[]>,
): ReportState<Data> {
  const isPro = useIsPro();
  const query = useQuery({ ...options, enabled: isPro });
  const isRefused = classifyError(query.error) === 'pro_required' && !query.isFetching;
  return isPro && !isRefused ? getReportState(query) : { status: 'locked' };
}

export function useComparison(): ReportState<Comparison> {
  return useProReport(getComparisonQuery(useRuntime().connectToApi));
}

export function useSummary(): ReportState<Summary> {
  return useProReport(getSummaryQuery(useRuntime().connectToApi, useTimeZone()));
}

export function usePriceHistory(barcode: string): ReportState<PriceHistory> {
  return useProReport(getPriceHistoryQuery(useRuntime().connectToApi, barcode, useTimeZone()));
}

export function useReferencePrices(barcode: string): PublicReportState<ReferencePrices> {
  return getReportState(useQuery(getReferencePricesQuery(useRuntime().publicApi, barcode)));
}
