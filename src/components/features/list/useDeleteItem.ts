import { useTranslation } from 'react-i18next';

import { useDeletionToast } from '@/components/ui/feedback/useDeletionToast';
import { useListActions } from '@/hooks/useList';
import type { ListItem } from '@/types/api';

/** Returns a function that deletes an item and offers Undo. */
export function useDeleteItem(): (item: ListItem) => void {
  const { t } = useTranslation();
  const showDeletionToast = useDeletionToast();
  const { deleteItem } = useListActions();
  return ({ id, name }) => showDeletionToast(t('list.deleted', { name }), deleteItem(id));
}
