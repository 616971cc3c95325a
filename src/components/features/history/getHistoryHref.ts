import type { HistoryFilters } from '@/hooks/useHistory';

/** Names every filter, because a parameter that a link omits would keep its previous value. */
export function getHistoryHref({ storeIds = [], ...filters }: HistoryFilters) {
  const params = {
    from: '',
    to: '',
    minTotal: '',
    maxTotal: '',
    category: '',
    ...filters,
    storeIds: storeIds.join(','),
  };
  return { pathname: '/history', params } as const;
}
