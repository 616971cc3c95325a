import { useEffect } from 'react';

import { useToast } from '@/components/ui/feedback/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useHasAvoidanceLoadFailed } from '@/hooks/usePreferences';

/** Warnings are off while the avoidances cannot be read, so the shopper must know. */
export function useAvoidanceLoadToast(): void {
  const showToast = useToast();
  const message = useErrorMessage()('unreadable_avoidances');
  const hasLoadFailed = useHasAvoidanceLoadFailed();

  useEffect(() => {
    if (hasLoadFailed) showToast({ message, tone: 'error' });
  }, [hasLoadFailed, message, showToast]);
}
