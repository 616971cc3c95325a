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
  renameStore(storeId: string, input: StoreInput): ActionResult;
  /** The target survives, with the source's purchases and CNPJ. */
  mergeStores(sourceStoreId: string, targetStoreId: string): ActionResult;
}

function cleanStoreInput({ name, city }: StoreInput): { name: string; city: string | null } {
  return { name: cleanName(name), city: cleanName(city ?? '') || null };
}

function isSameStore(first: StoreInput, second: StoreInput): boolean {
  return (
    normalizeName(first.name) === normalizeName(second.name) &&
    normalizeName(first.city ?? '') === normalizeName(second.city ?? '')
  );
}

export function createStoreActions({
  getData,
  enqueueEdit,
  generateId,
}: ActionContext): StoreActions {
  const getStores = () => Object.values(getData().stores);

  return {
    createStore(input) {
      const existingStore = getStores().find((store) => isSameStore(store, input));
      if (existingStore !== undefined) return { ok: true, storeId: existingStore.id };
      if (getStores().length >= MAX_STORES) return { ok: false, code: 'too_many_stores' };

      const store = { id: generateId(), ...cleanStoreInput(input) };
      enqueueEdit({ type: 'createStore', store });
      return { ok: true, storeId: store.id };
    },

    renameStore(storeId, input) {
      const store = getData().stores[storeId];
      if (store === undefined) return { ok: false, code: 'store_not_found' };
      // Branches of a chain can share a name and a city, because their CNPJs tell them apart.
      const isNameTaken = getStores().some(
        (other) => other !== store && other.cnpj === store.cnpj && isSameStore(other, input),
      );
      if (isNameTaken) return { ok: false, code: 'store_name_taken' };

      enqueueEdit({ type: 'renameStore', storeId, ...cleanStoreInput(input) });
      return { ok: true };
    },

    mergeStores(sourceStoreId, targetStoreId) {
      const { [sourceStoreId]: source, [targetStoreId]: target } = getData().stores;
      if (source === undefined || target === undefined)
        return { ok: false, code: 'store_not_found' };
      if (source.cnpj !== null && target.cnpj !== null && source.cnpj !== target.cnpj) {
        return { ok: false, code: 'store_cnpj_conflict' };
      }
      if (source !== target) enqueueEdit({ type: 'mergeStores', sourceStoreId, targetStoreId });
      return { ok: true };
    },
  };
}
