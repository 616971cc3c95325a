import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/RuntimeProvider';
import type { UserDataState } from '@/stores/userDataStore';

/** Selects from the synchronized data. Screens use the narrower hooks that are built on this one. */
export function useUserData<Value>(selector: (state: UserDataState) => Value): Value {
  return useStore(useRuntime().userData, selector);
}
