import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that goes back, or to the List when a link opened the screen directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
