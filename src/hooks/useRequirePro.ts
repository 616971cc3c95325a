import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useRuntime } from '@/runtime/RuntimeProvider';

import { useRequireSignIn } from './useRequireSignIn';

/** Returns a function that opens a Pro screen, by way of sign-in and the paywall where needed. */
export function useRequirePro(): (href: string) => void {
  const { isPro } = useRuntime();
  const router = useRouter();
  const requireSignIn = useRequireSignIn();

  return useCallback(
    (href) =>
      requireSignIn(() =>
        router.navigate(isPro() ? href : { pathname: '/paywall', params: { next: href } }),
      ),
    [isPro, requireSignIn, router],
  );
}
