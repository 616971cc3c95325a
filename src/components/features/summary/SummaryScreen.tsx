import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { ImportReceiptButton } from '@/components/features/checkout/ImportReceiptButton';
import { LoadErrorState } from '@/components/features/history/LoadErrorState';
import { RefreshErrorBanner } from '@/components/features/history/RefreshErrorBanner';
import { ProLockedScreen } from '@/components/features/paywall/ProLockedScreen';
import { ProPill } from '@/components/features/paywall/ProPill';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useRefreshControl } from '@/components/ui/layout/useRefreshControl';
import { useSummary } from '@/hooks/useReports';

import { SummaryContent } from './SummaryContent';
import { SummarySkeleton } from './SummarySkeleton';

function EmptySummary() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ChartColumn}
      title={t('summary.emptyTitle')}
      message={t('summary.emptyMessage')}
    >
      <ImportReceiptButton />
    </EmptyState>
  );
}

export function SummaryScreen() {
  const { t } = useTranslation();
  const report = useSummary();
  const refreshControl = useRefreshControl(
    async () => report.status === 'ready' && report.refresh(),
  );

  if (report.status === 'locked') return <ProLockedScreen title={t('summary.title')} />;
  return (
    <Screen
      header={<BackHeader title={t('summary.title')} trailing={<ProPill />} />}
      refreshControl={refreshControl}
    >
      {report.status === 'loading' && <SummarySkeleton />}
      {report.status === 'error' && (
        <LoadErrorState
          title={t('summary.errorTitle')}
          errorCode={report.code}
          onRetry={report.retry}
        />
      )}
      {report.status === 'ready' && (
        <RefreshErrorBanner
          title={t('summary.staleTitle')}
          errorCode={report.errorCode}
          onRetry={report.refresh}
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
