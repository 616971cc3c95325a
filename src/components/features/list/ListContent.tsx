import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { ScreenScrollView } from '@/components/ui/layout/ScreenScrollView';
import { useListStatus } from '@/hooks/useList';
import { useSyncNow } from '@/hooks/useSyncStatus';
import type { ListItem } from '@/types/api';

import { ItemEditorSheet } from './ItemEditorSheet';
import { ListSections } from './ListSections';
import { useRowWindow } from './useRowWindow';

export function ListContent() {
  const { t } = useTranslation();
  const status = useListStatus();
  const syncNow = useSyncNow();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const { rowWindow, extendNearEnd, countScroll } = useRowWindow();
  const [editedItem, setEditedItem] = useState<ListItem | null>(null);

  return (
    <>
      <ScreenScrollView
        testID="list-scroll"
        ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
        onScroll={extendNearEnd}
        onScrollBeginDrag={countScroll}
      >
        {status === 'loading' && <SkeletonRows count={4} />}
        {status === 'error' && (
          <ErrorState
            title={t('list.errorTitle')}
            message={t('list.errorMessage')}
            onRetry={syncNow}
          />
        )}
        {status === 'ready' && (
          <ListSections rowWindow={rowWindow} scrollRef={scrollRef} onEditItem={setEditedItem} />
        )}
      </ScreenScrollView>
      {editedItem && <ItemEditorSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}
