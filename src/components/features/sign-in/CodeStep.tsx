import { useEffect, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/Text';

import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';
import { StepLayout } from './StepLayout';
import { useCodeForm } from './useCodeForm';

type CodeStepProps = { email: string; onBack: () => void };

export function CodeStep({ email, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const { code, error, isVerifying, changeCode, submitCode } = useCodeForm(email);
  const [resendCount, setResendCount] = useState(0);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  function restartStep() {
    changeCode('');
    setResendCount(resendCount + 1);
  }

  const message = (
    <Trans i18nKey="signIn.codeMessage" components={{ email: <Address email={email} /> }} />
  );
  return (
    <StepLayout title={t('signIn.codeTitle')} message={message} onBack={onBack}>
      <CodeField value={code} onChange={changeCode} error={error} />
      <Button label={t('signIn.submit')} loading={isVerifying} onPress={submitCode} />
      <ResendCode key={resendCount} email={email} onResent={restartStep} />
    </StepLayout>
  );
}

function Address({ email }: { email: string }) {
  return <Text variant="rowTitle">{email}</Text>;
}
