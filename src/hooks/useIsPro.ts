import { useCallback, useSyncExternalStore } from 'react';

import { isProAt, isWithinFreeHistory } from '@/domain/pro';
import { useRuntime } from '@/runtime/RuntimeProvider';

import { useUserData } from './useUserData';

/** Timers stop while the phone sleeps, so one long timer would fire late. */
const MAX_CHECK_INTERVAL_MS = 60_000;

export function useProExpiresAt(): string | null {
  return useUserData((state) => state.proExpiresAt);
}

/** Reads the cached expiry, so Pro lasts offline until that instant and not after. */
export function useIsPro(): boolean {
  const { getTimeMs } = useRuntime();
  const proExpiresAt = useProExpiresAt();

  const subscribeToExpiry = useCallback(
    (onExpiry: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function checkExpiry(): void {
        const remainingMs = proExpiresAt === null ? 0 : Date.parse(proExpiresAt) - getTimeMs();
        if (remainingMs <= 0) onExpiry();
        else timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_CHECK_INTERVAL_MS));
      }
      checkExpiry();
      return () => clearTimeout(timer);
    },
    [getTimeMs, proExpiresAt],
  );

  return useSyncExternalStore(subscribeToExpiry, () => isProAt(proExpiresAt, getTimeMs()));
}

/** Returns a test for cached purchases, which may have been read before Pro expired. */
export function useIsPurchaseLocked(): (purchase: { purchasedAt: string }) => boolean {
  const { getTimeMs } = useRuntime();
  const isPro = useIsPro();
  return useCallback(
    ({ purchasedAt }) => !isPro && !isWithinFreeHistory(purchasedAt, getTimeMs()),
    [getTimeMs, isPro],
  );
}
