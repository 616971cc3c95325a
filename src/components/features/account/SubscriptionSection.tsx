import { useRouter } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { ProPill } from '@/components/features/paywall/ProPill';
import { Button } from '@/components/ui/controls/Button';
import { useToast } from '@/components/ui/feedback/Toast';
import { Section } from '@/components/ui/layout/Section';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { useIsPro, useProExpiresAt } from '@/hooks/useIsPro';
import { useSubscriptionFlow } from '@/hooks/useSubscription';
import { useDateFormat } from '@/i18n/useDateFormat';

import { TaskRow } from './TaskRow';

export function SubscriptionSection() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { activity, restore } = useSubscriptionFlow();

  async function restoreSubscription() {
    const outcome = await restore();
    if (outcome === 'subscribed') return showToast({ message: t('paywall.activated') });
    const message = `${t(`paywall.outcomes.${outcome}.title`)}. ${t(`paywall.outcomes.${outcome}.message`)}`;
    showToast({ message, tone: 'error' });
  }

  return (
    <Section title={t('paywall.status.section')}>
      <RowGroup>
        <PlanRow />
        <TaskRow
          icon={RefreshCw}
          iconTone="accent"
          title={t('paywall.restore')}
          isBusy={activity === 'restoring'}
          onPress={restoreSubscription}
        />
      </RowGroup>
    </Section>
  );
}

function PlanRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const formatDate = useDateFormat();
  const isPro = useIsPro();
  const expiresAt = useProExpiresAt();
  const date = expiresAt === null ? '' : formatDate(expiresAt, 'dayWithYear');

  if (isPro) {
    return (
      <Row
        accessible
        icon={Sparkles}
        title={t('paywall.title')}
        subtitle={t('paywall.status.activeUntil', { date })}
        trailing={<ProPill />}
      />
    );
  }
  return (
    <Row
      icon={Sparkles}
      title={t('paywall.status.free')}
      subtitle={
        expiresAt === null
          ? t('paywall.status.freeMessage')
          : t('paywall.status.expiredOn', { date })
      }
      trailing={
        <Button
          variant="tonal"
          size="small"
          label={t('paywall.status.subscribe')}
          onPress={() => router.navigate('/paywall')}
        />
      }
    />
  );
}
