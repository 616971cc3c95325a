import { useEffect } from 'react';

import { useRuntime } from '@/runtime/RuntimeProvider';

/** Keeps a scanned row from being named while its editor is open, since a merge deletes the row. */
export function useDeferredNaming(itemId: string): void {
  const { editedItemId } = useRuntime();
  useEffect(() => {
    editedItemId.setState(itemId);
    return () => editedItemId.setState(null);
  }, [editedItemId, itemId]);
}
