import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { useToast } from '@/components/ui/feedback/Toast';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSessionActions } from '@/hooks/useSession';
import { useLanguage } from '@/i18n/useLanguage';
import { classifyError } from '@/services/errors';

const RESEND_DELAY_MS = 45_000;

type ResendCodeProps = { email: string; onResent: () => void };

/** Counts down from the moment it mounts, then offers to send another code. */
export function ResendCode({ email, onResent }: ResendCodeProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { requestCode } = useSessionActions();
  const [isSending, setIsSending] = useState(false);
  const secondsLeft = useCountdown(RESEND_DELAY_MS);

  async function resendCode() {
    setIsSending(true);
    try {
      await requestCode(email, language);
      showToast({ message: t('signIn.resent') });
      onResent();
    } catch (error) {
      showToast({ message: getErrorMessage(classifyError(error)), tone: 'error' });
    }
    setIsSending(false);
  }

  if (secondsLeft > 0) {
    return (
      <Text variant="caption" tone="muted" align="center" tabular>
        {t('signIn.resendIn', { time: `0:${String(secondsLeft).padStart(2, '0')}` })}
      </Text>
    );
  }
  return (
    <View>
      <Text variant="caption" tone="muted" align="center">
        {t('signIn.spamHint')}
      </Text>
      <Button variant="text" label={t('signIn.resend')} loading={isSending} onPress={resendCode} />
    </View>
  );
}
