import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { SignedOutState } from '@/components/ui/feedback/SignedOutState';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useIsPro, useProExpiresAt } from '@/hooks/useIsPro';
import { useSession } from '@/hooks/useSession';

import { ProPill } from './ProPill';

type ProGateProps = { title: string; children: ReactNode };

/** Locks a Pro screen that a link opened, or that was open when the subscription expired. */
export function ProGate({ title, children }: ProGateProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { status } = useSession();
  const isPro = useIsPro();
  const hasExpired = useProExpiresAt() !== null;
  if (isPro) return children;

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
