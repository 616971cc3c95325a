import type { QueryClient } from '@tanstack/react-query';

import { getCachedSuggestions } from '@/services/queries/suggestionQueries';
import { recordEdit } from '@/services/suggestions/recentItems';
import { findSameProducts } from '@/stores/findSameProducts';
import type { ProvisionalItems } from '@/stores/provisionalItems';
import type { RecentItemsStore } from '@/stores/recentItemsStore';
import { type ActionContext, SIGNED_OUT_DATA } from '@/stores/userDataStore';

import type { Session } from './session';
import type { DeviceServices } from './types';

/** Directs actions to whoever is signed in. An Undo that outlives its session does nothing. */
export function createActionContext(
  { generateId, getTimeMs }: DeviceServices,
  session: Session,
  recentItems: RecentItemsStore,
  provisionalItems: ProvisionalItems,
  queryClient: QueryClient,
): ActionContext {
  const getEngine = () => session.getScope()?.engine;

  return {
    generateId,
    getData: () => getEngine()?.getState() ?? SIGNED_OUT_DATA,
    guessCategory(product) {
      const boughtItems = getCachedSuggestions(queryClient);
      return findSameProducts(boughtItems, product)[0]?.category ?? 'other';
    },
    batchEdits(makeEdits) {
      const engine = getEngine();
      return engine === undefined ? makeEdits() : engine.batchEdits(makeEdits);
    },
    enqueueEdit(edit, details) {
      const engine = getEngine();
      if (engine === undefined) return;
      provisionalItems.recordEdit(edit);
      engine.enqueueEdit(edit, details);
      recentItems.setState((state) => {
        const items = recordEdit(state.items, edit, getTimeMs());
        return items === state.items ? state : { items };
      });
    },
  };
}
