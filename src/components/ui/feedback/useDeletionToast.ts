import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ActionResult } from '@/services/errors';

import { useToast } from './Toast';

/** Returns a function that confirms a deletion with Undo. A refused Undo says why, and stays. */
export function useDeletionToast() {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return (message: string, restore: () => ActionResult) => {
    function undoDeletion() {
      const result = restore();
      if (result.ok) return;
      showToast({ tone: 'error', message: getErrorMessage(result.code), onUndo: undoDeletion });
    }
    showToast({ message, onUndo: undoDeletion });
  };
}
