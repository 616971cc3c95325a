import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { Footnote } from '@/components/ui/Footnote';
import { Section } from '@/components/ui/layout/Section';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { useListStatus } from '@/hooks/useList';
import { useStores } from '@/hooks/useStores';
import { useSyncNow } from '@/hooks/useSyncStatus';
import type { Store } from '@/types/api';

import { describeStore } from './describeStore';
import { StoreEditorSheet } from './StoreEditorSheet';

export function StoreList() {
  const { t } = useTranslation();
  const router = useRouter();
  const stores = useStores();
  // Stores arrive in the same snapshot as the list.
  const status = useListStatus();
  const syncNow = useSyncNow();
  const [editedStore, setEditedStore] = useState<Store | null>(null);

  if (status === 'loading') return <SkeletonRows count={3} />;
  if (status === 'error') return <ErrorState title={t('stores.errorTitle')} onRetry={syncNow} />;
  if (stores.length === 0) {
    return (
      <EmptyState
        icon={StoreIcon}
        title={t('stores.emptyTitle')}
        message={t('stores.emptyMessage')}
      >
        <Button
          variant="secondary"
          label={t('purchase.viewList')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    );
  }
  return (
    <Section title={t('stores.count', { count: stores.length })}>
      <RowGroup>
        {stores.map((store) => (
          <Row
            key={store.id}
            chevron
            icon={StoreIcon}
            iconTone={store.cnpj === null ? 'brand' : 'accent'}
            title={store.name}
            subtitle={describeStore(store)}
            onPress={() => setEditedStore(store)}
          />
        ))}
      </RowGroup>
      {stores.length > 1 && <Footnote icon={Info} text={t('stores.hint')} />}
      {editedStore && <StoreEditorSheet store={editedStore} onClose={() => setEditedStore(null)} />}
    </Section>
  );
}
