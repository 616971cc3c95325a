import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSessionActions } from '@/hooks/useSession';
import { classifyError } from '@/services/errors';

import { CODE_LENGTH } from './signInCode';

/** Holds the code being typed, and verifies it as soon as its last digit arrives. */
export function useCodeForm(email: string) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { verifyCode } = useSessionActions();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);

  async function sendCode(completeCode: string) {
    setError(undefined);
    setIsVerifying(true);
    try {
      await verifyCode(email, completeCode);
    } catch (failure) {
      const errorCode = classifyError(failure);
      triggerHaptic('error');
      setError(getErrorMessage(errorCode));
      setIsVerifying(false);
      // After a network failure the digits may be right, so they stay for another attempt.
      if (errorCode === 'invalid_code') setCode('');
    }
  }

  function changeCode(nextCode: string) {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH) void sendCode(nextCode);
  }

  function submitCode() {
    if (code.length === CODE_LENGTH) void sendCode(code);
    else setError(t('signIn.codeIncomplete'));
  }

  return { code, error, isVerifying, changeCode, submitCode };
}
