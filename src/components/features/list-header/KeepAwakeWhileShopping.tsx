import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';

import { useUserData } from '@/hooks/useUserData';
import { selectListSummary } from '@/stores/listSelectors';

/** Keeps the screen on while the List is showing and the cart has items. */
export function KeepAwakeWhileShopping() {
  const isFocused = useIsFocused();
  const hasCartItems = useUserData((state) => selectListSummary(state).cartCount > 0);
  return isFocused && hasCartItems ? <KeepAwake /> : null;
}

function KeepAwake() {
  // Android rejects the release of the lock when the activity has already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
