import { useRouter } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { ProGate } from '@/components/features/paywall/ProGate';
import { ProPill } from '@/components/features/paywall/ProPill';
import { Button } from '@/components/ui/controls/Button';
import { Banner } from '@/components/ui/feedback/Banner';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useRefreshControl } from '@/components/ui/layout/useRefreshControl';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSummary } from '@/hooks/useReports';

import { SummaryContent } from './SummaryContent';
import { SummarySkeleton } from './SummarySkeleton';

function EmptySummary() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon={ChartColumn}
      title={t('summary.emptyTitle')}
      message={t('summary.emptyMessage')}
    >
      <Button
        icon={QrCode}
        label={t('summary.importReceipt')}
        onPress={() => router.push('/receipt/scan')}
      />
    </EmptyState>
  );
}

function SummaryReport() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const report = useSummary();
  const refreshControl = useRefreshControl(
    async () => report.status === 'ready' && report.refresh(),
  );

  return (
    <Screen
      header={<BackHeader title={t('summary.title')} trailing={<ProPill />} />}
      refreshControl={refreshControl}
    >
      {report.status === 'loading' && <SummarySkeleton />}
      {report.status === 'error' && (
        <ErrorState
          title={t('summary.errorTitle')}
          message={getErrorMessage(report.code)}
          onRetry={report.retry}
        />
      )}
      {report.status === 'ready' && report.errorCode !== null && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('summary.staleTitle')}
          message={getErrorMessage(report.errorCode)}
          action={{ label: t('common.retry'), onPress: report.refresh }}
        />
      )}
      {report.status === 'ready' &&
        (report.data.purchaseCount === 0 ? (
          <EmptySummary />
        ) : (
          <SummaryContent summary={report.data} />
        ))}
    </Screen>
  );
}

export function SummaryScreen() {
  const { t } = useTranslation();
  return (
    <ProGate title={t('summary.title')}>
      <SummaryReport />
    </ProGate>
  );
}
