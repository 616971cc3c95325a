import { useToast } from '@/components/ui/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useListActions } from '@/hooks/useList';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { ListItemInput } from '@/stores/listActions';

export interface ListAddition {
  item: ListItemInput;
  undo: () => void;
}

/** Returns a function that adds an item, after sign-in for a visitor, and reports a refusal. */
export function useAddListItem(onAdded: (addition: ListAddition) => void) {
  const getErrorMessage = useErrorMessage();
  const { addItem } = useListActions();
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();

  return (item: ListItemInput) =>
    requireSignIn(() => {
      const result = addItem(item);
      if (result.ok) onAdded({ item, undo: result.undo });
      else showToast({ tone: 'error', message: getErrorMessage(result.code) });
    });
}
