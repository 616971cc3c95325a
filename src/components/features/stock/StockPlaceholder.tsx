import { useRouter } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import type { ListEntry } from '@/domain/listEntry';
import { formatMeasure } from '@/domain/quantity';
import { useStockStatus } from '@/hooks/useStock';
import { useSyncNow } from '@/hooks/useSyncStatus';

/** What the tab shows when it has no rows: loading, failed, no match or empty. */
export function StockPlaceholder({ entry, onAdd }: { entry: ListEntry; onAdd: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const status = useStockStatus();
  const syncNow = useSyncNow();

  if (status === 'loading') return <SkeletonRows count={5} />;
  if (status === 'error') {
    return (
      <ErrorState
        title={t('stock.errorTitle')}
        message={t('stock.errorMessage')}
        onRetry={syncNow}
      />
    );
  }
  if (entry.name !== '') {
    // At the top rather than centred, where the keyboard would cover it.
    return (
      <RowGroup>
        <Row
          icon={PackageSearch}
          iconTone="accent"
          title={t('stock.noMatchTitle', { name: entry.name })}
          subtitle={t('stock.addNamed', { measure: formatMeasure(entry) })}
          trailing={<Icon icon={Plus} tone="brand" />}
          onPress={onAdd}
        />
      </RowGroup>
    );
  }
  return (
    <EmptyState icon={Package} title={t('stock.emptyTitle')} message={t('stock.emptyMessage')}>
      <Button
        variant="tonal"
        icon={ScanBarcode}
        label={t('stock.scanPantry')}
        onPress={() => router.navigate('/scanner?mode=stock')}
      />
    </EmptyState>
  );
}
