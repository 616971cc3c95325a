import { useTranslation } from 'react-i18next';

import { LoadErrorState } from '@/components/features/history/LoadErrorState';
import { ProLockedScreen } from '@/components/features/paywall/ProLockedScreen';
import { ProPill } from '@/components/features/paywall/ProPill';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useComparison } from '@/hooks/useReports';

import { ComparisonList } from './ComparisonList';
import { ComparisonSkeleton } from './ComparisonSkeleton';
import { EmptyComparison } from './EmptyComparison';

export function ComparisonScreen() {
  const { t } = useTranslation();
  const report = useComparison();
  const header = <BackHeader title={t('comparison.title')} trailing={<ProPill />} />;

  if (report.status === 'locked') return <ProLockedScreen title={t('comparison.title')} />;
  if (report.status !== 'ready') {
    return (
      <Screen header={header}>
        {report.status === 'error' ? (
          <LoadErrorState
            title={t('comparison.errorTitle')}
            errorCode={report.code}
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
      <ComparisonList comparison={comparison} errorCode={errorCode} onRefresh={refresh} />
    </Screen>
  );
}
