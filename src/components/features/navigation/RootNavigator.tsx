import { router, Stack } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/hooks/useSession';

import { useAvoidanceLoadToast } from './useAvoidanceLoadToast';
import { useRejectionToasts } from './useRejectionToasts';

export function RootNavigator() {
  const { status, endReason } = useSession();
  useRejectionToasts();
  useAvoidanceLoadToast();

  useEffect(() => {
    // Screens above the tabs may show data of the session that the server just ended.
    if (endReason !== null && router.canDismiss()) router.dismissAll();
  }, [endReason]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status !== 'signedOut'} redirectTo="welcome">
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'} redirectTo="(tabs)">
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Screen name="scanner" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="receipt/scan" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}
