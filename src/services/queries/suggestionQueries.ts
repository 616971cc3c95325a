import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/apiClient';

import { PURCHASES_QUERY_KEY } from './purchaseQueries';

export function getSuggestionsQuery(getApi: () => ApiClient) {
  return queryOptions({
    queryKey: [...PURCHASES_QUERY_KEY, 'suggestions'],
    queryFn: () => getApi().get('/api/v1/suggestions', {}),
  });
}
