import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';

import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Tells a visitor what an account adds to this screen, and opens sign-in. */
export function SignedOutState({ children, ...props }: EmptyStateProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState {...props}>
      <Button label={t('common.signIn')} icon={Mail} onPress={() => router.push('/sign-in')} />
      {children}
    </EmptyState>
  );
}
