import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/feedback/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useProductLinkActions } from '@/hooks/useProductLinks';
import type { LinkedProduct } from '@/types/api';

/** Saves or removes one link. After a failure `error` says why, and `onSuccess` is not called. */
export function useLinkMutation(cnpj: string, storeCode: string, onSuccess: () => void) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const actions = useProductLinkActions();
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function trackRequest(request: ReturnType<typeof actions.saveLinks>, message: string) {
    setIsSaving(true);
    setError(null);
    const result = await request;
    setIsSaving(false);
    if (!result.ok) return setError(getErrorMessage(result.code));
    showToast({ message, tone: 'good' });
    onSuccess();
  }

  return {
    isSaving,
    error,
    saveLink: (link: LinkedProduct) =>
      trackRequest(
        actions.saveLinks({ cnpj, links: [{ ...link, storeCode }] }),
        t('productLink.saved', { count: 1 }),
      ),
    removeLink: () =>
      trackRequest(actions.removeLink({ cnpj, storeCode }), t('productLink.removed')),
  };
}
