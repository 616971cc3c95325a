import { useMemo } from 'react';

import { createSuggestionIndex, type SuggestionIndex } from '@/domain/suggestions';

import { useSuggestionSources } from './useSuggestionSources';

export function useSuggestionIndex(): SuggestionIndex {
  const pastItems = useSuggestionSources();
  return useMemo(() => createSuggestionIndex(pastItems), [pastItems]);
}
