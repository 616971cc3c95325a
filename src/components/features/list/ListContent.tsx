import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { ScreenScrollView } from '@/components/ui/layout/ScreenScrollView';
import { useIsListEmpty, useListStatus } from '@/hooks/useList';
import { useSyncNow } from '@/hooks/useSyncStatus';
import type { ListItem } from '@/types/api';

import { EmptyList } from './EmptyList';
import { ItemEditorSheet } from './ItemEditorSheet';
import { ListSections } from './ListSections';

export function ListContent() {
  const { t } = useTranslation();
  const status = useListStatus();
  const isEmpty = useIsListEmpty();
  const syncNow = useSyncNow();
  const [editedItem, setEditedItem] = useState<ListItem | null>(null);

  return (
    <>
      {status === 'ready' && !isEmpty ? (
        <ListSections onEditItem={setEditedItem} />
      ) : (
        <ScreenScrollView>
          {status === 'ready' && <EmptyList />}
          {status === 'loading' && <SkeletonRows count={4} />}
          {status === 'error' && (
            <ErrorState
              title={t('list.errorTitle')}
              message={t('list.errorMessage')}
              onRetry={syncNow}
            />
          )}
        </ScreenScrollView>
      )}
      {editedItem && <ItemEditorSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}
