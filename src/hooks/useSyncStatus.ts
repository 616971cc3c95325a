import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/runtime/RuntimeProvider';
import type { ErrorCode } from '@/services/errors';
import type { RejectedEdit } from '@/services/sync/types';

import { useUserData } from './useUserData';

export interface SyncStatus {
  isOnline: boolean;
  /** The number of edits that the server has not confirmed. */
  pendingCount: number;
  /** Why the last attempt to synchronize failed, or null if it succeeded. */
  errorCode: ErrorCode | null;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().deviceState, (state) => state.isOnline);
}

export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  const status = useUserData(
    useShallow((state) => ({
      pendingCount: state.pendingOperations.length,
      errorCode: state.syncErrorCode,
    })),
  );
  return { isOnline, ...status };
}

export function useSyncNow(): () => Promise<void> {
  return useRuntime().syncNow;
}

/** Edits that the server refused. They are kept across restarts until they are dismissed. */
export function useRejections(): {
  rejections: readonly RejectedEdit[];
  dismissRejection(sequence: number): void;
} {
  const { dismissRejection } = useRuntime();
  return { rejections: useUserData((state) => state.rejections), dismissRejection };
}
