import { cleanName, normalizeName } from '@/domain/names';
import type { ActionResult } from '@/services/errors';

import type { ActionContext } from './userDataStore';

export const MAX_STORES = 200;

export interface StoreInput {
  name: string;
  city?: string | null;
}

export interface StoreActions {
  /** Returns the existing store when one has the same name and city. */
  createStore(input: StoreInput): ActionResult<{ storeId: string }>;
}

function isSameStore(first: StoreInput, second: StoreInput): boolean {
  return (
    normalizeName(first.name) === normalizeName(second.name) &&
    normalizeName(first.city ?? '') === normalizeName(second.city ?? '')
  );
}

export function createStoreActions(context: ActionContext): StoreActions {
  return {
    createStore(input) {
      const { stores } = context.getData();
      const existingStore = stores.find((store) => isSameStore(store, input));
      if (existingStore !== undefined) return { ok: true, storeId: existingStore.id };
      if (stores.length >= MAX_STORES) return { ok: false, code: 'too_many_stores' };

      const store = {
        id: context.generateId(),
        name: cleanName(input.name),
        city: cleanName(input.city ?? '') || null,
      };
      context.enqueueEdit({ type: 'createStore', store });
      return { ok: true, storeId: store.id };
    },
  };
}
