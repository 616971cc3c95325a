import { useTranslation } from 'react-i18next';

import { ProGate } from '@/components/features/paywall/ProGate';
import { ProPill } from '@/components/features/paywall/ProPill';
import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useComparison } from '@/hooks/useReports';

import { ComparisonList } from './ComparisonList';
import { ComparisonSkeleton } from './ComparisonSkeleton';
import { EmptyComparison } from './EmptyComparison';

function ComparisonReport() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const report = useComparison();
  const header = <BackHeader title={t('comparison.title')} trailing={<ProPill />} />;

  if (report.status !== 'ready') {
    return (
      <Screen header={header}>
        {report.status === 'error' ? (
          <ErrorState
            title={t('comparison.errorTitle')}
            message={getErrorMessage(report.code)}
            onRetry={report.retry}
          />
        ) : (
          <ComparisonSkeleton />
        )}
      </Screen>
    );
  }

  const { data: comparison, errorCode, refresh } = report;
  if (!comparison.hasPurchases || comparison.items.length === 0) {
    return (
      <Screen header={header}>
        <EmptyComparison reason={comparison.hasPurchases ? 'emptyList' : 'noPurchases'} />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false}>
      <ComparisonList comparison={comparison} isOutdated={errorCode !== null} onRefresh={refresh} />
    </Screen>
  );
}

export function ComparisonScreen() {
  const { t } = useTranslation();
  return (
    <ProGate title={t('comparison.title')}>
      <ComparisonReport />
    </ProGate>
  );
}
