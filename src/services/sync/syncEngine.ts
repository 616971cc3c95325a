import type { ApiClient } from '@/services/api/apiClient';
import { AppError, classifyError, type ErrorCode } from '@/services/errors';
import type { Snapshot } from '@/types/api';

import { exchangeSnapshot } from './exchangeSnapshot';
import type { StoredReplica } from './replicaStorage';
import { createSyncScheduler } from './syncScheduler';
import type { Edit, LocalDetails, ReplicaState } from './types';

export interface SyncState extends ReplicaState {
  syncErrorCode: ErrorCode | null;
}

interface EngineOptions extends StoredReplica {
  api: ApiClient;
  getTimeMs(): number;
  isOnline(): boolean;
  onChange(state: SyncState): void;
  /** Called before `snapshot` is applied, while the operations that it settles are still pending. */
  onSnapshot(snapshot: Snapshot, state: ReplicaState): void;
}

export interface SyncEngine {
  getState(): SyncState;
  enqueueEdit(edit: Edit, details?: LocalDetails): void;
  /** Publishes the edits that `makeEdits` enqueues as one change. */
  batchEdits<Result>(makeEdits: () => Result): Result;
  dismissRejection(sequence: number): void;
  /** Reads `revision`, unless this phone has it already, as it does after its own edit. */
  syncToRevision(revision: number): Promise<void>;
  /** Resolves when the outbox is sent or the attempt has failed. Never rejects. */
  syncNow(): Promise<void>;
  /** Stops sending and publishing, and resolves once storage is written. */
  stop(): Promise<void>;
}

export function startSyncEngine(options: EngineOptions): SyncEngine {
  const { replica, saveReplica, api, getTimeMs } = options;
  let syncErrorCode: ErrorCode | null = null;
  let isStopped = false;
  let batchDepth = 0;

  const getState = (): SyncState => ({ ...replica.getState(), syncErrorCode });

  function publishState(): void {
    if (!isStopped) options.onChange(getState());
  }

  function commitLocalChange(): void {
    if (batchDepth > 0) return;
    publishState();
    saveReplica().catch((error: unknown) => {
      syncErrorCode = classifyError(error);
      publishState();
    });
  }

  async function sendBatch(): Promise<void> {
    const outbox = replica.getOutbox();
    // A sequence number that was sent but not stored would be reused after a restart, and the
    // server would skip that new edit.
    await saveReplica();
    if (!options.isOnline()) throw new AppError('offline', 'the device has no connection');

    const snapshot = await exchangeSnapshot(api, outbox, new Date(getTimeMs()));
    if (isStopped) return;
    options.onSnapshot(snapshot, replica.getState());
    replica.applySnapshot(snapshot);
    syncErrorCode = null;
    publishState();
    await saveReplica();

    const firstSent = outbox.pendingOperations[0];
    if (firstSent !== undefined && firstSent === replica.getOutbox().pendingOperations[0]) {
      const { sequence } = firstSent.operation;
      throw new AppError('server_unavailable', `the reply did not settle sequence ${sequence}`);
    }
  }

  const scheduler = createSyncScheduler(async () => {
    const { nextSequence } = replica.getOutbox();
    const hasEarlierOperations = () =>
      (replica.getOutbox().pendingOperations[0]?.operation.sequence ?? Infinity) < nextSequence;
    try {
      do await sendBatch();
      while (!isStopped && hasEarlierOperations());
      return true;
    } catch (error) {
      syncErrorCode = classifyError(error);
      publishState();
      return false;
    }
  });

  publishState();
  return {
    getState,
    enqueueEdit(edit, details) {
      replica.enqueueEdit(edit, new Date(getTimeMs()), details);
      commitLocalChange();
      scheduler.runSoon();
    },
    batchEdits(makeEdits) {
      batchDepth += 1;
      try {
        return makeEdits();
      } finally {
        batchDepth -= 1;
        commitLocalChange();
      }
    },
    async syncToRevision(revision) {
      await scheduler.waitForAttempt();
      if (revision > (replica.getOutbox().revision ?? -1)) await scheduler.runNow();
    },
    dismissRejection(sequence) {
      replica.dismissRejection(sequence);
      commitLocalChange();
    },
    syncNow: scheduler.runNow,
    async stop() {
      isStopped = true;
      scheduler.stop();
      await Promise.allSettled([saveReplica()]);
    },
  };
}
