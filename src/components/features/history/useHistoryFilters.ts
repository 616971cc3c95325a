import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';
import { z } from 'zod';

import { CATEGORIES } from '@/domain/categories';
import type { HistoryFilters } from '@/hooks/useHistory';

/** A link can carry anything, so a malformed parameter counts as absent. */
function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

const totalSchema = z.string().regex(/^\d{1,5}(\.\d{1,2})?$/);

const filtersSchema = z.object({
  storeIds: makeOptional(
    z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(z.guid())),
  ),
  category: makeOptional(z.enum(CATEGORIES)),
  from: makeOptional(z.iso.date()),
  to: makeOptional(z.iso.date()),
  minTotal: makeOptional(totalSchema),
  maxTotal: makeOptional(totalSchema),
});

export type FilterSheetProps = {
  filters: HistoryFilters;
  /** Changes the given filters and closes the sheet. `undefined` turns a filter off. */
  onApply: (changes: HistoryFilters) => void;
  onClose: () => void;
};

const NO_FILTERS = Object.fromEntries(
  Object.keys(filtersSchema.shape).map((name) => [name, undefined]),
);

/** The filters live in the route's parameters, so that other screens can link to a filtered History. */
export function useHistoryFilters() {
  const router = useRouter();
  const { storeIds, category, from, to, minTotal, maxTotal } = useLocalSearchParams();
  const filters: HistoryFilters = useMemo(
    () => filtersSchema.parse({ storeIds, category, from, to, minTotal, maxTotal }),
    [storeIds, category, from, to, minTotal, maxTotal],
  );

  function changeFilters(changes: HistoryFilters) {
    const nextFilters = { ...filters, ...changes };
    router.setParams({ ...nextFilters, storeIds: nextFilters.storeIds?.join(',') || undefined });
  }

  return {
    filters,
    hasFilters: Object.values(filters).some((value) => value !== undefined),
    changeFilters,
    clearFilters: () => changeFilters(NO_FILTERS),
  };
}
