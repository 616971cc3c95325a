import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { HistoryState } from '@/hooks/useHistory';

import { useHistoryFilters } from './useHistoryFilters';

/** What History shows while it has no purchase to list. */
export function HistoryPlaceholder({ history }: { history: HistoryState }) {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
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
      <ErrorState
        icon={errorCode === 'offline' ? CloudOff : undefined}
        title={t('history.errorTitle')}
        message={getErrorMessage(errorCode ?? 'unknown')}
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
      <Button
        icon={QrCode}
        label={t('history.importReceipt')}
        onPress={() => router.navigate('/receipt/scan')}
      />
      <Button
        variant="text"
        label={t('navigation.openList')}
        onPress={() => router.navigate('/')}
      />
    </EmptyState>
  );
}
