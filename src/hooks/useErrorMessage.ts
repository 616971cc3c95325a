import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@/services/errors';

/** Returns a function that words an error code in the shopper's language. */
export function useErrorMessage(): (code: ErrorCode) => string {
  const { t } = useTranslation();
  // A newer server can send a code that this version of the app has no text for.
  return useCallback((code) => t(`errors.${code}`, { defaultValue: t('errors.unknown') }), [t]);
}
