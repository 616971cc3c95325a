import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Returns to the screen that opened it, which can then finish the action that needed an account. */
export function SignInScreen() {
  const { status } = useSession();
  const { from } = useLocalSearchParams<{ from?: 'welcome' }>();
  const router = useRouter();
  const goBack = useGoBack();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');
  const showEmailStep = useCallback(() => setStep('email'), []);

  useFocusEffect(
    useCallback(() => {
      if (status !== 'signedIn') return;
      // Signing in removes Welcome from the stack, which leaves nothing to go back to.
      if (from === 'welcome') router.replace('/');
      else goBack();
    }, [status, from, router, goBack]),
  );

  function showCodeStep(address: string) {
    setEmail(address);
    setStep('code');
  }

  if (step === 'code') return <CodeStep email={email} onBack={showEmailStep} />;
  return <EmailStep initialEmail={email} onCodeSent={showCodeStep} />;
}
