import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/controls/Button';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Footnote } from '@/components/ui/Footnote';
import { Icon } from '@/components/ui/Icon';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSessionActions } from '@/hooks/useSession';
import { useLanguage } from '@/i18n/useLanguage';
import { classifyError } from '@/services/errors';

import { StepLayout } from './StepLayout';

const MAX_EMAIL_LENGTH = 254;

function createEmailSchema(message: string) {
  const address = z.email(message).max(MAX_EMAIL_LENGTH, message);
  return z.object({ email: z.string().trim().toLowerCase().pipe(address) });
}

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const { requestCode } = useSessionActions();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createEmailSchema(t('signIn.emailInvalid'))),
    defaultValues: { email: initialEmail },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    try {
      await requestCode(email, language);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: getErrorMessage(classifyError(error)) });
    }
  });

  return (
    <StepLayout title={t('signIn.emailTitle')} message={t('signIn.emailMessage')}>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        leading={<Icon icon={Mail} tone="muted" />}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={formState.isSubmitting ? undefined : () => sendCode()}
      />
      <Button label={t('signIn.sendCode')} loading={formState.isSubmitting} onPress={sendCode} />
      <Footnote icon={ShieldCheck} text={t('signIn.privacy')} />
    </StepLayout>
  );
}
