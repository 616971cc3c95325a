import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { SignedOutState } from '@/components/ui/feedback/SignedOutState';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useProExpiresAt } from '@/hooks/useIsPro';
import { useSession } from '@/hooks/useSession';

import { ProPill } from './ProPill';

/** Replaces a Pro screen that a link opened, or that was open when the subscription expired. */
export function ProLockedScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { status } = useSession();
  const hasExpired = useProExpiresAt() !== null;

  return (
    <Screen header={<BackHeader title={title} trailing={<ProPill />} />}>
      {status === 'signedIn' ? (
        <EmptyState
          icon={Sparkles}
          title={t(hasExpired ? 'paywall.gate.expiredTitle' : 'paywall.gate.title')}
          message={t('paywall.gate.message')}
        >
          <Button label={t('paywall.gate.action')} onPress={() => router.navigate('/paywall')} />
        </EmptyState>
      ) : (
        <SignedOutState
          icon={Sparkles}
          title={t('paywall.gate.title')}
          message={t('paywall.gate.signedOutMessage')}
        />
      )}
    </Screen>
  );
}
