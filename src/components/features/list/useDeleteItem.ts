import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/Toast';
import { useListActions } from '@/hooks/useList';
import type { ListItem } from '@/types/api';

/** Returns a function that deletes an item and offers Undo. */
export function useDeleteItem(): (item: ListItem) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { deleteItem } = useListActions();
  return ({ id, name }) => {
    const undo = deleteItem(id);
    showToast({ message: t('list.deleted', { name }), onUndo: undo });
  };
}
