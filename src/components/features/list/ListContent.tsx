import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useListStatus } from '@/hooks/useList';
import { useSyncNow } from '@/hooks/useSyncStatus';
import type { ListItem } from '@/types/api';

import { ItemEditorSheet } from './ItemEditorSheet';
import { ListSections } from './ListSections';

export function ListContent() {
  const { t } = useTranslation();
  const status = useListStatus();
  const syncNow = useSyncNow();
  const [editedItem, setEditedItem] = useState<ListItem | null>(null);

  if (status === 'loading') return <SkeletonRows count={4} />;
  if (status === 'error') {
    return (
      <ErrorState title={t('list.errorTitle')} message={t('list.errorMessage')} onRetry={syncNow} />
    );
  }
  return (
    <>
      <ListSections onEditItem={setEditedItem} />
      {editedItem && <ItemEditorSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}
