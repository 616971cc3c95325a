import { useIsOnline } from '@/hooks/useSyncStatus';
import { useUserData } from '@/hooks/useUserData';

export type SyncProblem = 'unsaved' | 'offline' | 'unreachable';

/** Returns the most serious reason why edits are not reaching the server, or null. */
export function useSyncProblem(): SyncProblem | null {
  const isOnline = useIsOnline();
  const errorCode = useUserData((state) => state.syncErrorCode);
  if (errorCode === 'storage_failed') return 'unsaved';
  if (!isOnline) return 'offline';
  return errorCode === null ? null : 'unreachable';
}
