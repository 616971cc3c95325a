import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useToast } from '@/components/ui/feedback/Toast';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsPro } from '@/hooks/useIsPro';

/** A link sets `next`, so it is followed only to a path inside the app. */
const APP_PATH = /^\/\w/;

/** Replaces the paywall with the screen that the shopper asked for, however Pro arrives. */
export function useLeaveWhenPro(): void {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const { next } = useLocalSearchParams();
  const isPro = useIsPro();

  useFocusEffect(
    useCallback(() => {
      if (!isPro) return;
      triggerHaptic('success');
      showToast({ message: t('paywall.activated') });
      if (typeof next === 'string' && APP_PATH.test(next)) router.replace(next);
      else goBack();
    }, [isPro, next, router, goBack, showToast, t]),
  );
}
