import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/feedback/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useRejections } from '@/hooks/useSyncStatus';

const DISPLAY_DURATION_MS = 6_000;

/** Reports the edits that the server refused, one after another, on whichever screen is open. */
export function useRejectionToasts(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { rejections, dismissRejection } = useRejections();
  const { sequence, code, type, name } = rejections.at(0) ?? {};

  useEffect(() => {
    if (sequence === undefined || code === undefined) return;
    const reason = getErrorMessage(code);
    const editMessage = name
      ? t('navigation.rejectedNamedEdit', { name, reason })
      : t('navigation.rejectedEdit', { reason });
    const message =
      type === 'checkout' ? t('navigation.rejectedCheckout', { reason }) : editMessage;
    showToast({ message: type === null ? reason : message, tone: 'error' });

    const timer = setTimeout(() => dismissRejection(sequence), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [sequence, code, type, name, dismissRejection, getErrorMessage, showToast, t]);
}
