import { useRouter } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { ImportReceiptButton } from '@/components/features/checkout/ImportReceiptButton';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import type { HistoryState } from '@/hooks/useHistory';

import { LoadErrorState } from './LoadErrorState';
import { useHistoryFilters } from './useHistoryFilters';

/** What History shows while it has no purchase to list. */
export function HistoryPlaceholder({ history }: { history: HistoryState }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasFilters, clearFilters } = useHistoryFilters();
  const { status, errorCode, hiddenCount, refresh } = history;

  if (status === 'loading') {
    return (
      <>
        <Skeleton width={150} height={12} />
        <SkeletonRows count={5} />
      </>
    );
  }
  if (status === 'error') {
    return (
      <LoadErrorState
        title={t('history.errorTitle')}
        errorCode={errorCode ?? 'unknown'}
        onRetry={refresh}
      />
    );
  }
  if (hasFilters) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage')}
      >
        <Button variant="secondary" label={t('history.filters.clearAll')} onPress={clearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={ReceiptText}
      title={t(hiddenCount > 0 ? 'history.emptyWindowTitle' : 'history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <ImportReceiptButton />
      <Button
        variant="text"
        label={t('navigation.openList')}
        onPress={() => router.navigate('/')}
      />
    </EmptyState>
  );
}
