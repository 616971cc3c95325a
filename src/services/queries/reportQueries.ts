import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/apiClient';

import { PURCHASES_QUERY_KEY } from './purchaseQueries';

/** Sends the outbox first, so that a report includes the edits made on this phone. */
type ConnectToApi = () => Promise<ApiClient>;

export function getComparisonQuery(connectToApi: ConnectToApi) {
  return queryOptions({
    queryKey: [...PURCHASES_QUERY_KEY, 'comparison'],
    queryFn: async () => (await connectToApi()).get('/api/v1/comparison', {}),
    // It depends on the list, which changes far more often than the purchases.
    staleTime: 0,
  });
}

export function getSummaryQuery(connectToApi: ConnectToApi, timeZone: string) {
  return queryOptions({
    queryKey: [...PURCHASES_QUERY_KEY, 'summary', timeZone],
    queryFn: async () => (await connectToApi()).get('/api/v1/summary', { query: { timeZone } }),
  });
}

export function getPriceHistoryQuery(
  connectToApi: ConnectToApi,
  barcode: string,
  timeZone: string,
) {
  return queryOptions({
    queryKey: [...PURCHASES_QUERY_KEY, 'priceHistory', barcode, timeZone],
    queryFn: async () =>
      (await connectToApi()).get('/api/v1/price-history', { query: { barcode, timeZone } }),
  });
}

/** Takes the client without a session, so that the server cannot tell who looked at a product. */
export function getReferencePricesQuery(publicApi: ApiClient, barcode: string) {
  return queryOptions({
    queryKey: ['referencePrices', barcode],
    queryFn: () => publicApi.get('/api/v1/reference-prices', { query: { barcode } }),
  });
}
