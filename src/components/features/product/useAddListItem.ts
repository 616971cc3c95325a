import { useToast } from '@/components/ui/feedback/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useListActions } from '@/hooks/useList';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { ListItemInput } from '@/stores/listActions';

import type { ItemDraft } from './itemDraft';

export interface ListAddition {
  item: ItemDraft & ListItemInput;
  itemId: string;
  /** Whether the quantity was added to a row that was already there. */
  isMerged: boolean;
  undo: () => void;
}

/** Returns a function that adds an item, after sign-in for a visitor, and reports a refusal. */
export function useAddListItem(onAdded: (addition: ListAddition) => void) {
  const getErrorMessage = useErrorMessage();
  const { addItem } = useListActions();
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();

  return (item: ItemDraft & ListItemInput) =>
    requireSignIn(() => {
      const result = addItem(item);
      if (result.ok) onAdded({ ...result, item });
      else showToast({ tone: 'error', message: getErrorMessage(result.code) });
    });
}
