import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/runtime/RuntimeProvider';

/** Calls `onLeave` when the app leaves the foreground, and when the calling screen closes. */
export function useOnLeave(onLeave: () => void): void {
  const { deviceState } = useRuntime();
  const handleLeave = useEffectEvent(onLeave);

  useEffect(() => {
    const unsubscribe = deviceState.subscribe(({ isActive }) => {
      if (!isActive) handleLeave();
    });
    return () => {
      unsubscribe();
      handleLeave();
    };
  }, [deviceState]);
}
