import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useRuntime } from '@/runtime/RuntimeProvider';

/**
 * Returns a function that runs an action at once for a signed-in shopper. For a visitor it opens
 * sign-in, and runs the action when the calling screen regains focus, unless sign-in was cancelled.
 */
export function useRequireSignIn(): (action: () => void) => void {
  const { store } = useRuntime().session;
  const router = useRouter();
  const deferredAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = deferredAction.current;
      deferredAction.current = null;
      if (store.getState().status === 'signedIn') action?.();
    }, [store]),
  );

  return useCallback(
    (action) => {
      if (store.getState().status === 'signedIn') {
        action();
        return;
      }
      deferredAction.current = action;
      router.navigate('/sign-in');
    },
    [router, store],
  );
}
