import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/apiClient';
import type { Suggestions } from '@/types/api';

import { PURCHASES_QUERY_KEY } from './purchaseQueries';

const SUGGESTIONS_QUERY_KEY = [...PURCHASES_QUERY_KEY, 'suggestions'];

export function getSuggestionsQuery(getApi: () => ApiClient) {
  return queryOptions({
    queryKey: SUGGESTIONS_QUERY_KEY,
    queryFn: () => getApi().get('/api/v1/suggestions', {}),
  });
}

export function getCachedSuggestions(queryClient: QueryClient): Suggestions['items'] {
  return queryClient.getQueryData<Suggestions>(SUGGESTIONS_QUERY_KEY)?.items ?? [];
}
