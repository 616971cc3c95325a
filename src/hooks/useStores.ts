import { useMemo } from 'react';

import { useRuntime } from '@/runtime/RuntimeProvider';
import type { StoreActions } from '@/stores/storeActions';
import type { Store } from '@/types/api';

import { useUserData } from './useUserData';

export function useStores(): Store[] {
  const stores = useUserData((state) => state.stores);
  return useMemo(
    () => Object.values(stores).sort((a, b) => a.name.localeCompare(b.name, 'pt-BR')),
    [stores],
  );
}

export function useStoreActions(): StoreActions {
  return useRuntime().stores;
}
